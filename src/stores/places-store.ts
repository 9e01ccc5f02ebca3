import type { Place } from '@/services/places/place';
import { placesRepo } from '@/services/places/places.repo';
import { findPlaceOrFirst } from '@/services/places/places.service';

import { createRecordStore } from './record-store';

export const usePlacesStore = createRecordStore(placesRepo);

export function usePlaces(): Place[] {
  return usePlacesStore((state) => state.places);
}

/** Returns undefined only while no place is saved. */
export function useSelectedPlace(): Place | undefined {
  return usePlacesStore((state) => findPlaceOrFirst(state.places, state.selectedPlaceId));
}
