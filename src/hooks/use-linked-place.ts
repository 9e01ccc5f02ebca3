import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { selectPlace } from '@/services/places/places.service';
import { reportSaveFailure } from '@/stores/toast-store';

/** Selects the place that a widget or notification link names in its `placeId` parameter. */
export function useLinkedPlace(): void {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  useEffect(() => {
    if (placeId === undefined) return;
    selectPlace(placeId)
      // Cleared, so that the same link works again after the user has swiped away.
      .then(() => router.setParams({ placeId: undefined }))
      .catch(reportSaveFailure);
  }, [placeId]);
}
