import { HOUR_MS } from '@/constants/durations';
import {
  addDays,
  getInstantAt,
  getLocalDate,
  getLocalMinutes,
  MINUTES_PER_HOUR,
} from '@/lib/local-time';
import type {
  CurrentConditions,
  DailyRow,
  Forecast,
  HourlyRow,
} from '@/services/forecast/forecast';
import { NOWCAST_STEP_MS } from '@/services/forecast/forecast-rows';

/** A Thursday. */
export const TEST_DATE = '2026-06-25';
/** UTC+2. */
export const TEST_UTC_OFFSETS = [{ startsAt: 0, offsetSeconds: 7200 }];

const SUNRISE_MINUTES = 6 * MINUTES_PER_HOUR;
const SUNSET_MINUTES = 20 * MINUTES_PER_HOUR;
const NOWCAST_STEP_COUNT = 12;

/** Returns the instant of local `time` ("14:20"), `dayOffset` days after `TEST_DATE`. */
export function getTestInstant(time: string, dayOffset = 0): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const date = addDays(TEST_DATE, dayOffset);
  return getInstantAt(date, hours * MINUTES_PER_HOUR + minutes, TEST_UTC_OFFSETS);
}

export interface ForecastOptions {
  /** When the forecast was fetched; its local date is day 0. Default: 09:00 on `TEST_DATE`. */
  now?: number;
  timezone?: string;
  utcOffsets?: Forecast['utcOffsets'];
  dayCount?: number;
  /** Values for every hourly row. */
  hourly?: Partial<HourlyRow>;
  /** Values by row index or inclusive range: `15` is row 15:00, `'14-17'` four rows, `39` tomorrow's 15:00. */
  hours?: Record<string, Partial<HourlyRow>>;
  /** Default: the values of the row that contains `now`. */
  current?: Partial<CurrentConditions>;
  /** Amounts from the step that contains `now`. Default: a quarter of the hourly amount. */
  nowcastMm?: readonly (number | null)[];
  /** Values for every daily row. */
  daily?: Partial<DailyRow>;
  /** Values by day index. */
  days?: Record<number, Partial<DailyRow>>;
  aqi?: number | null;
}

function getRowOverrides(hours: Record<string, Partial<HourlyRow>>, rowIndex: number) {
  let overrides: Partial<HourlyRow> = {};
  for (const [range, values] of Object.entries(hours)) {
    const [first = 0, last = first] = range.split('-').map(Number);
    if (rowIndex >= first && rowIndex <= last) overrides = { ...overrides, ...values };
  }
  return overrides;
}

/** Builds a clear, dry, calm week at 18 °C (14 to 22), with sunrise at 06:00 and sunset at 20:00. */
export function buildForecast(options: ForecastOptions = {}): Forecast {
  const { now = getTestInstant('09:00'), utcOffsets = TEST_UTC_OFFSETS, dayCount = 7 } = options;
  const firstDate = getLocalDate(now, utcOffsets);
  const startsAt = getInstantAt(firstDate, 0, utcOffsets);
  const endsAt = getInstantAt(addDays(firstDate, dayCount), 0, utcOffsets);

  const hourly = Array.from({ length: (endsAt - startsAt) / HOUR_MS }, (_, index): HourlyRow => {
    const time = startsAt + index * HOUR_MS;
    const minutes = getLocalMinutes(time, utcOffsets);
    return {
      time,
      temperature: 18,
      apparentTemperature: 18,
      precipitationProbability: 0,
      precipitationMm: 0,
      weatherCode: 0,
      windSpeedKmh: 10,
      cloudCoverPercent: 0,
      snowDepthCm: 0,
      isDay: minutes >= SUNRISE_MINUTES && minutes < SUNSET_MINUTES,
      ...options.hourly,
      ...getRowOverrides(options.hours ?? {}, index),
    };
  });
  const getRowAt = (instant: number) => hourly[Math.floor((instant - startsAt) / HOUR_MS)];

  const currentRow = getRowAt(now);
  const currentTime = Math.floor(now / NOWCAST_STEP_MS) * NOWCAST_STEP_MS;
  const current: CurrentConditions = {
    time: currentTime,
    temperature: currentRow?.temperature ?? null,
    apparentTemperature: currentRow?.apparentTemperature ?? null,
    weatherCode: currentRow?.weatherCode ?? null,
    windSpeedKmh: currentRow?.windSpeedKmh ?? null,
    isDay: currentRow?.isDay ?? true,
    ...options.current,
  };

  const minutely15 = Array.from({ length: NOWCAST_STEP_COUNT }, (_, index) => {
    const time = currentTime + index * NOWCAST_STEP_MS;
    const hourlyMm = getRowAt(time)?.precipitationMm ?? null;
    const defaultMm = hourlyMm === null ? null : hourlyMm / 4;
    const stepMm = options.nowcastMm?.[index];
    return { time, precipitationMm: stepMm === undefined ? defaultMm : stepMm };
  });

  const daily = Array.from({ length: dayCount }, (_, index): DailyRow => {
    const date = addDays(firstDate, index);
    return {
      date,
      minTemperature: 14,
      maxTemperature: 22,
      maxPrecipitationProbability: 0,
      sunrise: getInstantAt(date, SUNRISE_MINUTES, utcOffsets),
      sunset: getInstantAt(date, SUNSET_MINUTES, utcOffsets),
      maxUvIndex: 4,
      maxWindSpeedKmh: 15,
      ...options.daily,
      ...options.days?.[index],
    };
  });

  const { timezone = 'Europe/Vienna', aqi = 30 } = options;
  return { fetchedAt: now, timezone, utcOffsets, current, hourly, minutely15, daily, aqi };
}
