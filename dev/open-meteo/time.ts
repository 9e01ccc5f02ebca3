export const QUARTER_HOUR_SECONDS = 900;
export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 86_400;

const offsetFormats = new Map<string, Intl.DateTimeFormat>();

/** Returns the UTC offset of the IANA `timezone` at `time`. Times are epoch seconds. */
export function getOffsetSeconds(timezone: string, time: number): number {
  const format =
    offsetFormats.get(timezone) ??
    new Intl.DateTimeFormat('en', { timeZone: timezone, timeZoneName: 'longOffset' });
  offsetFormats.set(timezone, format);

  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(format.format(time * 1000)) ?? [];
  const magnitude = Number(hours) * HOUR_SECONDS + Number(minutes) * 60;
  return sign === '-' ? -magnitude : magnitude;
}

/** Returns `time` as seconds since 1970-01-01 00:00 on the wall clock of `timezone`. */
export function getLocalSeconds(timezone: string, time: number): number {
  return time + getOffsetSeconds(timezone, time);
}

/** Converts a wall-clock time such as `2026-05-14T09:10` in `timezone` to epoch seconds. */
export function parseLocalTime(timezone: string, localTime: string): number {
  const localSeconds = Date.parse(`${localTime}Z`) / 1000;
  const estimate = localSeconds - getOffsetSeconds(timezone, localSeconds);
  return localSeconds - getOffsetSeconds(timezone, estimate);
}

export function floorTo(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

export function listTimes(start: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index * step);
}
