import type { en } from '@/i18n/locales/en';
import type { Formatter } from '@/lib/formatter';
import { convertDayNumberToDate, getInstantOnDay, getLocalDayNumber } from '@/lib/local-time';
import { getMaximum } from '@/lib/numbers';
import type { Forecast } from '@/services/forecast/forecast';
import { getDailyRow, getHourlyRows } from '@/services/forecast/forecast-rows';
import { getWeatherCategory, isFreezingRain } from '@/services/forecast/weather-code';

import { DAY_START_MINUTES } from './advice-window';
import { getAirQuality } from './air-quality';
import { STRONG_WIND_KMH } from './cautions';
import { getPrevailingType, isWetRow } from './rain-level';

const HOT_FEELS_LIKE_CELSIUS = 29;
const HIGH_UV_INDEX = 6;
const UNHEALTHY_AIR_INDEX = 151;

type TipId = keyof typeof en.tips;

/** No tip is in two categories and each has several, so consecutive days never share a tip. */
const TIP_IDS = {
  storm: ['goIndoors', 'avoidTrees', 'chargePhone', 'closeWindows'],
  ice: ['shortSteps', 'bridgesFreeze', 'gritEarly'],
  snow: ['leaveEarly', 'shovelFresh', 'clearCarRoof', 'spareSocks'],
  air: ['exerciseIndoors', 'wearMask', 'sideStreets'],
  rain: ['dryShoes', 'lineBag', 'brakeEarly', 'beSeen', 'skipDenim', 'airUmbrella'],
  heat: ['drinkEarly', 'closeBlinds', 'parkedCar', 'hotPavement', 'checkNeighbours'],
  wind: ['secureBalcony', 'avoidBranches', 'crosswinds', 'holdCarDoor'],
  fog: ['dippedLights', 'wearReflectors', 'checkDepartures'],
  cold: ['thinLayers', 'warmPhone', 'shadedFrost', 'airBriefly'],
  sun: ['reapplySunscreen', 'shadowRule', 'uvThroughCloud', 'hatAndGlasses'],
  mild: ['morningLight', 'walkErrand', 'crossVentilate', 'proofShoes', 'checkDrains', 'restEyes'],
} as const satisfies Record<string, readonly [TipId, TipId, ...TipId[]]>;

export type TipCategory = keyof typeof TIP_IDS;

export interface Tip {
  id: TipId;
  category: TipCategory;
}

/** Judges the whole day from 06:00, so that the time of day does not change the result. */
function getTipCategory(forecast: Forecast, now: number, dayNumber: number): TipCategory | null {
  const { utcOffsets, current } = forecast;
  const startsAt = getInstantOnDay(dayNumber, DAY_START_MINUTES, utcOffsets);
  const endsAt = getInstantOnDay(dayNumber + 1, 0, utcOffsets);
  const rows = getHourlyRows(forecast, startsAt, endsAt);
  if (rows.length === 0) return null;

  const hours = current.time >= startsAt && current.time < endsAt ? [current, ...rows] : rows;
  const codes = hours.map((hour) => hour.weatherCode).filter((code) => code !== null);
  const categories = codes.map(getWeatherCategory);
  const wetRows = rows.filter(isWetRow);
  const maxFeelsLike = getMaximum(rows.map((row) => row.apparentTemperature ?? row.temperature));
  const day = getDailyRow(forecast, convertDayNumberToDate(dayNumber));

  if (categories.includes('thunder')) return 'storm';
  if (codes.some(isFreezingRain)) return 'ice';
  if (wetRows.length > 0) return getPrevailingType(wetRows);
  if ((getAirQuality(forecast, now)?.index ?? 0) >= UNHEALTHY_AIR_INDEX) return 'air';
  if ((maxFeelsLike ?? -Infinity) >= HOT_FEELS_LIKE_CELSIUS) return 'heat';
  if ((day?.maxWindSpeedKmh ?? 0) >= STRONG_WIND_KMH) return 'wind';
  if (categories.includes('fog')) return 'fog';
  if ((day?.minTemperature ?? Infinity) <= 0) return 'cold';
  if ((day?.maxUvIndex ?? 0) >= HIGH_UV_INDEX) return 'sun';
  // Unknown weather is not mild weather.
  return codes.length === 0 ? null : 'mild';
}

/** Returns the tip for the local day of `now`, or null if its weather is unknown. */
export function getTip(forecast: Forecast, now: number): Tip | null {
  const dayNumber = getLocalDayNumber(now, forecast.utcOffsets);
  const category = getTipCategory(forecast, now, dayNumber);
  if (category === null) return null;
  const ids = TIP_IDS[category];
  return { id: ids[dayNumber % ids.length] ?? ids[0], category };
}

export function describeTip({ id }: Tip, { t }: Formatter): string {
  return t(`tips.${id}`);
}
