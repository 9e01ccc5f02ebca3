import { getMoonIllumination, getPosition, type MoonIllumination } from 'suncalc';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { createCache } from '@/lib/cache';
import { convertDegreesToRadians } from '@/lib/units';
import type { Coordinates } from '@/services/places/place';

import { clamp, floorMod, getFraction, quantize } from './scene-math';

export const NIGHT_LEVEL = -1;
export const DAY_LEVEL = 3;
/** tools/scenery/sky/celestial.py renders a sprite for each phase except the new moon. */
export const MOON_PHASE_COUNT = 24;

export interface SunState {
  /**
   * Twilight bands since sunrise or until sunset: `NIGHT_LEVEL` from 30 minutes on the dark side,
   * 0 on the horizon, 1 in golden light and `DAY_LEVEL` in full day.
   */
  level: number;
  isMorning: boolean;
  /** Progress along the arc, from 0 (rising) to 1 (setting): the sun's by day, the moon's at night. */
  arcProgress: number;
  /** Height on that arc, from 0 (the skyline) to 1. */
  arcHeight: number;
}

export interface MoonState {
  /** 0 is new, 0.25 first quarter, 0.5 full, 0.75 last quarter. */
  phase: number;
  isLitOnRight: boolean;
}

const TWILIGHT_BAND_MS = 30 * MINUTE_MS;
const TWILIGHT_BAND_DEGREES = 6;
const ARC_TOP_DEGREES = 25;
const MOON_SAMPLE_INTERVAL_MS = 12 * HOUR_MS;

function createSunState(state: SunState): SunState {
  const level = clamp(state.level, NIGHT_LEVEL, DAY_LEVEL);
  return {
    level: quantize(level, level < 1 ? 6 : 2),
    isMorning: state.isMorning,
    arcProgress: quantize(state.arcProgress, 48),
    arcHeight: quantize(state.arcHeight, 20),
  };
}

/**
 * Treats the two times as repeating every 24 hours, so a sunset after midnight also lights the first
 * minutes of its own date.
 */
export function getSunStateFromTimes(
  { sunrise, sunset }: { sunrise: number; sunset: number },
  now: number,
): SunState {
  const dayLengthMs = floorMod(sunset - sunrise, DAY_MS);
  const sinceSunriseMs = floorMod(now - sunrise, DAY_MS);
  const isDay = sinceSunriseMs <= dayLengthMs;
  const elapsedMs = isDay ? sinceSunriseMs : sinceSunriseMs - dayLengthMs;
  const lengthMs = isDay ? dayLengthMs : DAY_MS - dayLengthMs;
  const progress = elapsedMs / Math.max(lengthMs, 1);
  const bandCount = Math.min(elapsedMs, lengthMs - elapsedMs) / TWILIGHT_BAND_MS;
  return createSunState({
    level: isDay ? bandCount : -bandCount,
    isMorning: isDay ? progress < 0.5 : progress > 0.5,
    arcProgress: progress,
    arcHeight: Math.sqrt(Math.sin(Math.PI * progress)),
  });
}

export function getSunStateFromAltitude(coordinates: Coordinates, now: number): SunState {
  const position = getPosition(new Date(now), coordinates.latitude, coordinates.longitude);
  const eastward = Math.sin(convertDegreesToRadians(position.azimuth));
  return createSunState({
    level: position.altitude / TWILIGHT_BAND_DEGREES,
    isMorning: eastward > 0,
    arcProgress: position.altitude >= 0 ? (1 - eastward) / 2 : (1 + eastward) / 2,
    arcHeight: Math.sqrt(getFraction(Math.abs(position.altitude), 0, ARC_TOP_DEGREES)),
  });
}

/** For an unknown place: a day from 06:30 to 19:00 on the clock with that offset. */
export function getSunStateFromClock(utcOffsetMs: number, now: number): SunState {
  const midnight = -utcOffsetMs;
  return getSunStateFromTimes(
    { sunrise: midnight + 6.5 * HOUR_MS, sunset: midnight + 19 * HOUR_MS },
    now,
  );
}

const getCachedIllumination = createCache<MoonIllumination>(50);

export function getMoonState(latitude: number, now: number): MoonState {
  const sampledAt = Math.round(now / MOON_SAMPLE_INTERVAL_MS) * MOON_SAMPLE_INTERVAL_MS;
  const illumination = getCachedIllumination(sampledAt, () =>
    getMoonIllumination(new Date(sampledAt)),
  );
  const phase = quantize(illumination.phase, MOON_PHASE_COUNT) % 1;
  const isWaxing = phase < 0.5;
  return { phase, isLitOnRight: latitude >= 0 ? isWaxing : !isWaxing };
}

/** The share of the moon's disc that is lit, from 0 to 1. */
export function getMoonLitFraction({ phase }: MoonState): number {
  return (1 - Math.cos(2 * Math.PI * phase)) / 2;
}
