import { HOUR_MS } from '@/constants/durations';
import { getLocalDate } from '@/lib/local-time';

import type { DailyRow, Forecast, HourlyRow } from './forecast';
import { getConditionsAt, getHourlyRows } from './forecast-rows';

const HOUR_COUNT = 48;
const DAY_COUNT = 7;

export interface TemperatureRange {
  min: number;
  max: number;
}

export type ForecastListItem =
  | { kind: 'dateHeader'; key: string; date: string }
  | { kind: 'hour'; key: string; row: HourlyRow; isFirst: boolean; isLast: boolean }
  | { kind: 'weekHeader'; key: string }
  | { kind: 'day'; key: string; row: DailyRow; isLast: boolean; weekRange: TemperatureRange };

function buildHourItems(forecast: Forecast, now: number): ForecastListItem[] {
  // The row that contains `now` takes the current conditions, so that it agrees with Today.
  const rows = getHourlyRows(forecast, now, now + HOUR_COUNT * HOUR_MS)
    .slice(0, HOUR_COUNT)
    .map((row) =>
      row.time <= now ? { ...row, ...getConditionsAt(forecast, now), time: row.time } : row,
    );
  const dates = rows.map((row) => getLocalDate(row.time, forecast.utcOffsets));
  return rows.flatMap((row, index): ForecastListItem[] => {
    const date = getLocalDate(row.time, forecast.utcOffsets);
    const isFirst = dates[index - 1] !== date;
    const isLast = dates[index + 1] !== date;
    const item = { kind: 'hour', key: `hour-${row.time}`, row, isFirst, isLast } as const;
    return isFirst ? [{ kind: 'dateHeader', key: `date-${date}`, date }, item] : [item];
  });
}

function buildDayItems(forecast: Forecast, now: number): ForecastListItem[] {
  const today = getLocalDate(now, forecast.utcOffsets);
  const rows = forecast.daily.filter((row) => row.date >= today).slice(0, DAY_COUNT);
  if (rows.length === 0) return [];
  const temperatures = rows
    .flatMap((row) => [row.minTemperature, row.maxTemperature])
    .filter((temperature) => temperature !== null);
  const weekRange = { min: Math.min(...temperatures), max: Math.max(...temperatures) };
  const items = rows.map((row, index): ForecastListItem => ({
    kind: 'day',
    key: `day-${row.date}`,
    row,
    isLast: index === rows.length - 1,
    weekRange,
  }));
  return [{ kind: 'weekHeader', key: 'week' }, ...items];
}

/** Returns the next 48 hours, divided by local date, then 7 days. Past rows are left out. */
export function buildForecastList(forecast: Forecast, now: number): ForecastListItem[] {
  return [...buildHourItems(forecast, now), ...buildDayItems(forecast, now)];
}
