import type { Forecast } from '@/services/forecast/forecast';

import { type AirQuality, getAirQuality } from './air-quality';
import { type Caution, getCautions } from './cautions';
import { type DayTiles, getDayTiles } from './day-tiles';
import { getNowcast, type Nowcast } from './nowcast';
import { getOutfitAdvice, type OutfitAdvice } from './outfit';
import { getRainChanceBars, type RainChanceBar } from './rain-chance-bars';
import { getSkySpoiler, type SkySpoiler } from './sky-spoiler';
import { getTip, type Tip } from './tip';
import { getUmbrellaAdvice, type UmbrellaAdvice } from './umbrella';

/** Everything that Today shows, as data. Each part's module has the `describe` function that turns it into text. */
export interface Advice {
  umbrella: UmbrellaAdvice;
  cautions: Caution[];
  rainChanceBars: RainChanceBar[];
  outfit: OutfitAdvice | null;
  spoiler: SkySpoiler | null;
  tiles: DayTiles;
  nowcast: Nowcast;
  airQuality: AirQuality | null;
  tip: Tip | null;
}

export function getAdvice(forecast: Forecast, now: number): Advice {
  const umbrella = getUmbrellaAdvice(forecast, now);
  return {
    umbrella,
    cautions: getCautions(umbrella),
    rainChanceBars: getRainChanceBars(umbrella),
    outfit: getOutfitAdvice(forecast, now),
    spoiler: getSkySpoiler(forecast, umbrella),
    tiles: getDayTiles(forecast, now),
    nowcast: getNowcast(umbrella),
    airQuality: getAirQuality(forecast, now),
    tip: getTip(forecast, now),
  };
}
