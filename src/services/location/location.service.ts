import { SECOND_MS } from '@/constants/durations';
import { withTimeout } from '@/lib/timeout';
import type { Clock } from '@/services/clock/clock';
import { getDistanceKm, roundCoordinates } from '@/services/places/coordinates';
import {
  CURRENT_LOCATION_ID,
  isCurrentLocation,
  type Coordinates,
  type Place,
} from '@/services/places/place';
import { placesRepo } from '@/services/places/places.repo';
import { replacePlace, savePlace, type SaveOutcome } from '@/services/places/places.service';

import type { LocationProvider } from './location-provider';

const FIX_TIMEOUT_MS = 10 * SECOND_MS;
const LABEL_TIMEOUT_MS = 3 * SECOND_MS;
/** Approximate fixes of a phone at rest differ by up to about 2 km. */
const MIN_MOVE_KM = 3;

export type LocationFailure = 'denied' | 'blocked' | 'servicesOff' | 'timeout';

interface LocationDependencies {
  location: LocationProvider;
  clock: Clock;
}

function getFixOrNull(location: LocationProvider): Promise<Coordinates | null> {
  return withTimeout(location.getCoordinates(), FIX_TIMEOUT_MS).then(roundCoordinates, () => null);
}

async function createLocationPlace(
  coordinates: Coordinates,
  { location, clock }: LocationDependencies,
): Promise<Place> {
  const label = await withTimeout(location.getLabel(coordinates), LABEL_TIMEOUT_MS).catch(
    () => null,
  );
  return {
    id: CURRENT_LOCATION_ID,
    name: label?.name ?? '',
    localName: label?.name ?? '',
    nameLanguage: null,
    admin1: label?.admin1 ?? null,
    countryCode: label?.countryCode ?? null,
    latitude: coordinates.latitude,
    longitude: coordinates.longitude,
    createdAt: clock.getNow(),
  };
}

/** Asks for permission, locates the device and saves the result as the current-location place. */
export async function enableCurrentLocation(
  dependencies: LocationDependencies,
): Promise<SaveOutcome | LocationFailure> {
  const { location } = dependencies;
  // iOS reports permission as denied while location services are off, so this check comes first.
  if (!(await location.isServiceEnabled())) return 'servicesOff';
  const permission = await location.requestPermission();
  if (permission !== 'granted') return permission;
  const coordinates = await getFixOrNull(location);
  if (!coordinates) return 'timeout';
  return savePlace(await createLocationPlace(coordinates, dependencies));
}

/** Moves the current-location place, if there is one, to where the device is now. Never prompts. */
export async function updateCurrentLocation(dependencies: LocationDependencies): Promise<void> {
  const saved = (await placesRepo.read()).places.find(isCurrentLocation);
  if (!saved || !(await dependencies.location.hasPermission())) return;
  const coordinates = await getFixOrNull(dependencies.location);
  if (!coordinates) return;
  const hasMoved = getDistanceKm(saved, coordinates) >= MIN_MOVE_KM;
  if (hasMoved || saved.name === '') {
    await replacePlace(await createLocationPlace(hasMoved ? coordinates : saved, dependencies));
  }
}
