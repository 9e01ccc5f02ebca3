/**
 * Local time at a place, derived from its UTC offsets alone. The device's time zone is never read,
 * and neither is Intl, which rejects some valid zone names on Hermes.
 *
 * An instant is epoch milliseconds, a date is YYYY-MM-DD, a day number counts days since
 * 1970-01-01, and minutes count from local midnight.
 */
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/durations';

/** Ascending by `startsAt`. The first entry also applies to earlier instants. */
export type UtcOffsets = readonly { startsAt: number; offsetSeconds: number }[];

export const MINUTES_PER_HOUR = 60;

export function getUtcOffsetMs(instant: number, utcOffsets: UtcOffsets): number {
  let offset = utcOffsets[0];
  for (const candidate of utcOffsets) {
    if (candidate.startsAt <= instant) offset = candidate;
  }
  return (offset?.offsetSeconds ?? 0) * SECOND_MS;
}

export function getLocalDayNumber(instant: number, utcOffsets: UtcOffsets): number {
  return Math.floor((instant + getUtcOffsetMs(instant, utcOffsets)) / DAY_MS);
}

export function getLocalMinutes(instant: number, utcOffsets: UtcOffsets): number {
  const wallClockMs = instant + getUtcOffsetMs(instant, utcOffsets);
  return Math.floor((wallClockMs - Math.floor(wallClockMs / DAY_MS) * DAY_MS) / MINUTE_MS);
}

export function getLocalDate(instant: number, utcOffsets: UtcOffsets): string {
  return convertDayNumberToDate(getLocalDayNumber(instant, utcOffsets));
}

export function convertDayNumberToDate(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function convertDateToDayNumber(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return convertDayNumberToDate(convertDateToDayNumber(date) + dayCount);
}

/**
 * Returns the first instant at which the local clock has reached `minutes` on `dayNumber`. A time
 * that a DST change skips gives the instant of the change; a repeated time gives its first occurrence.
 */
export function getInstantOnDay(
  dayNumber: number,
  minutes: number,
  utcOffsets: UtcOffsets,
): number {
  const wallClockMs = dayNumber * DAY_MS + minutes * MINUTE_MS;
  let instant = wallClockMs - (utcOffsets[0]?.offsetSeconds ?? 0) * SECOND_MS;
  for (const { startsAt, offsetSeconds } of utcOffsets) {
    if (startsAt <= instant) instant = Math.max(startsAt, wallClockMs - offsetSeconds * SECOND_MS);
  }
  return instant;
}

/** As `getInstantOnDay`, for a date. */
export function getInstantAt(date: string, minutes: number, utcOffsets: UtcOffsets): number {
  return getInstantOnDay(convertDateToDayNumber(date), minutes, utcOffsets);
}
