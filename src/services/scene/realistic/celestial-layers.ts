import { type Layer, type Point, type Rect, SCENE_WIDTH } from '../scene-format';
import { getFraction, interpolate, quantize } from '../scene-math';
import { getMoonLitFraction, MOON_PHASE_COUNT } from '../sky-position';
import { createLinearTrack, createOscillatingTrack } from '../tracks';
import { getSunHeight } from './lighting-blend';
import type { RealisticContext } from './scenery';
import { getSpriteSource } from './sprite-source';

const MOON_SIZE = 92;
const MOON_GLOW_SIZE = 760;
const SUN_GLARE_SIZE = 1300;
const SUN_GLOW_SIZE = 1500;
const STAR_FIELD_RECT: Rect = [0, 0, SCENE_WIDTH, 1500];

/** South of the equator the moon is seen upside down, which also swaps its lit side. */
const UPSIDE_DOWN_TRACK = createLinearTrack('rotate', { from: 180, to: 180, durationMs: 60_000 });
const TWINKLE_TRACK = createOscillatingTrack('opacity', { from: 1, to: 0.35, durationMs: 3700 });

function buildSpriteLayer(name: string, [x, y]: Point, size: number, opacity: number): Layer {
  return {
    id: name,
    source: getSpriteSource(name),
    rect: [Math.round(x - size / 2), Math.round(y - size / 2), size, size],
    opacity: quantize(opacity, 10),
    tracks: [],
  };
}

function isVisible({ opacity }: Layer): boolean {
  return opacity > 0;
}

/**
 * The terrain is lit from the right at every hour, so the sun stays at that edge: as glare in the
 * top corner by day, and as a glow behind the skyline when it is low.
 */
export function buildSunLayers({
  sun,
  weather,
  scenery,
  composition,
  crop,
}: RealisticContext): Layer[] {
  const highSun = getSunHeight(sun);
  const isCornerFree = composition.type === 'full' || !composition.isRtl;
  const glareCenter: Point = [composition.type === 'full' ? 1270 : 1450, crop[1] + 10];
  const glowCenter: Point = [1380, scenery.skylineY + (composition.type === 'full' ? 420 : 580)];
  const glare = isCornerFree ? highSun * interpolate(1, 0.7, weather.cloudCover) : 0;
  const glow = (1 - highSun) * getFraction(sun.level, -0.8, 0.3);
  return [
    buildSpriteLayer('sun-glare', glareCenter, SUN_GLARE_SIZE, glare * (1 - weather.overcast)),
    buildSpriteLayer('sun-glow', glowCenter, SUN_GLOW_SIZE, glow * (1 - weather.overcast)),
  ].filter(isVisible);
}

/** On the side that the terrain is lit from, unless the header's text is there. */
function getMoonCenter({ sun, composition, crop }: RealisticContext): Point {
  const progress = quantize(sun.arcProgress, 8);
  const height = quantize(sun.arcHeight, 4);
  if (composition.type === 'header') {
    return [composition.isRtl ? 250 : SCENE_WIDTH - 250, crop[1] + interpolate(620, 500, height)];
  }
  return [interpolate(980, 1110, progress), interpolate(340, 260, height)];
}

function getStarOpacity({ sun, weather }: RealisticContext): number {
  return quantize(getFraction(sun.level, -0.4, -1) * (1 - weather.overcast), 5);
}

export function buildMoonLayers(context: RealisticContext): Layer[] {
  const { sun, moon, weather } = context;
  if (moon.phase === 0) return [];
  const opacity = getFraction(sun.level, -0.2, -0.5) * (1 - weather.overcast);
  const litFraction = getMoonLitFraction(moon);
  const isWaxing = moon.phase < 0.5;
  const center = getMoonCenter(context);
  const discName = `moon-${Math.round(moon.phase * MOON_PHASE_COUNT)}`;
  return [
    // The sky shows through the unlit part of the disc, but stars must not.
    buildSpriteLayer('moon-shadow', center, MOON_SIZE, getStarOpacity(context)),
    {
      ...buildSpriteLayer(discName, center, MOON_SIZE, opacity),
      id: 'moon',
      tracks: isWaxing === moon.isLitOnRight ? [] : [UPSIDE_DOWN_TRACK],
    },
    buildSpriteLayer('moon-glow', center, MOON_GLOW_SIZE, opacity * 0.6 * litFraction ** 2),
  ].filter(isVisible);
}

export function buildStarLayers(context: RealisticContext): Layer[] {
  const opacity = getStarOpacity(context);
  if (opacity === 0) return [];
  const field = { rect: STAR_FIELD_RECT, opacity };
  return [
    { ...field, id: 'stars-steady', source: getSpriteSource('stars-steady'), tracks: [] },
    {
      ...field,
      id: 'stars-twinkling',
      source: getSpriteSource('stars-twinkling'),
      tracks: [TWINKLE_TRACK],
    },
  ];
}
