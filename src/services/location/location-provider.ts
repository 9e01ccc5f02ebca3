import type { Coordinates } from '@/services/places/place';

export interface LocationLabel {
  name: string;
  admin1: string | null;
  countryCode: string | null;
}

export interface LocationProvider {
  /** Prompts if the system still allows it; `blocked` means that it no longer does. */
  requestPermission(): Promise<'granted' | 'denied' | 'blocked'>;
  hasPermission(): Promise<boolean>;
  isServiceEnabled(): Promise<boolean>;
  /** Returns an approximate fix. May never settle. */
  getCoordinates(): Promise<Coordinates>;
  getLabel(coordinates: Coordinates): Promise<LocationLabel | null>;
}
