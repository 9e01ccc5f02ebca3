import { DAY_MS, HOUR_MS } from '@/constants/durations';
import { getInstantAt } from '@/lib/local-time';
import { DAY_END_MINUTES } from '@/services/advice/advice-window';
import { getDayParts } from '@/services/forecast/day-parts';
import type { Forecast } from '@/services/forecast/forecast';
import { NOWCAST_STEP_MS } from '@/services/forecast/forecast-rows';
import { STALE_AGE_MS } from '@/services/forecast/freshness';

/** For this long the widget also follows the nowcast and twilight, a quarter of an hour at a time. */
const DENSE_DURATION_MS = DAY_MS;

/** These differ from the hourly rows' times where the UTC offset is not a whole hour. */
function getLocalBoundaries(forecast: Forecast, date: string): number[] {
  const { am, pm } = getDayParts(forecast, date);
  const midnight = getInstantAt(date, 0, forecast.utcOffsets);
  return [midnight, am.endsAt, pm.endsAt, getInstantAt(date, DAY_END_MINUTES, forecast.utcOffsets)];
}

/** Returns the instants after `now` at which the widget can change, ascending. */
export function getChangeInstants(forecast: Forecast, now: number): number[] {
  const currentStepIndex = Math.floor(now / NOWCAST_STEP_MS);
  const instants = new Set([
    ...Array.from(
      { length: DENSE_DURATION_MS / NOWCAST_STEP_MS },
      (_, index) => (currentStepIndex + index + 1) * NOWCAST_STEP_MS,
    ),
    ...forecast.hourly.flatMap((row) => [row.time, row.time + HOUR_MS]),
    ...forecast.daily.flatMap((row) => getLocalBoundaries(forecast, row.date)),
    forecast.fetchedAt + STALE_AGE_MS,
  ]);
  return [...instants].filter((instant) => instant > now).sort((first, second) => first - second);
}
