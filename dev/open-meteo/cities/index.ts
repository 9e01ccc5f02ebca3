import type { City } from '../city';
import { AMERICAS_CITIES } from './americas';
import { ASIA_PACIFIC_CITIES } from './asia-pacific';
import { CENTRAL_NORTHERN_EUROPE_CITIES } from './central-northern-europe';
import { DECOYS } from './decoys';
import { EAST_ASIA_CITIES } from './east-asia';
import { MIDDLE_EAST_AFRICA_CITIES } from './middle-east-africa';
import { WESTERN_EUROPE_CITIES } from './western-europe';

/** Model-written sample data. Each city keeps its weather all year, whatever the season. */
export const CITIES: City[] = [
  ...EAST_ASIA_CITIES,
  ...ASIA_PACIFIC_CITIES,
  ...WESTERN_EUROPE_CITIES,
  ...CENTRAL_NORTHERN_EUROPE_CITIES,
  ...MIDDLE_EAST_AFRICA_CITIES,
  ...AMERICAS_CITIES,
  ...DECOYS,
];
