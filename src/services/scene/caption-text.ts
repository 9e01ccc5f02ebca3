import type { Formatter } from '@/lib/formatter';
import type { Forecast } from '@/services/forecast/forecast';
import { getConditionsAt } from '@/services/forecast/forecast-rows';
import { describeCondition } from '@/services/forecast/weather-code';

export type CaptionText = { temperature: string; line: string };

/** Returns null outside the forecast. */
export function getCaptionText(
  forecast: Forecast,
  now: number,
  formatter: Formatter,
): CaptionText | null {
  const conditions = getConditionsAt(forecast, now);
  if (!conditions) return null;
  return {
    temperature: formatter.formatTemperature(conditions.temperature),
    line: describeCondition(conditions.weatherCode, formatter),
  };
}
