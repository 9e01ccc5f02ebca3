import type { Place } from '@/services/places/place';

/** Builds Vienna, the place of `buildForecast`. */
export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: '2761369',
    name: 'Vienna',
    localName: 'Vienna',
    nameLanguage: 'en',
    admin1: 'Vienna',
    countryCode: 'AT',
    latitude: 48.21,
    longitude: 16.37,
    createdAt: 0,
    ...overrides,
  };
}
