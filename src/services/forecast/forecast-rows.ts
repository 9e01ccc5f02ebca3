import { HOUR_MS, MINUTE_MS } from '@/constants/durations';

import type { CurrentConditions, DailyRow, Forecast, HourlyRow, NowcastStep } from './forecast';

export const NOWCAST_STEP_MS = 15 * MINUTE_MS;
const CURRENT_CONDITIONS_LIFETIME_MS = HOUR_MS;

/** Returns the index of the first row whose `time` is `instant` or later, by binary search. */
function findFirstIndexFrom(rows: readonly { time: number }[], instant: number): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const row = rows[middle];
    if (row !== undefined && row.time < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

function getOverlappingRows<Row extends { time: number }>(
  rows: readonly Row[],
  rowDurationMs: number,
  startsAt: number,
  endsAt: number,
): Row[] {
  return rows.slice(
    findFirstIndexFrom(rows, startsAt - rowDurationMs + 1),
    findFirstIndexFrom(rows, endsAt),
  );
}

/** Returns the hourly rows that overlap `startsAt` (inclusive) to `endsAt` (exclusive). */
export function getHourlyRows(forecast: Forecast, startsAt: number, endsAt: number): HourlyRow[] {
  return getOverlappingRows(forecast.hourly, HOUR_MS, startsAt, endsAt);
}

/** Returns the nowcast steps that overlap `startsAt` (inclusive) to `endsAt` (exclusive). */
export function getNowcastSteps(
  forecast: Forecast,
  startsAt: number,
  endsAt: number,
): NowcastStep[] {
  return getOverlappingRows(forecast.minutely15, NOWCAST_STEP_MS, startsAt, endsAt);
}

/** Returns the hourly row that contains `instant`, or null outside the forecast. */
export function getHourlyRowAt(forecast: Forecast, instant: number): HourlyRow | null {
  const row = forecast.hourly[findFirstIndexFrom(forecast.hourly, instant + 1) - 1];
  return row !== undefined && instant < row.time + HOUR_MS ? row : null;
}

export function getDailyRow(forecast: Forecast, date: string): DailyRow | null {
  return forecast.daily.find((row) => row.date === date) ?? null;
}

/**
 * Returns `current` for 60 minutes from its time, otherwise the hourly row that contains `now`,
 * or null outside the forecast.
 */
export function getConditionsAt(forecast: Forecast, now: number): CurrentConditions | null {
  const ageMs = now - forecast.current.time;
  const row = getHourlyRowAt(forecast, now);
  if (ageMs < 0 || ageMs >= CURRENT_CONDITIONS_LIFETIME_MS) return row;

  const { current } = forecast;
  if (row === null) return current;
  return {
    time: current.time,
    temperature: current.temperature ?? row.temperature,
    apparentTemperature: current.apparentTemperature ?? row.apparentTemperature,
    weatherCode: current.weatherCode ?? row.weatherCode,
    windSpeedKmh: current.windSpeedKmh ?? row.windSpeedKmh,
    isDay: current.isDay,
  };
}
