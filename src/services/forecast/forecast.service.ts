import pLimit from 'p-limit';

import { RequestError } from '@/services/api/api-client';
import { fetchForecast } from '@/services/api/forecast.api';
import type { Clock } from '@/services/clock/clock';
import type { NetworkStatus } from '@/services/network/network-status';
import type { Place } from '@/services/places/place';

import type { Forecast } from './forecast';
import { forecastRepo } from './forecast.repo';

const MAX_CONCURRENT_REQUESTS = 4;

const withRequestSlot = pLimit(MAX_CONCURRENT_REQUESTS);
const pendingRefreshes = new Map<string, Promise<Forecast>>();

export interface ForecastDependencies {
  clock: Clock;
  network: NetworkStatus;
}

/** Identifies the forecast of `place`. The key changes when the current location moves. */
export function getForecastKey(place: Place): string {
  return `${place.id}@${place.latitude},${place.longitude}`;
}

async function fetchAndSave(place: Place, dependencies: ForecastDependencies): Promise<Forecast> {
  if (!(await dependencies.network.isOnline())) throw new RequestError('offline');
  const forecast = await withRequestSlot(() => fetchForecast(place, dependencies.clock));
  await forecastRepo.save(place, forecast);
  return forecast;
}

/** Fetches and caches the forecast of `place`. Concurrent calls for one place share one request. */
export function refreshForecast(
  place: Place,
  dependencies: ForecastDependencies,
): Promise<Forecast> {
  const key = getForecastKey(place);
  const refresh =
    pendingRefreshes.get(key) ??
    fetchAndSave(place, dependencies).finally(() => pendingRefreshes.delete(key));
  pendingRefreshes.set(key, refresh);
  return refresh;
}
