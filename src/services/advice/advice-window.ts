import { HOUR_MS } from '@/constants/durations';
import {
  convertDayNumberToDate,
  getInstantOnDay,
  getLocalDayNumber,
  getLocalMinutes,
  MINUTES_PER_HOUR,
  type UtcOffsets,
} from '@/lib/local-time';

export const DAY_START_MINUTES = 6 * MINUTES_PER_HOUR;
export const DAY_END_MINUTES = 21 * MINUTES_PER_HOUR;
export const NOWCAST_DURATION_MS = 2 * HOUR_MS;
const LOOKAHEAD_DURATION_MS = 3 * HOUR_MS;

export interface Interval {
  startsAt: number;
  /** Exclusive. */
  endsAt: number;
}

/** From now (`startsAt`) to the next 21:00 at the place (`endsAt`). */
export interface AdviceWindow extends Interval {
  /** The midnight after `endsAt`. Rain until then changes the wording, never the verdict. */
  lookaheadEndsAt: number;
  /** The local day on which the window ends. */
  dayNumber: number;
  /** True from 21:00 to midnight, when `dayNumber` is tomorrow. */
  isTomorrow: boolean;
  utcOffsets: UtcOffsets;
}

export function getAdviceWindow(now: number, utcOffsets: UtcOffsets): AdviceWindow {
  const isTomorrow = getLocalMinutes(now, utcOffsets) >= DAY_END_MINUTES;
  const dayNumber = getLocalDayNumber(now, utcOffsets) + (isTomorrow ? 1 : 0);
  const endsAt = getInstantOnDay(dayNumber, DAY_END_MINUTES, utcOffsets);
  const lookaheadEndsAt = endsAt + LOOKAHEAD_DURATION_MS;
  return { startsAt: now, endsAt, lookaheadEndsAt, dayNumber, isTomorrow, utcOffsets };
}

export function getWindowDate(window: AdviceWindow): string {
  return convertDayNumberToDate(window.dayNumber);
}

/** Returns the instant of `minutes` on the day on which `window` ends. */
export function getWindowInstant(window: AdviceWindow, minutes: number): number {
  return getInstantOnDay(window.dayNumber, minutes, window.utcOffsets);
}

/** `today` before 21:00. From 21:00, `tonight` ends by 06:00 and `tomorrow` starts from midnight. */
export type Period = 'today' | 'tonight' | 'tomorrow' | 'tonightAndTomorrow';

export function getPeriod(interval: Interval, window: AdviceWindow): Period {
  if (!window.isTomorrow) return 'today';
  if (interval.endsAt <= getWindowInstant(window, DAY_START_MINUTES)) return 'tonight';
  return interval.startsAt >= getWindowInstant(window, 0) ? 'tomorrow' : 'tonightAndTomorrow';
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

export function getHourInterval({ time }: { time: number }): Interval {
  return { startsAt: time, endsAt: time + HOUR_MS };
}

/** Sorts `intervals` and joins those that are less than an hour apart. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startsAt, endsAt } of [...intervals].sort((a, b) => a.startsAt - b.startsAt)) {
    const last = merged[merged.length - 1];
    if (last !== undefined && startsAt - last.endsAt < HOUR_MS) {
      last.endsAt = Math.max(last.endsAt, endsAt);
    } else {
      merged.push({ startsAt, endsAt });
    }
  }
  return merged;
}
