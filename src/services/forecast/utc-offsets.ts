import type { UtcOffsets } from '@/lib/local-time';
import { getDeviceOffsetSeconds } from '@/services/clock/time-zone';

import type { Forecast } from './forecast';

/** The offsets of the forecast's place, or the device's offset at `now` without a forecast. */
export function getUtcOffsets(forecast: Forecast | null, now: number): UtcOffsets {
  if (forecast) return forecast.utcOffsets;
  return [{ startsAt: 0, offsetSeconds: getDeviceOffsetSeconds(now) }];
}
