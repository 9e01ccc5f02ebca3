import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { getDeviceOffsetSeconds, type TimeZone } from '@/services/clock/time-zone';

const RANGE_MS = 2 * DAY_MS;
/** Every zone changes its offset on a quarter of an hour. */
const STEP_MS = 15 * MINUTE_MS;

export const deviceTimeZone: TimeZone = {
  getUtcOffsets(now) {
    const utcOffsets: { startsAt: number; offsetSeconds: number }[] = [];
    const firstInstant = Math.floor((now - RANGE_MS) / STEP_MS) * STEP_MS;
    for (let startsAt = firstInstant; startsAt <= now + RANGE_MS; startsAt += STEP_MS) {
      const offsetSeconds = getDeviceOffsetSeconds(startsAt);
      if (offsetSeconds !== utcOffsets.at(-1)?.offsetSeconds) {
        utcOffsets.push({ startsAt, offsetSeconds });
      }
    }
    return utcOffsets;
  },
};
