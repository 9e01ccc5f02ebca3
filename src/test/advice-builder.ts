import { type Advice, getAdvice } from '@/services/advice/advice';
import type { HourlyRow } from '@/services/forecast/forecast';

import { buildForecast, type ForecastOptions, getTestInstant } from './forecast-builder';

/** Returns the advice at local `time` ("14:20") for a forecast fetched at that time. */
export function buildAdvice(time: string, options: ForecastOptions = {}): Advice {
  const now = getTestInstant(time);
  return getAdvice(buildForecast({ now, ...options }), now);
}

/** Returns hourly values with a probability and a weather code, by default overcast. */
export function buildHour(
  precipitationProbability: number | null,
  weatherCode: number | null = 3,
  precipitationMm: number | null = 0,
): Partial<HourlyRow> {
  return { precipitationProbability, weatherCode, precipitationMm };
}
