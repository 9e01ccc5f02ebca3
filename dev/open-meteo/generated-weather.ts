import { createHash } from 'node:crypto';

import { buildShower, buildSpell, type DayWeather, type Weather } from './weather';

/** Returns a number in [0, 1) that depends only on `seed`. */
function getSeededFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}

function generateSky(
  seed: string,
  maxTemperature: number,
): Pick<DayWeather, 'weatherCode' | 'precipitationProbability' | 'spells'> {
  const wetness = getSeededFraction(`${seed} wetness`);
  const startHour = 6 + Math.floor(getSeededFraction(`${seed} start`) * 10);
  if (wetness < 0.3) {
    return { weatherCode: 0, precipitationProbability: 0, spells: [buildSpell(13, 18, 1)] };
  }
  if (wetness < 0.6) {
    const spells = [buildSpell(startHour, startHour + 6, wetness < 0.45 ? 2 : 3)];
    return { weatherCode: 1, precipitationProbability: Math.round(wetness * 25), spells };
  }
  const [lightCode, heavyCode] = maxTemperature < 2 ? [71, 73] : [80, 63];
  const code = wetness < 0.85 ? lightCode : heavyCode;
  const spells = buildShower(startHour, startHour + 4, code, Math.round(wetness * 140 - 48));
  return { weatherCode: 2, precipitationProbability: 4, spells };
}

/** Generates another day in the climate of `day`. */
export function generateDay(day: DayWeather, seed: string): DayWeather {
  const temperatureChange = getSeededFraction(`${seed} temperature`) * 6 - 3;
  const maxTemperature = day.maxTemperature + temperatureChange;
  return {
    ...day,
    ...generateSky(seed, maxTemperature),
    minTemperature: day.minTemperature + temperatureChange / 2,
    maxTemperature,
    maxWindSpeedKmh: day.maxWindSpeedKmh * (0.6 + getSeededFraction(`${seed} wind`) * 0.5),
    maxUvIndex: day.maxUvIndex * (0.7 + getSeededFraction(`${seed} uv`) * 0.3),
  };
}

/** Generates weather for coordinates that belong to no city: colder towards the poles. */
export function generateWeather(latitude: number, longitude: number): Weather {
  const seed = `${latitude.toFixed(0)} ${longitude.toFixed(0)}`;
  const maxTemperature = Math.round(31 - latitude ** 2 / 160);
  return {
    ...generateSky(seed, maxTemperature),
    minTemperature: maxTemperature - 7,
    maxTemperature,
    maxUvIndex: Math.max(0, 9 - Math.abs(latitude) / 8),
  };
}
