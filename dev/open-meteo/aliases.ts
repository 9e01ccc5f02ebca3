import type { Alias } from './control';

/** Aliases take cells near the South Pole, at the two decimals by which the server caches. */
const FIRST_LATITUDE = -89;
const CELLS_PER_DEGREE = 100;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;

interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface AliasRegistry {
  /** Returns unused coordinates that stand for `alias`, and so have their own cache entry. */
  addAlias: (alias: Alias) => Coordinates;
  findAlias: (coordinates: Coordinates) => Alias | undefined;
}

function formatKey({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(2)},${longitude.toFixed(2)}`;
}

export function createAliasRegistry(): AliasRegistry {
  const aliases = new Map<string, Alias>();
  return {
    addAlias(alias) {
      const coordinates = {
        latitude: FIRST_LATITUDE + Math.floor(aliases.size / CELLS_PER_ROW) / CELLS_PER_DEGREE,
        longitude: (aliases.size % CELLS_PER_ROW) / CELLS_PER_DEGREE - 179.99,
      };
      aliases.set(formatKey(coordinates), alias);
      return coordinates;
    },
    findAlias: (coordinates) => aliases.get(formatKey(coordinates)),
  };
}
