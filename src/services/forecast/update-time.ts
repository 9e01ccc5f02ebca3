import type { Formatter } from '@/lib/formatter';
import { getLocalDate } from '@/lib/local-time';

import type { Forecast } from './forecast';

/** "Updated 08:05" in the place's time, with the date if that was not today. */
export function describeUpdateTime(forecast: Forecast, now: number, formatter: Formatter): string {
  const { fetchedAt, utcOffsets } = forecast;
  const time = formatter.formatTime(fetchedAt, utcOffsets);
  const date = getLocalDate(fetchedAt, utcOffsets);
  return date === getLocalDate(now, utcOffsets)
    ? formatter.t('forecast.updated', { time })
    : formatter.t('forecast.updatedOn', { time, date: formatter.formatShortDate(date) });
}
