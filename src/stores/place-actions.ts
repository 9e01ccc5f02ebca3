import { forecastRepo } from '@/services/forecast/forecast.repo';
import { MAX_PLACE_COUNT, type Place } from '@/services/places/place';
import { getPlaceName } from '@/services/places/place-name';
import { deletePlace, insertPlace } from '@/services/places/places.service';
import { updateSettings } from '@/services/settings/settings.repo';

import { useDisplayStore } from './display-store';
import { usePlacesStore } from './places-store';
import { reportSaveFailure, showToast } from './toast-store';

/** Deletes `place` and offers Undo, which restores its index, its selection and its cached forecast. */
export async function deletePlaceWithUndo(place: Place): Promise<void> {
  const { t } = useDisplayStore.getState().formatter;
  const { places, selectedPlaceId } = usePlacesStore.getState();
  const index = places.findIndex(({ id }) => id === place.id);
  const forecast = await forecastRepo.read(place);

  async function restorePlace(): Promise<void> {
    const outcome = await insertPlace(place, { index, isSelected: selectedPlaceId === place.id });
    if (outcome === 'limitReached') {
      showToast({ message: t('search.limitReached.title', { limit: MAX_PLACE_COUNT }) });
    } else if (forecast) {
      await forecastRepo.save(place, forecast);
    }
  }

  if (places.length === 1) await updateSettings({ onboardingStep: 'search' });
  await deletePlace(place.id);
  showToast({
    message: t('places.deleted', { name: getPlaceName(place, t) }),
    action: {
      label: t('places.undo'),
      onPress: () => void restorePlace().catch(reportSaveFailure),
    },
  });
}
