import type { Outfit } from '@/constants/outfits';
import type { Formatter } from '@/lib/formatter';
import { MINUTES_PER_HOUR } from '@/lib/local-time';
import { getMean, roundOffFloatError } from '@/lib/numbers';
import type { Forecast } from '@/services/forecast/forecast';
import { getConditionsAt, getDailyRow, getHourlyRowAt } from '@/services/forecast/forecast-rows';

import { getAdviceWindow, getWindowDate, getWindowInstant } from './advice-window';

const LAYER_UP_RANGE_CELSIUS = 10;
const TOMORROW_FEELS_LIKE_MINUTES = 8 * MINUTES_PER_HOUR;

export interface OutfitAdvice {
  outfit: Outfit;
  /** True when the day's high is 10 °C or more above its low. */
  shouldLayerUp: boolean;
  minTemperature: number | null;
  maxTemperature: number | null;
  /** True from 21:00, when the outfit is tomorrow's. */
  isTomorrow: boolean;
}

function selectOutfit(meanCelsius: number): Outfit {
  const degrees = Math.round(roundOffFloatError(meanCelsius));
  if (degrees < 0) return 'heavyCoat';
  if (degrees <= 9) return 'coat';
  if (degrees <= 15) return 'jacket';
  if (degrees <= 19) return 'layers';
  return degrees <= 27 ? 'tshirt' : 'lightHot';
}

function isWarmOutfit(outfit: Outfit): boolean {
  return outfit === 'tshirt' || outfit === 'lightHot';
}

/** Returns null if the forecast has no temperature for the day. */
export function getOutfitAdvice(forecast: Forecast, now: number): OutfitAdvice | null {
  const window = getAdviceWindow(now, forecast.utcOffsets);
  const conditions = window.isTomorrow
    ? getHourlyRowAt(forecast, getWindowInstant(window, TOMORROW_FEELS_LIKE_MINUTES))
    : getConditionsAt(forecast, now);
  const feelsLike = conditions?.apparentTemperature ?? conditions?.temperature ?? null;
  const day = getDailyRow(forecast, getWindowDate(window));
  const minTemperature = day?.minTemperature ?? null;
  const maxTemperature = day?.maxTemperature ?? null;

  const mean = getMean([feelsLike, minTemperature, maxTemperature]);
  if (mean === null) return null;
  const shouldLayerUp =
    minTemperature !== null &&
    maxTemperature !== null &&
    roundOffFloatError(maxTemperature - minTemperature) >= LAYER_UP_RANGE_CELSIUS;

  return {
    outfit: selectOutfit(mean),
    shouldLayerUp,
    minTemperature,
    maxTemperature,
    isTomorrow: window.isTomorrow,
  };
}

function getLayerUpWording(advice: OutfitAdvice): 'layerUp' | 'layerUpWarm' | 'range' {
  if (!isWarmOutfit(advice.outfit)) return 'layerUp';
  // When even the low is T-shirt weather, an extra layer would be poor advice.
  const isWarmAllDay =
    advice.minTemperature !== null && isWarmOutfit(selectOutfit(advice.minTemperature));
  return isWarmAllDay ? 'range' : 'layerUpWarm';
}

/** "Wear a coat", with the layer-up note, and marked when it is tomorrow's. */
export function describeOutfit(advice: OutfitAdvice, formatter: Formatter): string {
  const { t, formatTemperature } = formatter;
  const cue = t(`advice.outfit.${advice.isTomorrow ? 'tomorrow' : 'today'}.${advice.outfit}`);
  if (!advice.shouldLayerUp) return cue;
  return t(`advice.outfit.${getLayerUpWording(advice)}`, {
    cue,
    min: formatTemperature(advice.minTemperature),
    max: formatTemperature(advice.maxTemperature),
  });
}
