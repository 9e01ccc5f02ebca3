import { convertDegreesToRadians } from '@/lib/units';

import type { Coordinates } from './place';

const EARTH_RADIUS_KM = 6371;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(first: Coordinates, second: Coordinates): number {
  const haversine =
    Math.sin(convertDegreesToRadians(second.latitude - first.latitude) / 2) ** 2 +
    Math.cos(convertDegreesToRadians(first.latitude)) *
      Math.cos(convertDegreesToRadians(second.latitude)) *
      Math.sin(convertDegreesToRadians(second.longitude - first.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Rounds to two decimals, about 1 km, so that no exact position is stored or sent. */
export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(2)), longitude: Number(longitude.toFixed(2)) };
}
