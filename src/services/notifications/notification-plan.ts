import type { Formatter } from '@/lib/formatter';
import { addDays, getInstantAt, getLocalDate, type UtcOffsets } from '@/lib/local-time';
import type { Forecast } from '@/services/forecast/forecast';
import type { Place } from '@/services/places/place';
import { getPlaceName } from '@/services/places/place-name';

import type { AppNotification } from './notification-host';
import type { LogEntry } from './notification-log.repo';
import type { NotificationSettings } from './notification-settings.repo';

export interface PlaceForecast {
  place: Place;
  forecast: Forecast;
}

export interface PlanContext {
  settings: NotificationSettings;
  sentEntries: LogEntry[];
  now: number;
  deviceOffsets: UtcOffsets;
  formatter: Formatter;
}

export type NotificationText = Pick<AppNotification, 'title' | 'body'>;

export interface PlannedNotification {
  notification: AppNotification;
  entry: LogEntry;
}

type Draft = Pick<LogEntry, 'id' | 'kind' | 'date'> & NotificationText & { deliversAt: number };

/** Returns the first instant after `now` at which the clock reads `minutes`. */
export function getNextInstantAt(minutes: number, now: number, utcOffsets: UtcOffsets): number {
  const today = getLocalDate(now, utcOffsets);
  const instant = getInstantAt(today, minutes, utcOffsets);
  return instant > now ? instant : getInstantAt(addDays(today, 1), minutes, utcOffsets);
}

export function buildPlannedNotification(
  { id, kind, date, title, body, deliversAt }: Draft,
  { place, forecast }: PlaceForecast,
  { now, formatter }: PlanContext,
): PlannedNotification {
  return {
    notification: {
      id,
      channel: kind === 'morning' ? 'morning' : 'alerts',
      placeId: place.id,
      placeName: getPlaceName(place, formatter.t),
      title,
      body,
      deliversAt,
      expiresAt: getNextInstantAt(0, deliversAt, forecast.utcOffsets),
    },
    entry: {
      id,
      kind,
      date,
      place: { id: place.id, latitude: place.latitude, longitude: place.longitude },
      scheduledFor: deliversAt > now ? deliversAt : null,
    },
  };
}
