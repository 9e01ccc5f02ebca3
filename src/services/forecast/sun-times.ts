import type { Formatter } from '@/lib/formatter';
import { addDays, getInstantAt } from '@/lib/local-time';

import type { Forecast } from './forecast';
import { getDailyRow, getHourlyRows } from './forecast-rows';

export interface SunTimes {
  sunrise: number | null;
  sunset: number | null;
  /** Set when the sun stays above or below the horizon all day. */
  polarState: 'polarDay' | 'polarNight' | null;
}

function getPolarState(forecast: Forecast, date: string): SunTimes['polarState'] {
  const { utcOffsets } = forecast;
  const rows = getHourlyRows(
    forecast,
    getInstantAt(date, 0, utcOffsets),
    getInstantAt(addDays(date, 1), 0, utcOffsets),
  );
  if (rows.length === 0) return null;
  // One row of the other kind is tolerated: on the first and last polar days the sun grazes the horizon.
  const daylightRowCount = rows.filter((row) => row.isDay).length;
  if (daylightRowCount >= rows.length - 1) return 'polarDay';
  return daylightRowCount <= 1 ? 'polarNight' : null;
}

export function getSunTimes(forecast: Forecast, date: string): SunTimes {
  const day = getDailyRow(forecast, date);
  const sunrise = day?.sunrise ?? null;
  const sunset = day?.sunset ?? null;
  const polarState = sunrise === null && sunset === null ? getPolarState(forecast, date) : null;
  return { sunrise, sunset, polarState };
}

/** "The sun does not set", or null on an ordinary day. */
export function describePolarState({ polarState }: SunTimes, { t }: Formatter): string | null {
  return polarState === null ? null : t(`weather.sun.${polarState}`);
}
