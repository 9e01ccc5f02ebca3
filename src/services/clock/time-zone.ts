import { MINUTE_MS, SECOND_MS } from '@/constants/durations';
import type { UtcOffsets } from '@/lib/local-time';

/** The device's own time zone, which differs from a place's when that place is far away. */
export interface TimeZone {
  /** Returns the UTC offsets from two days before `now` to two days after it. */
  getUtcOffsets(now: number): UtcOffsets;
}

export function getDeviceOffsetSeconds(instant: number): number {
  return (-new Date(instant).getTimezoneOffset() * MINUTE_MS) / SECOND_MS;
}
