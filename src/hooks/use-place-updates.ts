import { useEffect } from 'react';

import { updateCurrentLocation } from '@/services/location/location.service';
import { translatePlaceNames } from '@/services/places/places.service';
import { useIsOnline } from '@/stores/device-store';
import { reportSaveFailure } from '@/stores/toast-store';

import { useForegroundEffect } from './use-foreground-effect';
import { useFormatter } from './use-formatter';
import { useServices } from './use-services';

/** Keeps the current location where the device is, and saved cities named in the app's language. */
export function usePlaceUpdates(): void {
  const services = useServices();
  const { language } = useFormatter();
  const isOnline = useIsOnline();

  useForegroundEffect(() => {
    updateCurrentLocation(services).catch(reportSaveFailure);
  });

  useEffect(() => {
    if (!isOnline) return undefined;
    const controller = new AbortController();
    // A name that cannot be fetched stays until the next launch or reconnection.
    translatePlaceNames(language, controller.signal).catch(reportSaveFailure);
    return () => controller.abort();
  }, [language, isOnline]);
}
