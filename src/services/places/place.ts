import { z } from 'zod';

export const MAX_PLACE_COUNT = 20;
export const CURRENT_LOCATION_ID = 'current-location';

export const placeSchema = z.object({
  /** The provider's id as text, or `CURRENT_LOCATION_ID`. */
  id: z.string().min(1),
  /** International spelling. Empty for a current location that could not be labelled. */
  name: z.string(),
  /** Spelling in `nameLanguage`, or in the device language if that is null. */
  localName: z.string(),
  nameLanguage: z.string().nullable(),
  admin1: z.string().nullable(),
  countryCode: z.string().nullable(),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  createdAt: z.number(),
});

export type Place = z.infer<typeof placeSchema>;
export type Coordinates = Pick<Place, 'latitude' | 'longitude'>;

export function isCurrentLocation(place: Place): boolean {
  return place.id === CURRENT_LOCATION_ID;
}

export function hasSameCoordinates(first: Coordinates, second: Coordinates): boolean {
  return first.latitude === second.latitude && first.longitude === second.longitude;
}
