import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { RequestFailure } from '@/services/api/api-client';
import type { Forecast } from '@/services/forecast/forecast';
import type { Place } from '@/services/places/place';
import { useIsOnline, useNow } from '@/stores/device-store';
import { ensureForecast, reloadForecast, useForecastEntry } from '@/stores/forecast-store';

import { useServices } from './use-services';

export interface ForecastState {
  /** Null while loading, or after a `failure` with nothing cached. */
  forecast: Forecast | null;
  failure: RequestFailure | null;
  /** True during a refresh that the user asked for. */
  isRefreshing: boolean;
  refresh: () => void;
}

/** Returns the forecast of `place`, and keeps it fresh while the calling screen is focused. */
export function useForecast(place: Place): ForecastState {
  const services = useServices();
  const { forecast, failure } = useForecastEntry(place);
  const now = useNow();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [isRefreshing, setIsRefreshing] = useState(false);

  // `now` and `isOnline` repeat the check each minute and on reconnection.
  useEffect(() => {
    if (isFocused) void ensureForecast(place, services);
  }, [place, services, isFocused, now, isOnline]);

  function refresh(): void {
    setIsRefreshing(true);
    void reloadForecast(place, services).then(() => setIsRefreshing(false));
  }

  const isOfflineWithCache = !isOnline && forecast !== null;
  return { forecast, failure: isOfflineWithCache ? 'offline' : failure, isRefreshing, refresh };
}
