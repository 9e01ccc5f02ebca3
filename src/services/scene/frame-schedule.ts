import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { getUtcOffsetMs } from '@/lib/local-time';

import { getSunState, type SceneMoment } from './scene-conditions';

/** Every step divides an hour, so that frames start with the forecast's rows and at midnight. */
const DENSE_STEPS = { regularMs: 15 * MINUTE_MS, twilightMs: 5 * MINUTE_MS };
const SPARSE_STEPS = { regularMs: HOUR_MS, twilightMs: 30 * MINUTE_MS };

/**
 * The instants from `moment.now` until `endsAt` at which a frame starts: every 15 minutes for 24
 * hours when `isDense`, otherwise hourly, and more often while the light is changing.
 */
export function listFrameInstants(moment: SceneMoment, endsAt: number, isDense: boolean): number[] {
  const { place, forecast, now } = moment;
  const instants = [now];
  let previousLevel = getSunState(moment).level;
  let instant = now;
  while (instant < endsAt) {
    const steps = isDense && instant < now + DAY_MS ? DENSE_STEPS : SPARSE_STEPS;
    const offsetMs = forecast ? getUtcOffsetMs(instant, forecast.utcOffsets) : 0;
    instant += steps.twilightMs - ((instant + offsetMs) % steps.twilightMs);

    const { level } = getSunState({ place, forecast, now: instant });
    const isOnRegularStep = (instant + offsetMs) % steps.regularMs === 0;
    if (instant < endsAt && (isOnRegularStep || level !== previousLevel)) instants.push(instant);
    previousLevel = level;
  }
  return instants;
}
