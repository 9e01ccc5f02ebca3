import { DAY_MS } from '@/constants/durations';
import { createFormatter } from '@/lib/formatter';
import { convertDateToDayNumber } from '@/lib/local-time';
import { forecastRepo } from '@/services/forecast/forecast.repo';
import type { Place } from '@/services/places/place';
import { placesRepo } from '@/services/places/places.repo';
import type { Services } from '@/services/services';
import { getDisplayOptions } from '@/services/settings/display-options';
import { settingsRepo } from '@/services/settings/settings.repo';

import { planAlerts } from './alert-plan';
import { planMorning } from './morning-plan';
import type { NotificationHost } from './notification-host';
import { notificationLogRepo, type LogEntry } from './notification-log.repo';
import type { PlaceForecast, PlannedNotification } from './notification-plan';
import { hasAnyNotification, notificationSettingsRepo } from './notification-settings.repo';

/** This long after its start in UTC, a date is over in every time zone. */
const LOG_RETENTION_MS = 2 * DAY_MS;

type NotificationServices = Pick<Services, 'notifications' | 'clock' | 'timeZone'>;

/** The system can hold a notification past its time, and that one has not been sent. */
async function readSentEntries(host: NotificationHost, now: number): Promise<LogEntry[]> {
  const scheduledIds = await host.getScheduledIds();
  return (await notificationLogRepo.read()).filter(
    ({ id, date, scheduledFor }) =>
      now - convertDateToDayNumber(date) * DAY_MS < LOG_RETENTION_MS &&
      (scheduledFor === null || (scheduledFor <= now && !scheduledIds.includes(id))),
  );
}

async function readForecasts(places: Place[]): Promise<PlaceForecast[]> {
  const sources = await Promise.all(
    places.map(async (place) => {
      const forecast = await forecastRepo.read(place).catch(() => null);
      return forecast ? [{ place, forecast }] : [];
    }),
  );
  return sources.flat();
}

async function preparePlan(
  { notifications: host, timeZone }: NotificationServices,
  places: Place[],
  sentEntries: LogEntry[],
  now: number,
): Promise<PlannedNotification[]> {
  const settings = await notificationSettingsRepo.read();
  if (!hasAnyNotification(settings) || !(await host.hasPermission())) return [];

  const formatter = createFormatter(getDisplayOptions(await settingsRepo.read()));
  await host.setChannelNames({
    morning: formatter.t('notifications.settings.morning.label'),
    alerts: formatter.t('notifications.settings.alertsTitle'),
  });

  const deviceOffsets = timeZone.getUtcOffsets(now);
  const context = { settings, sentEntries, now, deviceOffsets, formatter };
  const sources = await readForecasts(places);
  const firstSource = sources.find(({ place }) => place === places[0]);
  return [
    ...(firstSource ? planMorning(firstSource, context) : []),
    ...planAlerts(sources, context),
  ];
}

async function saveLog(entries: LogEntry[]): Promise<void> {
  await notificationLogRepo.update((current) =>
    JSON.stringify(entries) === JSON.stringify(current) ? current : entries,
  );
}

/** Removes `plan` from the log if `submission` fails, so that the next refresh tries it again. */
async function rollBackOnFailure(
  plan: PlannedNotification[],
  submission: Promise<void>,
): Promise<void> {
  try {
    await submission;
  } catch (error) {
    await notificationLogRepo.update((entries) =>
      entries.filter(({ id }) => !plan.some(({ entry }) => entry.id === id)),
    );
    throw error;
  }
}

async function dismissObsolete(
  host: NotificationHost,
  places: Place[],
  now: number,
): Promise<void> {
  for (const { id, placeId, expiresAt } of await host.getShown()) {
    if (expiresAt <= now || !places.some((place) => place.id === placeId)) await host.dismiss(id);
  }
}

/**
 * Sends, schedules, cancels and dismisses notifications to match the stored records. Calls must not
 * overlap. Rejects with the first failure, after every notification has been tried.
 */
export async function syncNotifications(services: NotificationServices): Promise<void> {
  const { notifications: host, clock } = services;
  const now = clock.getNow();
  const { places } = await placesRepo.read();
  const sentEntries = await readSentEntries(host, now);
  const plan = await preparePlan(services, places, sentEntries, now);

  // The log is written first: if storage is full, nothing is sent, rather than sent every hour.
  await saveLog([...sentEntries, ...plan.map(({ entry }) => entry)]);

  const future = plan.filter(({ entry }) => entry.scheduledFor !== null);
  const due = plan.filter(({ entry }) => entry.scheduledFor === null);
  const submissions = [
    rollBackOnFailure(
      future,
      host.replaceScheduled(future.map(({ notification }) => notification)),
    ),
    ...due.map((planned) => rollBackOnFailure([planned], host.show(planned.notification))),
    dismissObsolete(host, places, now),
  ];
  await Promise.allSettled(submissions);
  await Promise.all(submissions);
}
