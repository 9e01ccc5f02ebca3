import type { Forecast } from '@/services/forecast/forecast';

import { buildForecast, getTestInstant } from './forecast-builder';

const WEATHER_CODES = [0, 1, 2, 3, 45, 3, 53, 61, 63, 95, 80, 2, 73];
const SPELL_HOURS = 5;

/** A demanding week for the timeline, from 00:10: the sky changes every 5 hours and the wind hourly. */
export function buildChangeableForecast(): Forecast {
  const forecast = buildForecast({ now: getTestInstant('00:10') });
  const hourly = forecast.hourly.map((row, index) => {
    const weatherCode = WEATHER_CODES[Math.floor(index / SPELL_HOURS) % WEATHER_CODES.length] ?? 0;
    return {
      ...row,
      weatherCode,
      temperature: 10 + (index % 9),
      windSpeedKmh: 22 + 20 * Math.sin(index / 7),
      cloudCoverPercent: (index * 13) % 100,
      precipitationProbability: weatherCode > 50 ? 80 : 10,
    };
  });
  return { ...forecast, hourly };
}
