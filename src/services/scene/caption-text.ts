import type { en } from '@/i18n/locales/en';
import { createCache } from '@/lib/cache';
import type { Formatter } from '@/lib/formatter';
import { getLocalMinutes, MINUTES_PER_HOUR } from '@/lib/local-time';
import { describeOutfit } from '@/services/advice/outfit';
import { isUmbrellaLevel } from '@/services/advice/rain-level';
import { describeSpoiler, getSkySpoiler, type SkySpoiler } from '@/services/advice/sky-spoiler';
import { describeHeadline } from '@/services/advice/umbrella-headline';
import type { CurrentConditions, Forecast } from '@/services/forecast/forecast';
import { getConditionsAt } from '@/services/forecast/forecast-rows';
import {
  getPrecipitationIntensity,
  getWeatherCategory,
  isFreezingRain,
} from '@/services/forecast/weather-code';

import type { SceneAdvice } from './scene-conditions';

export interface CaptionText {
  temperature: string;
  line: string;
}

type DayPeriod = keyof typeof en.caption.sky;
type SkyKind = keyof typeof en.caption.sky.morning;
type SevereKind = keyof typeof en.caption.severe;

/** What a line of the caption holds in an alphabetic script, besides punctuation. */
const LINE_CHARACTER_COUNT = 36;
const PARTLY_CLOUDY_CODE = 2;
const SEVERE_WIND_KMH = 50;
const SEVERE_HEAT_CELSIUS = 33;
const SEVERE_COLD_CELSIUS = -15;

const getCachedText = createCache<string>(300);

function getDayPeriod(forecast: Forecast, now: number): DayPeriod {
  const hour = getLocalMinutes(now, forecast.utcOffsets) / MINUTES_PER_HOUR;
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

function getSevereKind({
  weatherCode,
  windSpeedKmh,
  temperature,
}: CurrentConditions): SevereKind | null {
  const category = weatherCode === null ? null : getWeatherCategory(weatherCode);
  if (category === 'thunder') return 'thunder';
  if (isFreezingRain(weatherCode)) return 'freezingRain';
  if (getPrecipitationIntensity(weatherCode) === 'heavy') {
    return category === 'snow' ? 'heavySnow' : 'heavyRain';
  }
  if (windSpeedKmh !== null && windSpeedKmh >= SEVERE_WIND_KMH) return 'wind';
  if (temperature === null) return null;
  if (temperature >= SEVERE_HEAT_CELSIUS) return 'heat';
  return temperature <= SEVERE_COLD_CELSIUS ? 'cold' : null;
}

function getSkyKind(weatherCode: number, isDay: boolean): SkyKind {
  const category = getWeatherCategory(weatherCode);
  if (category === 'clear') return isDay ? 'sunny' : 'clear';
  if (category === 'cloud') return weatherCode === PARTLY_CLOUDY_CODE ? 'partlyCloudy' : 'overcast';
  return category === 'thunder' ? 'rain' : category;
}

function describeSky(
  conditions: CurrentConditions,
  period: DayPeriod,
  { t, language }: Formatter,
): string | null {
  const severeKind = getSevereKind(conditions);
  if (severeKind) return t(`caption.severe.${severeKind}`);
  if (conditions.weatherCode === null) return null;
  const key =
    `caption.sky.${period}.${getSkyKind(conditions.weatherCode, conditions.isDay)}` as const;
  return getCachedText(`${language} ${key}`, () => t(key));
}

/** A few drops, or a dry sky that clears, matter less than rain later in the day. */
function isMinorChange({ kind, wording }: SkySpoiler, isFalling: boolean): boolean {
  return wording === 'rainTrace' || wording === 'snowTrace' || (kind === 'clearing' && !isFalling);
}

/** The most useful detail: a change of weather, the umbrella, or else what to wear. */
function describeDetail(
  forecast: Forecast,
  { umbrella, outfit }: SceneAdvice,
  period: DayPeriod,
  formatter: Formatter,
): string {
  const isFalling = umbrella.fallingCode !== null;
  const needsUmbrella = isUmbrellaLevel(umbrella.verdict);
  const spoiler = getSkySpoiler(forecast, umbrella);
  if (spoiler && !(needsUmbrella && isMinorChange(spoiler, isFalling))) {
    return describeSpoiler(spoiler, formatter);
  }
  const isDryMorning = period === 'morning' && umbrella.verdict === 'none' && !isFalling;
  if (needsUmbrella || isDryMorning || !outfit) return describeHeadline(umbrella, formatter);
  return describeOutfit({ ...outfit, shouldLayerUp: false }, formatter);
}

/** Breaks between the sentences when they need two lines and each fits on one. */
function joinSentences(sky: string, detail: string, { t, language }: Formatter): string {
  const needsTwoLines = sky.length + detail.length > LINE_CHARACTER_COUNT;
  const fitsEach = Math.max(sky.length, detail.length) <= LINE_CHARACTER_COUNT;
  const key = needsTwoLines && fitsEach ? 'caption.twoLines' : 'caption.line';
  return getCachedText(`${language} ${sky} ${detail}`, () => t(key, { sky, detail }));
}

/** Returns null outside the forecast. */
export function getCaptionText(
  forecast: Forecast,
  now: number,
  advice: SceneAdvice,
  formatter: Formatter,
): CaptionText | null {
  const conditions = getConditionsAt(forecast, now);
  if (!conditions) return null;

  const period = getDayPeriod(forecast, now);
  const sky = describeSky(conditions, period, formatter);
  const detail = describeDetail(forecast, advice, period, formatter);
  return {
    temperature: formatter.formatTemperature(conditions.temperature),
    line: sky === null ? detail : joinSentences(sky, detail, formatter),
  };
}
