import type { Forecast } from '@/services/forecast/forecast';
import { getConditionsAt, getHourlyRowAt } from '@/services/forecast/forecast-rows';
import {
  getPrecipitationIntensity,
  getWeatherCategory,
  getWeatherIconId,
  type Intensity,
} from '@/services/forecast/weather-code';

import { clamp, quantize } from './scene-math';

/** The strength of each effect, from 0 (absent) to 1. */
export interface SceneWeather {
  /** Separate clouds. */
  cloudCover: number;
  /** The closed deck above them, which hides the sun and greys the light. */
  overcast: number;
  /** 0.25 is drizzle; 0.5, 0.75 and 1 are light, moderate and heavy rain. */
  rain: number;
  snow: number;
  fog: number;
  /** Snow on the ground. */
  snowCover: number;
  hasThunder: boolean;
  /** A multiple of 10, up to `MAX_WIND_SPEED_KMH`. */
  windSpeedKmh: number;
}

export const DRIZZLE_STRENGTH = 0.25;
export const MAX_WIND_SPEED_KMH = 60;

export const NO_WEATHER: SceneWeather = {
  cloudCover: 0,
  overcast: 0,
  rain: 0,
  snow: 0,
  fog: 0,
  snowCover: 0,
  hasThunder: false,
  windSpeedKmh: 0,
};

const STRENGTH_BY_INTENSITY: Record<Intensity, number> = { light: 0.5, moderate: 0.75, heavy: 1 };
const SETTLED_SNOW_DEPTH_CM = 1;

/** The cover that each dry code allows, so that the sky never contradicts the icon. */
const CLOUD_COVER_RANGES: Record<number, [min: number, max: number]> = {
  0: [0, 0.25],
  1: [0.25, 0.5],
  2: [0.5, 0.75],
};

function getSkyEffects(code: number, cloudCoverPercent: number | null): Partial<SceneWeather> {
  const strength = STRENGTH_BY_INTENSITY[getPrecipitationIntensity(code) ?? 'light'];
  const closedSky = { cloudCover: 1, overcast: 1 };
  switch (getWeatherCategory(code)) {
    case 'thunder':
      return { ...closedSky, rain: strength, hasThunder: true };
    case 'snow':
      return { ...closedSky, snow: strength };
    case 'rain':
      return {
        ...closedSky,
        rain: getWeatherIconId(code, true) === 'drizzle' ? DRIZZLE_STRENGTH : strength,
      };
    case 'fog':
      return { overcast: 1, fog: 1 };
    default: {
      const range = CLOUD_COVER_RANGES[code];
      if (!range) return closedSky;
      return { cloudCover: clamp(quantize((cloudCoverPercent ?? 0) / 100, 4), ...range) };
    }
  }
}

/** Returns `NO_WEATHER` without a forecast or outside it; a missing value adds no effect. */
export function getSceneWeather(forecast: Forecast | null, now: number): SceneWeather {
  if (!forecast) return NO_WEATHER;
  const conditions = getConditionsAt(forecast, now);
  if (!conditions) return NO_WEATHER;

  const row = getHourlyRowAt(forecast, now);
  const { weatherCode, windSpeedKmh } = conditions;
  const effects =
    weatherCode === null ? {} : getSkyEffects(weatherCode, row?.cloudCoverPercent ?? null);
  const hasSettledSnow = (row?.snowDepthCm ?? 0) >= SETTLED_SNOW_DEPTH_CM;
  const freshSnowCover = effects.snow ? 0.6 : 0;
  return {
    ...NO_WEATHER,
    ...effects,
    snowCover: hasSettledSnow ? 1 : freshSnowCover,
    windSpeedKmh: Math.min(Math.round((windSpeedKmh ?? 0) / 10) * 10, MAX_WIND_SPEED_KMH),
  };
}
