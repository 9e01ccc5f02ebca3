import type { Outfit } from '@/constants/outfits';
import { getLocalDate, getUtcOffsetMs } from '@/lib/local-time';
import { getOutfitAdvice, type OutfitAdvice } from '@/services/advice/outfit';
import { isUmbrellaLevel } from '@/services/advice/rain-level';
import { getUmbrellaAdvice, type UmbrellaAdvice } from '@/services/advice/umbrella';
import type { Forecast } from '@/services/forecast/forecast';
import { getDailyRow } from '@/services/forecast/forecast-rows';
import { getUtcOffsets } from '@/services/forecast/utc-offsets';
import type { Coordinates } from '@/services/places/place';

import { getSceneWeather, type SceneWeather } from './scene-weather';
import {
  getMoonState,
  getSunStateFromAltitude,
  getSunStateFromClock,
  getSunStateFromTimes,
  type MoonState,
  type SunState,
} from './sky-position';

interface CharacterState {
  outfit: Outfit;
  umbrella: 'open' | 'closed' | 'absent';
}

/** Everything that a picture depends on, in any style. Values are quantised. */
export interface SceneConditions {
  sun: SunState;
  moon: MoonState;
  weather: SceneWeather;
  character: CharacterState;
}

export interface SceneMoment {
  /** Null before the user has a place. */
  place: Coordinates | null;
  forecast: Forecast | null;
  now: number;
}

export interface SceneAdvice {
  umbrella: UmbrellaAdvice;
  outfit: OutfitAdvice | null;
}

const DEFAULT_OUTFIT: Outfit = 'layers';

export function getSceneAdvice({ forecast, now }: SceneMoment): SceneAdvice | null {
  if (!forecast) return null;
  return { umbrella: getUmbrellaAdvice(forecast, now), outfit: getOutfitAdvice(forecast, now) };
}

function getUmbrellaState(
  advice: UmbrellaAdvice | undefined,
  weather: SceneWeather,
): CharacterState['umbrella'] {
  if (weather.rain > 0) return 'open';
  // For snow the advice is to dress for it, and names no umbrella.
  if (advice?.precipitationType !== 'rain') return 'absent';
  return isUmbrellaLevel(advice.verdict) ? 'closed' : 'absent';
}

export function getSunState({ place, forecast, now }: SceneMoment): SunState {
  const day = forecast && getDailyRow(forecast, getLocalDate(now, forecast.utcOffsets));
  if (day && day.sunrise !== null && day.sunset !== null) {
    return getSunStateFromTimes({ sunrise: day.sunrise, sunset: day.sunset }, now);
  }
  if (place) return getSunStateFromAltitude(place, now);
  return getSunStateFromClock(getUtcOffsetMs(now, getUtcOffsets(forecast, now)), now);
}

export function getSceneConditions(
  moment: SceneMoment,
  advice: SceneAdvice | null,
): SceneConditions {
  const { place, forecast, now } = moment;
  const weather = getSceneWeather(forecast, now);
  return {
    sun: getSunState(moment),
    moon: getMoonState(place?.latitude ?? 0, now),
    weather,
    character: {
      outfit: advice?.outfit?.outfit ?? DEFAULT_OUTFIT,
      umbrella: getUmbrellaState(advice?.umbrella, weather),
    },
  };
}
