import { isRightToLeft } from '@/constants/languages';
import type { Formatter } from '@/lib/formatter';
import type { Forecast } from '@/services/forecast/forecast';
import type { Place } from '@/services/places/place';
import { getSkyColors, type SkyColors } from '@/services/scene/sky-colors';

import { buildForecastContent, buildMessageContent } from './widget-content';
import { getChangeInstants } from './widget-schedule';
import {
  WIDGET_TIMELINE_VERSION,
  type WidgetContent,
  type WidgetEntry,
  type WidgetTimeline,
} from './widget-timeline';

export interface WidgetTimelineInput {
  place: Place | null;
  /** The name that the app shows for `place`; ignored when `place` is null. */
  placeName: string;
  forecast: Forecast | null;
  formatter: Formatter;
  now: number;
}

const APP_NAME = 'Skysill';
const TODAY_LINK = 'skysill://today';
/** A message can stay up for days, so its sky claims no weather or time of day. */
const MESSAGE_SKY: SkyColors = { top: '#14489c', bottom: '#2470d0' };

function buildContent(input: WidgetTimelineInput, instant: number): WidgetContent {
  const { place, placeName, forecast, formatter } = input;
  if (place === null) return buildMessageContent('noPlace', APP_NAME, formatter);
  if (forecast === null) return buildMessageContent('noForecast', placeName, formatter);
  return buildForecastContent(forecast, instant, placeName, formatter);
}

/** One entry, for a preview that does not need the whole timeline. */
export function buildWidgetEntry(input: WidgetTimelineInput, startsAt = input.now): WidgetEntry {
  const { place, forecast, formatter } = input;
  // Staleness and the nowcast window change just after a boundary, not on it.
  const instant = startsAt + 1;
  const content = buildContent(input, instant);
  const sky = content.weather === null ? MESSAGE_SKY : getSkyColors(place, forecast, instant);
  return {
    startsAt,
    ...content,
    skyTopColor: sky.top,
    skyBottomColor: sky.bottom,
    isRightToLeft: isRightToLeft(formatter.language),
    deepLink: place === null ? TODAY_LINK : `${TODAY_LINK}?placeId=${encodeURIComponent(place.id)}`,
  };
}

function serializeAppearance(entry: WidgetEntry): string {
  return JSON.stringify({ ...entry, startsAt: undefined });
}

/** Covers `now` to the end of the forecast, then asks for a refresh. Equal neighbours are merged. */
export function buildWidgetTimeline(input: WidgetTimelineInput): WidgetTimeline {
  const { forecast, now } = input;
  const entries: WidgetTimeline['entries'] = [buildWidgetEntry(input)];
  let previousAppearance = serializeAppearance(entries[0]);

  for (const startsAt of forecast === null ? [] : getChangeInstants(forecast, now)) {
    const entry = buildWidgetEntry(input, startsAt);
    const appearance = serializeAppearance(entry);
    if (appearance !== previousAppearance) entries.push(entry);
    previousAppearance = appearance;
  }
  return { version: WIDGET_TIMELINE_VERSION, entries };
}
