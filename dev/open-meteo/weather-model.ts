import { getPosition } from 'suncalc';

import type { City } from './city';
import { generateDay } from './generated-weather';
import { DAY_SECONDS, getLocalSeconds, HOUR_SECONDS } from './time';
import { MILD_DAY, type DayWeather } from './weather';

const COLDEST_HOUR = 5;
const WARMEST_HOUR = 15;

/** Millimetres per hour, within the ranges from which the provider derives each code. */
// prettier-ignore
const PRECIPITATION_RATES: Record<number, number> = {
  51: 0.2, 53: 0.6, 55: 1.1, 56: 0.3, 57: 1, 61: 1.6, 63: 3.6, 65: 9, 66: 1.6, 67: 4,
  71: 0.4, 73: 1, 75: 2.4, 77: 0.2, 80: 1.6, 81: 4, 82: 10, 85: 0.8, 86: 2.4,
  95: 6, 96: 8, 97: 12, 99: 14,
};
const CLOUD_COVER_PERCENTS: Record<number, number> = { 0: 4, 1: 30, 2: 62, 3: 92 };

/** The weather at an instant, and the precipitation of the 15 minutes that follow it. */
export interface Sample {
  temperature: number;
  apparentTemperature: number;
  weatherCode: number;
  precipitationProbability: number;
  precipitationMmPerHour: number;
  windSpeedKmh: number;
  cloudCoverPercent: number;
  snowDepthCm: number;
  maxUvIndex: number;
  isDay: boolean;
}

/** Returns the weather at `time`, in epoch seconds. */
export type WeatherModel = (time: number) => Sample;

function interpolateCosine(from: number, to: number, fraction: number): number {
  return from + ((to - from) * (1 - Math.cos(Math.PI * fraction))) / 2;
}

/** Follows a curve from each day's low before dawn to its high in the afternoon. */
function getCurveValue(
  hour: number,
  getLow: (dayOffset: number) => number,
  getHigh: (dayOffset: number) => number,
): number {
  const riseHours = WARMEST_HOUR - COLDEST_HOUR;
  const fallHours = 24 - riseHours;
  if (hour < COLDEST_HOUR) {
    return interpolateCosine(getHigh(-1), getLow(0), (hour + 24 - WARMEST_HOUR) / fallHours);
  }
  if (hour < WARMEST_HOUR) {
    return interpolateCosine(getLow(0), getHigh(0), (hour - COLDEST_HOUR) / riseHours);
  }
  return interpolateCosine(getHigh(0), getLow(1), (hour - WARMEST_HOUR) / fallHours);
}

function getApparentTemperature(temperature: number, windSpeedKmh: number): number {
  return temperature - windSpeedKmh / 10 + Math.max(0, temperature - 20) / 4;
}

/** Creates the true weather of `city`, with its described day on the local date of `now`. */
export function createWeatherModel(city: City, now: number): WeatherModel {
  const today: DayWeather = { ...MILD_DAY, ...city.weather };
  const todayNumber = Math.floor(getLocalSeconds(city.timezone, now) / DAY_SECONDS);
  const days = new Map<number, DayWeather>();

  function getDay(dayNumber: number): DayWeather {
    const dayIndex = dayNumber - todayNumber;
    const differences = city.weather.nextDays?.[dayIndex - 1];
    if (differences !== undefined || dayIndex < 2) return { ...today, ...differences };
    const day = days.get(dayNumber) ?? generateDay(today, `${city.name} ${dayNumber}`);
    days.set(dayNumber, day);
    return day;
  }

  return (time) => {
    const localSeconds = getLocalSeconds(city.timezone, time);
    const dayNumber = Math.floor(localSeconds / DAY_SECONDS);
    const hour = (localSeconds % DAY_SECONDS) / HOUR_SECONDS;
    const clockTime = new Date(localSeconds * 1000).toISOString().slice(11, 16);
    const day = getDay(dayNumber);
    const spell = day.spells.findLast(({ from, to }) => from <= clockTime && clockTime < to);
    const weatherCode = spell?.weatherCode ?? day.weatherCode;
    const temperature = getCurveValue(
      hour,
      (dayOffset) => getDay(dayNumber + dayOffset).minTemperature,
      (dayOffset) => getDay(dayNumber + dayOffset).maxTemperature,
    );
    const windSpeedKmh = getCurveValue(
      hour,
      (dayOffset) => getDay(dayNumber + dayOffset).maxWindSpeedKmh * 0.65,
      (dayOffset) => getDay(dayNumber + dayOffset).maxWindSpeedKmh,
    );
    return {
      temperature,
      apparentTemperature:
        day.apparentTemperature ?? getApparentTemperature(temperature, windSpeedKmh),
      weatherCode,
      precipitationProbability: spell?.precipitationProbability ?? day.precipitationProbability,
      precipitationMmPerHour: spell?.precipitationMm ?? PRECIPITATION_RATES[weatherCode] ?? 0,
      windSpeedKmh,
      cloudCoverPercent: CLOUD_COVER_PERCENTS[weatherCode] ?? 100,
      snowDepthCm: day.snowDepthCm,
      maxUvIndex: day.maxUvIndex,
      isDay: getPosition(new Date(time * 1000), city.latitude, city.longitude).altitude > -0.35,
    };
  };
}
