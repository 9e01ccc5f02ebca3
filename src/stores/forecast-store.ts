import { create } from 'zustand';

import { MINUTE_MS } from '@/constants/durations';
import { getRequestFailure, type RequestFailure } from '@/services/api/api-client';
import type { Forecast } from '@/services/forecast/forecast';
import { forecastRepo } from '@/services/forecast/forecast.repo';
import {
  getForecastKey,
  refreshForecast,
  type ForecastDependencies,
} from '@/services/forecast/forecast.service';
import { isFresh } from '@/services/forecast/freshness';
import type { Place } from '@/services/places/place';
import { placesRepo } from '@/services/places/places.repo';
import { StorageWriteError } from '@/services/storage/record.repo';

import { reportSaveFailure } from './toast-store';

/** While its provider is down the server replies with an old forecast, which is not fresh on arrival. */
const MIN_REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

export interface ForecastEntry {
  forecast: Forecast | null;
  /** Why the last refresh failed; null after a success. */
  failure: RequestFailure | null;
  /** When the last reply arrived. */
  receivedAt: number | null;
}

const EMPTY_ENTRY: ForecastEntry = { forecast: null, failure: null, receivedAt: null };

const useForecastStore = create<Record<string, ForecastEntry>>(() => ({}));

function getEntry(place: Place): ForecastEntry {
  return useForecastStore.getState()[getForecastKey(place)] ?? EMPTY_ENTRY;
}

function updateEntry(place: Place, changes: Partial<ForecastEntry>): void {
  useForecastStore.setState({ [getForecastKey(place)]: { ...getEntry(place), ...changes } });
}

forecastRepo.subscribe(({ place, forecast }) => updateEntry(place, { forecast, failure: null }));

placesRepo.subscribe(({ places }) => {
  const savedKeys = new Set(places.map(getForecastKey));
  const entries = Object.entries(useForecastStore.getState());
  useForecastStore.setState(
    Object.fromEntries(entries.filter(([key]) => savedKeys.has(key))),
    true,
  );
});

export function useForecastEntry(place: Place): ForecastEntry {
  return useForecastStore((entries) => entries[getForecastKey(place)] ?? EMPTY_ENTRY);
}

/** Puts the cached forecast of `place` in the store. An unreadable cache counts as empty. */
export async function loadCachedForecast(place: Place): Promise<void> {
  if (getEntry(place).forecast) return;
  const forecast = await forecastRepo.read(place).catch(() => null);
  if (forecast && !getEntry(place).forecast) updateEntry(place, { forecast });
}

/** Fetches the forecast of `place` and records the outcome. Never rejects. */
export async function reloadForecast(
  place: Place,
  dependencies: ForecastDependencies,
): Promise<void> {
  try {
    await refreshForecast(place, dependencies);
    updateEntry(place, { receivedAt: dependencies.clock.getNow() });
  } catch (error) {
    if (error instanceof StorageWriteError) reportSaveFailure();
    else updateEntry(place, { failure: getRequestFailure(error) });
  }
}

/** Shows the cached forecast at once, then refreshes it if it has expired or the last refresh failed. */
export async function ensureForecast(
  place: Place,
  dependencies: ForecastDependencies,
): Promise<void> {
  await loadCachedForecast(place);
  const { forecast, failure, receivedAt } = getEntry(place);
  const now = dependencies.clock.getNow();
  const isJustReceived =
    receivedAt !== null && Math.abs(now - receivedAt) < MIN_REFETCH_INTERVAL_MS;
  const isReusable = forecast !== null && (isFresh(forecast, now) || isJustReceived);
  if (failure !== null || !isReusable) await reloadForecast(place, dependencies);
}
