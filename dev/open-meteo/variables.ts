import { getTimes } from 'suncalc';

import type { City } from './city';
import { DAY_SECONDS, HOUR_SECONDS, listTimes, QUARTER_HOUR_SECONDS } from './time';
import type { Sample, WeatherModel } from './weather-model';

interface Row {
  city: City;
  getSample: WeatherModel;
  offsetSeconds: number;
  /** The row's label, in epoch seconds. */
  time: number;
  /** The instant whose data the row holds. It differs from `time` at fractional UTC offsets. */
  dataTime: number;
  stepSeconds: number;
}

export interface Variable {
  /** The unit `time` marks epoch seconds, which the reply writes in the requested format. */
  unit: string;
  decimalCount: number;
  getValue: (row: Row) => number;
}

function defineVariable(
  unit: string,
  decimalCount: number,
  getValue: Variable['getValue'],
): Variable {
  return { unit, decimalCount, getValue };
}

function getInstant(row: Row): Sample {
  return row.getSample(row.dataTime);
}

/** The provider stamps precipitation at the end of its interval. */
function listPrecedingValues(row: Row, field: Exclude<keyof Sample, 'isDay'>): number[] {
  const count = row.stepSeconds / QUARTER_HOUR_SECONDS;
  const times = listTimes(row.dataTime - row.stepSeconds, QUARTER_HOUR_SECONDS, count);
  return times.map((time) => row.getSample(time)[field]);
}

function getProbability(row: Row): number {
  return Math.max(...listPrecedingValues(row, 'precipitationProbability'));
}

function getPrecipitationMm(row: Row): number {
  return listPrecedingValues(row, 'precipitationMmPerHour').reduce((sum, mm) => sum + mm / 4, 0);
}

function getWeatherCode(row: Row): number {
  return Math.max(...listPrecedingValues(row, 'weatherCode'));
}

/** Daily values cover the 24 hourly rows labelled 00:00 to 23:00. */
function listHourlyRows(day: Row): Row[] {
  return listTimes(0, HOUR_SECONDS, 24).map((elapsed) => ({
    ...day,
    time: day.time + elapsed,
    dataTime: day.dataTime + elapsed,
    stepSeconds: HOUR_SECONDS,
  }));
}

function getDailyMax(day: Row, getValue: Variable['getValue']): number {
  return Math.max(...listHourlyRows(day).map(getValue));
}

/** Extremes come from finer steps than the hourly rows, as the provider's do. */
function listDailyTemperatures(day: Row): number[] {
  const times = listTimes(day.time, QUARTER_HOUR_SECONDS, DAY_SECONDS / QUARTER_HOUR_SECONDS);
  return times.map((time) => day.getSample(time).temperature);
}

/** Polar night has both events at 00:00; polar day has its sunset at 00:00 of the next day. */
function getSunTimes({ city, time, offsetSeconds }: Row): { sunrise: number; sunset: number } {
  const noon = new Date((time + DAY_SECONDS / 2) * 1000);
  const times = getTimes(noon, city.latitude, city.longitude, 0, offsetSeconds / 60);
  if (times.sunrise !== null && times.sunset !== null) {
    return { sunrise: times.sunrise.getTime() / 1000, sunset: times.sunset.getTime() / 1000 };
  }
  return { sunrise: time, sunset: times.alwaysDown ? time : time + DAY_SECONDS };
}

function getMaxUvIndex(day: Row): number {
  const noon = day.getSample(day.time + DAY_SECONDS / 2);
  return noon.isDay ? noon.maxUvIndex : 0;
}

export const INTRADAY_VARIABLES: Record<string, Variable> = {
  temperature_2m: defineVariable('°C', 1, (row) => getInstant(row).temperature),
  apparent_temperature: defineVariable('°C', 1, (row) => getInstant(row).apparentTemperature),
  precipitation_probability: defineVariable('%', 0, getProbability),
  precipitation: defineVariable('mm', 2, getPrecipitationMm),
  weather_code: defineVariable('wmo code', 0, getWeatherCode),
  wind_speed_10m: defineVariable('km/h', 1, (row) => getInstant(row).windSpeedKmh),
  cloud_cover: defineVariable('%', 0, (row) => getInstant(row).cloudCoverPercent),
  snow_depth: defineVariable('m', 2, (row) => getInstant(row).snowDepthCm / 100),
  is_day: defineVariable('', 0, (row) => Number(getInstant(row).isDay)),
};

export const DAILY_VARIABLES: Record<string, Variable> = {
  temperature_2m_min: defineVariable('°C', 1, (day) => Math.min(...listDailyTemperatures(day))),
  temperature_2m_max: defineVariable('°C', 1, (day) => Math.max(...listDailyTemperatures(day))),
  precipitation_probability_max: defineVariable('%', 0, (day) => getDailyMax(day, getProbability)),
  sunrise: defineVariable('time', 0, (day) => getSunTimes(day).sunrise),
  sunset: defineVariable('time', 0, (day) => getSunTimes(day).sunset),
  uv_index_max: defineVariable('', 2, getMaxUvIndex),
  wind_speed_10m_max: defineVariable('km/h', 1, (day) =>
    getDailyMax(day, (row) => getInstant(row).windSpeedKmh),
  ),
};
