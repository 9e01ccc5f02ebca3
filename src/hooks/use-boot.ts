import { SplashScreen } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { findPlaceOrFirst } from '@/services/places/places.service';
import { watchDevice } from '@/stores/device-store';
import { useEntitlementStore } from '@/stores/entitlement-store';
import { loadCachedForecast } from '@/stores/forecast-store';
import { useNotificationSettingsStore } from '@/stores/notifications-store';
import { usePlacesStore } from '@/stores/places-store';
import { useSettingsStore } from '@/stores/settings-store';
import { useWallpaperStore } from '@/stores/wallpaper-store';

import { useServices } from './use-services';

type BootStatus = 'loading' | 'ready' | 'failed';

async function loadStores(): Promise<void> {
  await Promise.all([
    useSettingsStore.load(),
    usePlacesStore.load(),
    useEntitlementStore.load(),
    useWallpaperStore.load(),
    useNotificationSettingsStore.load(),
  ]);
  const { places, selectedPlaceId } = usePlacesStore.getState();
  const selectedPlace = findPlaceOrFirst(places, selectedPlaceId);
  if (selectedPlace) await loadCachedForecast(selectedPlace);
}

/** Loads what the first screen needs from storage. Never waits for the network. */
export function useBoot(): { status: BootStatus; retry: () => void } {
  const services = useServices();
  const [status, setStatus] = useState<BootStatus>('loading');

  const load = useCallback(() => {
    loadStores().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, []);

  useEffect(() => watchDevice(services), [services]);
  useEffect(load, [load]);
  useEffect(() => {
    if (status !== 'loading') void SplashScreen.hideAsync();
  }, [status]);

  return { status, retry: load };
}
