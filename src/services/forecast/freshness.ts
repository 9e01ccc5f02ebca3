import { DAY_MS, MINUTE_MS } from '@/constants/durations';

import type { Forecast } from './forecast';

const REUSE_DURATION_MS = 30 * MINUTE_MS;
export const STALE_AGE_MS = DAY_MS;

/**
 * A `fetchedAt` after `now` means that the device clock was set back. The age is then unknown,
 * and the result is false.
 */
export function isYoungerThan(forecast: Forecast, now: number, maxAgeMs: number): boolean {
  const ageMs = now - forecast.fetchedAt;
  return ageMs >= 0 && ageMs < maxAgeMs;
}

/** True while the cached forecast is reused without a request. */
export function isFresh(forecast: Forecast, now: number): boolean {
  return isYoungerThan(forecast, now, REUSE_DURATION_MS);
}

/** True when the forecast is shown as out of date. */
export function isStale(forecast: Forecast, now: number): boolean {
  return now - forecast.fetchedAt > STALE_AGE_MS;
}
