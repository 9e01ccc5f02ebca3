import { getBuiltInCity, CITIES } from './cities';
import type { City } from './city';
import type { Behavior, Registration } from './control';
import { generateWeather } from './generated-weather';
import { InvalidRequestError } from './invalid-request';

const FIRST_REGISTERED_ID = 900_000_000;
/** Coordinates this close to a built-in city get its weather. */
const CITY_RADIUS_DEGREES = 0.15;
/** Coordinates this close to a built-in city get its time zone. */
const TIMEZONE_RADIUS_DEGREES = 5;
/** The server caches forecasts by coordinates rounded to two decimals. */
const CELL_DEGREES = 0.01;
const CELLS_PER_ROW = 50;

export interface RegistryEntry {
  city: City;
  behavior: Behavior;
}

export interface CityRegistry {
  registerCity: (registration: Registration) => City;
  updateBehavior: (id: number, behavior: Behavior) => void;
  listSearchableCities: () => City[];
  findByName: (name: string) => RegistryEntry | undefined;
  getByCoordinates: (latitude: number, longitude: number) => RegistryEntry;
}

function getDistanceDegrees(city: City, latitude: number, longitude: number): number {
  return Math.hypot(city.latitude - latitude, city.longitude - longitude);
}

function getNauticalTimezone(longitude: number): string {
  // The signs in Etc/GMT names are inverted.
  const hours = -Math.round(longitude / 15);
  return `Etc/GMT${hours < 0 ? '' : '+'}${hours}`;
}

function getCityAt(latitude: number, longitude: number): City {
  const getDistance = (city: City): number => getDistanceDegrees(city, latitude, longitude);
  const nearest = CITIES.reduce((best, city) =>
    getDistance(city) < getDistance(best) ? city : best,
  );
  if (getDistance(nearest) <= CITY_RADIUS_DEGREES) return nearest;
  const isNear = getDistance(nearest) <= TIMEZONE_RADIUS_DEGREES;
  const timezone = isNear ? nearest.timezone : getNauticalTimezone(longitude);
  return {
    ...nearest,
    latitude,
    longitude,
    timezone,
    weather: generateWeather(latitude, longitude),
  };
}

/** Holds the cities that tests register. Each has its own cell, so no two share a cache entry. */
export function createCityRegistry(): CityRegistry {
  const entries: (RegistryEntry & { isSearchable: boolean })[] = [];

  function findInCell(latitude: number, longitude: number): RegistryEntry | undefined {
    return entries.find(
      ({ city }) => getDistanceDegrees(city, latitude, longitude) < CELL_DEGREES / 2,
    );
  }

  function findFreeCell(template: City): Pick<City, 'latitude' | 'longitude'> {
    const shift = (degrees: number, cellCount: number): number =>
      Number((degrees + CITY_RADIUS_DEGREES + cellCount * CELL_DEGREES).toFixed(2));
    for (let index = 0; ; index += 1) {
      const latitude = shift(template.latitude, Math.floor(index / CELLS_PER_ROW));
      const longitude = shift(template.longitude, index % CELLS_PER_ROW);
      if (findInCell(latitude, longitude) === undefined) return { latitude, longitude };
    }
  }

  return {
    registerCity({ template: templateName, name, weather, ...behavior }) {
      const template = getBuiltInCity(templateName);
      const city: City = {
        ...template,
        ...findFreeCell(template),
        ...(name !== undefined && { name, names: {} }),
        id: FIRST_REGISTERED_ID + entries.length,
        weather: weather ?? template.weather,
      };
      entries.push({ city, behavior, isSearchable: name !== undefined });
      return city;
    },
    updateBehavior(id, behavior) {
      const entry = entries[id - FIRST_REGISTERED_ID];
      if (entry === undefined) throw new InvalidRequestError(`No registered city has id ${id}`);
      Object.assign(entry.behavior, behavior);
    },
    listSearchableCities: () => [
      ...CITIES,
      ...entries.filter((entry) => entry.isSearchable).map((entry) => entry.city),
    ],
    findByName: (name) =>
      entries.findLast(
        ({ city, isSearchable }) => isSearchable && city.name.toLowerCase() === name.toLowerCase(),
      ),
    getByCoordinates: (latitude, longitude) =>
      findInCell(latitude, longitude) ?? { city: getCityAt(latitude, longitude), behavior: {} },
  };
}
