import type { WeatherIconId } from '@/constants/weather-icons';
import { getInstantAt, MINUTES_PER_HOUR } from '@/lib/local-time';
import { getMaximum } from '@/lib/numbers';

import type { Forecast } from './forecast';
import { getHourlyRows } from './forecast-rows';
import { getMostSevereCode, getWeatherIconId } from './weather-code';

export interface DayPart {
  startsAt: number;
  endsAt: number;
  /** The highest probability in the window. */
  precipitationProbability: number | null;
  /** The most severe code in the window. */
  weatherCode: number | null;
  iconId: WeatherIconId;
}

export interface DayParts {
  /** 06:00 to 11:59 */
  am: DayPart;
  /** 12:00 to 17:59 */
  pm: DayPart;
}

function getDayPart(forecast: Forecast, startsAt: number, endsAt: number): DayPart {
  // A row that straddles a boundary belongs to the part in which it starts.
  const rows = getHourlyRows(forecast, startsAt, endsAt).filter((row) => row.time >= startsAt);
  const weatherCode = getMostSevereCode(rows.map((row) => row.weatherCode));
  const hasDaylight = rows.some((row) => row.isDay);
  return {
    startsAt,
    endsAt,
    precipitationProbability: getMaximum(rows.map((row) => row.precipitationProbability)),
    weatherCode,
    iconId: getWeatherIconId(weatherCode, hasDaylight),
  };
}

export function getDayParts(forecast: Forecast, date: string): DayParts {
  const getInstantAtHour = (hour: number): number =>
    getInstantAt(date, hour * MINUTES_PER_HOUR, forecast.utcOffsets);
  const noon = getInstantAtHour(12);
  return {
    am: getDayPart(forecast, getInstantAtHour(6), noon),
    pm: getDayPart(forecast, noon, getInstantAtHour(18)),
  };
}
