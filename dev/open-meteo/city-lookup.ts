import { CITIES } from './cities';
import type { City } from './city';
import { generateWeather } from './generated-weather';

/** Coordinates this close to a city get its weather. */
const CITY_RADIUS_DEGREES = 0.15;
/** Coordinates this close to a city get its time zone. */
const TIMEZONE_RADIUS_DEGREES = 5;

/** Returns the first city whose canonical or English name is `name`. */
export function getCityByName(name: string): City {
  const city = CITIES.find((candidate) => candidate.name === name || candidate.names.en === name);
  if (city === undefined) throw new Error(`The stand-in has no city named "${name}"`);
  return city;
}

function getNauticalTimezone(longitude: number): string {
  // The signs in Etc/GMT names are inverted.
  const hours = -Math.round(longitude / 15);
  return `Etc/GMT${hours < 0 ? '' : '+'}${hours}`;
}

/** Returns the city at the coordinates, or else a location with generated weather. */
export function getCityAt(latitude: number, longitude: number): City {
  const getDistance = (city: City): number =>
    Math.hypot(city.latitude - latitude, city.longitude - longitude);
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
