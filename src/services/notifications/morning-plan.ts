import { HOUR_MS } from '@/constants/durations';
import type { Formatter } from '@/lib/formatter';
import { addDays, getInstantAt, getLocalDate } from '@/lib/local-time';
import { getDayTiles } from '@/services/advice/day-tiles';
import { describeOutfit, getOutfitAdvice } from '@/services/advice/outfit';
import { getUmbrellaAdvice } from '@/services/advice/umbrella';
import { describeHeadline } from '@/services/advice/umbrella-headline';
import type { Forecast } from '@/services/forecast/forecast';
import { isYoungerThan } from '@/services/forecast/freshness';

import {
  buildPlannedNotification,
  type NotificationText,
  type PlaceForecast,
  type PlanContext,
  type PlannedNotification,
} from './notification-plan';

const MAX_FORECAST_AGE_MS = 6 * HOUR_MS;
const MAX_DELAY_MS = 2 * HOUR_MS;

/** What Today would say at `instant`: the verdict, then the outfit cue and the AM and PM rain. */
export function describeMorning(
  forecast: Forecast,
  instant: number,
  formatter: Formatter,
): NotificationText {
  const { t, formatPercent } = formatter;
  const umbrella = getUmbrellaAdvice(forecast, instant);
  const outfit = getOutfitAdvice(forecast, instant);
  const { am, pm, isTomorrow } = getDayTiles(forecast, instant);
  const day = isTomorrow ? 'tomorrow' : 'today';
  const chances = t(`notifications.morning.${umbrella.precipitationType}.${day}`, {
    am: formatPercent(am.precipitationProbability),
    pm: formatPercent(pm.precipitationProbability),
  });
  return {
    title: describeHeadline(umbrella, formatter),
    body: outfit
      ? t('notifications.morning.body', { outfit: describeOutfit(outfit, formatter), chances })
      : chances,
  };
}

/** Plans the next morning notification, and a missed one that is at most 2 hours late. */
export function planMorning(
  firstPlace: PlaceForecast,
  context: PlanContext,
): PlannedNotification[] {
  const { settings, sentEntries, now, deviceOffsets, formatter } = context;
  if (!settings.morning) return [];

  const today = getLocalDate(now, deviceOffsets);
  return [addDays(today, -1), today, addDays(today, 1)].flatMap((date) => {
    const id = `morning/${date}`;
    const dueAt = getInstantAt(date, settings.morningMinutes, deviceOffsets);
    const deliversAt = Math.max(dueAt, now);
    if (deliversAt - dueAt > MAX_DELAY_MS) return [];
    if (!isYoungerThan(firstPlace.forecast, deliversAt, MAX_FORECAST_AGE_MS)) return [];
    if (sentEntries.some((entry) => entry.id === id)) return [];

    const text = describeMorning(firstPlace.forecast, deliversAt, formatter);
    const draft = { id, kind: 'morning', date, deliversAt, ...text } as const;
    return [buildPlannedNotification(draft, firstPlace, context)];
  });
}
