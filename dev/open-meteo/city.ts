import type { Weather } from './weather';

export interface City {
  id: number;
  /** The canonical GeoNames name, which every search covers. */
  name: string;
  /** One name for each GeoNames language tag. A language without one shows `name`. */
  names: Record<string, string>;
  featureCode?: string;
  countryCode: string;
  admin1?: string;
  latitude: number;
  longitude: number;
  timezone: string;
  population?: number;
  weather: Weather;
}
