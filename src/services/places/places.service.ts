import type { Language } from '@/constants/languages';
import type { PlaceResult } from '@/services/api/generated/types.gen';
import { fetchPlace } from '@/services/api/places.api';
import { forecastRepo } from '@/services/forecast/forecast.repo';

import { isCurrentLocation, MAX_PLACE_COUNT, type Place } from './place';
import { placesRepo } from './places.repo';

export type SaveOutcome = 'saved' | 'limitReached';

/** Returns the place with `placeId`, or the first place if that one is not saved. */
export function findPlaceOrFirst(places: Place[], placeId: string | null): Place | undefined {
  return places.find((place) => place.id === placeId) ?? places[0];
}

export function createPlace(result: PlaceResult, language: Language, now: number): Place {
  const { id, name, localName, admin1, countryCode, latitude, longitude } = result;
  return {
    id: String(id),
    name,
    localName,
    nameLanguage: language,
    admin1,
    countryCode,
    latitude,
    longitude,
    createdAt: now,
  };
}

function pinCurrentLocation(places: Place[]): Place[] {
  return [
    ...places.filter(isCurrentLocation),
    ...places.filter((place) => !isCurrentLocation(place)),
  ];
}

function moveToIndex(places: Place[], place: Place, index: number): Place[] {
  const others = places.filter(({ id }) => id !== place.id);
  return pinCurrentLocation([...others.slice(0, index), place, ...others.slice(index)]);
}

/** Saves `place` at `index`, unless it is saved already: then it keeps its index. */
export async function insertPlace(
  place: Place,
  { index, isSelected }: { index: number; isSelected: boolean },
): Promise<SaveOutcome> {
  const saved = await placesRepo.update((current) => {
    const savedIndex = current.places.findIndex(({ id }) => id === place.id);
    if (savedIndex === -1 && current.places.length >= MAX_PLACE_COUNT) return current;
    return {
      places: moveToIndex(current.places, place, savedIndex === -1 ? index : savedIndex),
      selectedPlaceId: isSelected ? place.id : current.selectedPlaceId,
    };
  });
  return saved.places.includes(place) ? 'saved' : 'limitReached';
}

/** Saves `place` last and selects it. */
export function savePlace(place: Place): Promise<SaveOutcome> {
  return insertPlace(place, { index: MAX_PLACE_COUNT, isSelected: true });
}

/** Replaces the saved place that has the id of `place`. A deleted place stays deleted. */
export async function replacePlace(place: Place): Promise<void> {
  await placesRepo.update((current) =>
    current.places.some(({ id }) => id === place.id)
      ? { ...current, places: current.places.map((old) => (old.id === place.id ? place : old)) }
      : current,
  );
}

export async function selectPlace(placeId: string): Promise<void> {
  await placesRepo.update((current) =>
    current.selectedPlaceId !== placeId && current.places.some(({ id }) => id === placeId)
      ? { ...current, selectedPlaceId: placeId }
      : current,
  );
}

export async function movePlace(placeId: string, index: number): Promise<void> {
  await placesRepo.update((current) => {
    const place = current.places.find(({ id }) => id === placeId);
    return place ? { ...current, places: moveToIndex(current.places, place, index) } : current;
  });
}

export async function deletePlace(placeId: string): Promise<void> {
  await placesRepo.update((current) => ({
    places: current.places.filter(({ id }) => id !== placeId),
    selectedPlaceId: current.selectedPlaceId === placeId ? null : current.selectedPlaceId,
  }));
  await forecastRepo.delete(placeId);
}

/** Fetches the name in `language` of each saved city that has another. */
export async function translatePlaceNames(language: Language, signal: AbortSignal): Promise<void> {
  const { places } = await placesRepo.read();
  const untranslated = places.filter(
    (place) => !isCurrentLocation(place) && place.nameLanguage !== language,
  );
  for (const place of untranslated) {
    // A city that the provider no longer knows keeps its name and does not block the others.
    const result = await fetchPlace(place.id, language, signal).catch(() => null);
    if (signal.aborted) return;
    if (result) {
      const { localName, admin1 } = result;
      await replacePlace({ ...place, localName, admin1, nameLanguage: language });
    }
  }
}
