import type { VerdictIconId } from '@/constants/verdict-icons';
import type { WeatherIconId } from '@/constants/weather-icons';
import type { Formatter } from '@/lib/formatter';
import { getUmbrellaAdvice } from '@/services/advice/umbrella';
import { describeHeadline, getVerdictIconId } from '@/services/advice/umbrella-headline';
import type { Forecast } from '@/services/forecast/forecast';
import { getConditionsAt } from '@/services/forecast/forecast-rows';
import { isStale } from '@/services/forecast/freshness';
import { describeUpdateTime } from '@/services/forecast/update-time';
import { describeCondition, getWeatherIconId } from '@/services/forecast/weather-code';

export interface PlaceSummary {
  /** The local time, or the time of the last update once the forecast is stale. */
  time: string;
  temperature: string;
  condition: string;
  weatherIconId: WeatherIconId;
  verdict: string;
  verdictIconId: VerdictIconId;
}

export function describePlace(forecast: Forecast, now: number, formatter: Formatter): PlaceSummary {
  const conditions = getConditionsAt(forecast, now);
  const umbrella = getUmbrellaAdvice(forecast, now);
  return {
    time: isStale(forecast, now)
      ? describeUpdateTime(forecast, now, formatter)
      : formatter.formatTime(now, forecast.utcOffsets),
    temperature: formatter.formatTemperature(conditions?.temperature ?? null),
    condition: describeCondition(conditions?.weatherCode ?? null, formatter),
    weatherIconId: getWeatherIconId(conditions?.weatherCode ?? null, conditions?.isDay ?? true),
    verdict: describeHeadline(umbrella, formatter),
    verdictIconId: getVerdictIconId(umbrella),
  };
}
