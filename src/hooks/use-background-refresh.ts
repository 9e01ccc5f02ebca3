import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { forecastRepo } from '@/services/forecast/forecast.repo';
import { createRefreshQueue, type RefreshQueue } from '@/services/refresh/refresh-queue';
import { runRefresh } from '@/services/refresh/refresh.service';
import { useDisplayStore } from '@/stores/display-store';
import { useEntitlementStore } from '@/stores/entitlement-store';
import {
  useNotificationPermissionStore,
  useNotificationSettingsStore,
} from '@/stores/notifications-store';
import { usePlacesStore } from '@/stores/places-store';
import { useSettingsStore } from '@/stores/settings-store';
import { useWallpaperStore } from '@/stores/wallpaper-store';

import { useServices } from './use-services';
import { useVerification } from './use-verification';

/** A refresh writes forecasts and the entitlement. Those request only `publish`, so nothing loops. */
function watchRecords(queue: RefreshQueue): (() => void)[] {
  return [
    forecastRepo.subscribe(() => queue.request('publish')),
    useEntitlementStore.subscribe(() => queue.request('publish')),
    useDisplayStore.subscribe(() => queue.request('publish')),
    useNotificationPermissionStore.subscribe(() => queue.request('publish')),
    useNotificationSettingsStore.subscribe(() => queue.request('fetch')),
    useWallpaperStore.subscribe(() => queue.request('fetch')),
    useSettingsStore.subscribe((settings, previous) => {
      if (settings.widgetPlaceId !== previous.widgetPlaceId) queue.request('fetch');
    }),
    usePlacesStore.subscribe(({ places }, previous) => {
      // Only the selection changed: the user is swiping between places.
      if (places === previous.places) queue.postpone();
      else queue.request(previous.places.length === 0 ? 'verify' : 'fetch');
    }),
  ];
}

/** Runs the background refresh on launch, on return to the foreground and after a change. */
export function useBackgroundRefresh(): void {
  const services = useServices();
  const navigation = useNavigationContainerRef();
  // A pending payment can go through while the app stays open.
  useVerification(useEntitlementStore((record) => record.isPending));
  useEffect(() => {
    const queue = createRefreshQueue((scope) => void runRefresh(services, scope));
    const unsubscribers = [
      ...watchRecords(queue),
      navigation.addListener('state', () => queue.postpone()),
    ];
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') queue.request('verify');
      // Timers stop in the background, and the user may be about to look at the widget.
      else queue.flush();
    });
    queue.request('verify');
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      appState.remove();
      queue.flush();
    };
  }, [services, navigation]);
}
