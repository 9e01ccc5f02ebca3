/**
 * The format that the native widgets display. WidgetTimeline.kt and WidgetTimeline.swift mirror it,
 * and reject any other `version`.
 */
import type { VerdictIconId } from '@/constants/verdict-icons';
import type { WeatherIconId } from '@/constants/weather-icons';

export const WIDGET_TIMELINE_VERSION = 1;

export interface WidgetDayPart {
  label: string;
  iconId: WeatherIconId;
  rainChance: string;
  /** Dims the icon. */
  hasPassed: boolean;
}

export interface WidgetWeather {
  temperature: string;
  iconId: WeatherIconId;
  /** The badge on an out-of-date forecast, otherwise null. */
  staleLabel: string | null;
  am: WidgetDayPart;
  pm: WidgetDayPart;
}

export interface WidgetContent {
  /** The place's name, or the app's. */
  title: string;
  /** Null when there is no place or no forecast: `headline` and `detail` then say what to do. */
  weather: WidgetWeather | null;
  verdictIconId: VerdictIconId;
  headline: string;
  detail: string;
  spokenDescription: string;
}

export interface WidgetEntry extends WidgetContent {
  /** The entry lasts until the next one starts; the last one does not end. */
  startsAt: number;
  /** `#rrggbb`. Both sky colours give white text a contrast of at least 4.5:1. */
  skyTopColor: string;
  skyBottomColor: string;
  isRightToLeft: boolean;
  deepLink: string;
}

export interface WidgetTimeline {
  version: typeof WIDGET_TIMELINE_VERSION;
  /** Ascending by `startsAt`. */
  entries: [WidgetEntry, ...WidgetEntry[]];
}

/** Returns the entry that the widgets show at `instant`: the first, if none has started yet. */
export function getWidgetEntryAt({ entries }: WidgetTimeline, instant: number): WidgetEntry {
  return entries.findLast((entry) => entry.startsAt <= instant) ?? entries[0];
}
