import { router } from 'expo-router';
import { useEffect } from 'react';

import { selectPlace } from '@/services/places/places.service';
import { reportSaveFailure } from '@/stores/toast-store';

import { useServices } from './use-services';

async function openToday(placeId: string): Promise<void> {
  // Not a `placeId` link: on a cold start, the first screen's own redirect would drop the parameter.
  await selectPlace(placeId).catch(reportSaveFailure);
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/today');
}

/** Opens Today on the place of a tapped notification. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.subscribeToTaps((placeId) => void openToday(placeId)),
    [notifications],
  );
}
