import { getLocalDate, getLocalMinutes, MINUTES_PER_HOUR } from '@/lib/local-time';
import { isStale } from '@/services/forecast/freshness';
import { getDistanceKm } from '@/services/places/coordinates';
import { CURRENT_LOCATION_ID } from '@/services/places/place';

import { describeAlert, findAlerts } from './alerts';
import type { LogEntry } from './notification-log.repo';
import {
  buildPlannedNotification,
  getNextInstantAt,
  type PlaceForecast,
  type PlanContext,
  type PlannedNotification,
} from './notification-plan';

export const QUIET_START_MINUTES = 22 * MINUTES_PER_HOUR;
export const QUIET_END_MINUTES = 7 * MINUTES_PER_HOUR;
const SHARED_ALERT_DISTANCE_KM = 10;

function getDeliveryInstant({ now, deviceOffsets }: PlanContext): number {
  const minutes = getLocalMinutes(now, deviceOffsets);
  const isQuiet = minutes >= QUIET_START_MINUTES || minutes < QUIET_END_MINUTES;
  return isQuiet ? getNextInstantAt(QUIET_END_MINUTES, now, deviceOffsets) : now;
}

/** The current location and a saved city near it share one alert. */
function isSameAlert(first: LogEntry, second: LogEntry): boolean {
  if (first.kind !== second.kind || first.date !== second.date) return false;
  const placeIds = [first.place.id, second.place.id];
  return (
    first.place.id === second.place.id ||
    (placeIds.includes(CURRENT_LOCATION_ID) &&
      getDistanceKm(first.place, second.place) <= SHARED_ALERT_DISTANCE_KM)
  );
}

function planPlaceAlerts(source: PlaceForecast, context: PlanContext): PlannedNotification[] {
  const deliversAt = getDeliveryInstant(context);
  if (isStale(source.forecast, deliversAt)) return [];

  const date = getLocalDate(deliversAt, source.forecast.utcOffsets);
  return findAlerts(source.forecast, date)
    .filter((alert) => context.settings[alert.kind] && deliversAt < alert.peakEndsAt)
    .map((alert) => {
      const id = `${alert.kind}/${source.place.id}/${date}`;
      const text = describeAlert(alert, context.formatter);
      const draft = { id, kind: alert.kind, date, deliversAt, ...text };
      return buildPlannedNotification(draft, source, context);
    });
}

/** Plans each alert that has not been sent for its kind, place and local day. */
export function planAlerts(sources: PlaceForecast[], context: PlanContext): PlannedNotification[] {
  const plan: PlannedNotification[] = [];
  for (const candidate of sources.flatMap((source) => planPlaceAlerts(source, context))) {
    const earlierEntries = [...context.sentEntries, ...plan.map(({ entry }) => entry)];
    if (!earlierEntries.some((entry) => isSameAlert(entry, candidate.entry))) plan.push(candidate);
  }
  return plan;
}
