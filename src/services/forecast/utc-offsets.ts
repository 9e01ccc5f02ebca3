import { MINUTE_MS, SECOND_MS } from '@/constants/durations';
import type { UtcOffsets } from '@/lib/local-time';

import type { Forecast } from './forecast';

/** The offsets of the forecast's place, or the device's offset at `now` without a forecast. */
export function getUtcOffsets(forecast: Forecast | null, now: number): UtcOffsets {
  if (forecast) return forecast.utcOffsets;
  const offsetSeconds = (-new Date(now).getTimezoneOffset() * MINUTE_MS) / SECOND_MS;
  return [{ startsAt: 0, offsetSeconds }];
}
