import { parseColor } from '../color';
import { LIGHTNING_TRACK } from '../lightning';
import { TOP_CAPTION_BAND } from '../scene';
import { type GradientSource, type Layer, SCENE_RECT } from '../scene-format';
import { interpolate, quantize } from '../scene-math';
import { DRIZZLE_STRENGTH } from '../scene-weather';
import { createRainTracks, createSnowTracks, getScrollRect, getSlant } from '../weather-motion';
import { buildBandLayer } from './drifting-band';
import { getDaylight } from './lighting-blend';
import type { RealisticContext } from './scenery';
import { getSpriteSource } from './sprite-source';
import { getFogDensity } from './terrain-layers';

export const SHADE_SLOT = 'shade';
export const SHADE_COLOR = parseColor('#0a1728');
export const FLASH_SLOT = 'flash';
export const FLASH_COLOR = parseColor('#cdd3ff');
export const FLASH_OPACITY = 0.05;

const LIGHTNING_SIZE = 780;

/** Far to near. The tile sizes differ, so that the three never line up into a pattern. */
const DEPTHS = [
  { tile: [720, 900], speed: 0.55 },
  { tile: [800, 1000], speed: 0.8 },
  { tile: [960, 1200], speed: 1.3 },
] as const;

function createFillSource(slot: string): GradientSource {
  return { type: 'gradient', stops: [0, 1].map((offset) => ({ offset, slot, opacity: 1 })) };
}

const SHADE_SOURCE = createFillSource(SHADE_SLOT);
const FLASH_SOURCE = createFillSource(FLASH_SLOT);

/** How much rain clouds darken the sky and the terrain alike. At night both are dark already. */
export function getShadeOpacity({ sun, weather }: RealisticContext): number {
  const daytimeOpacity = weather.hasThunder ? 0.42 : 0.28 * weather.rain;
  return quantize(daytimeOpacity * interpolate(0.3, 1, getDaylight(sun, weather)), 50);
}

export function buildShadeLayers(context: RealisticContext): Layer[] {
  const opacity = getShadeOpacity(context);
  return opacity === 0
    ? []
    : [{ id: 'shade', source: SHADE_SOURCE, rect: SCENE_RECT, opacity, tracks: [] }];
}

/** Wisps that drift across the peaks and, in fog, the valley. They keep the baked fog from looking still. */
export function buildMistLayers({ sun, weather, scenery }: RealisticContext): Layer[] {
  if (getFogDensity(weather) === 0) return [];
  const opacity = quantize(interpolate(0.08, 0.5, getDaylight(sun, weather)), 20);
  const band = { spriteName: 'mist', opacity };
  const bands = [
    {
      ...band,
      id: 'mist-far',
      y: scenery.skylineY,
      tile: [1500, 440],
      speed: 0.4,
      phase: 0.2,
    },
    {
      ...band,
      id: 'mist-near',
      y: scenery.horizonY - 240,
      tile: [2100, 560],
      speed: 0.9,
      phase: 0.7,
    },
  ] as const;
  return bands
    .slice(0, weather.fog > 0 ? 2 : 1)
    .map((mist) => buildBandLayer(mist, weather.windSpeedKmh));
}

/** A bolt that ends in the distant terrain, below a top caption or beside the header's text. */
export function buildBoltLayers({ weather, scenery, composition }: RealisticContext): Layer[] {
  if (!weather.hasThunder) return [];
  let [centerX, y] = [1010, Math.max(scenery.horizonY - 1000, TOP_CAPTION_BAND.bottom - 80)];
  if (composition.type === 'header')
    [centerX, y] = [composition.isRtl ? 190 : 1250, scenery.skylineY - 520];
  return [
    {
      id: 'bolt',
      source: getSpriteSource('lightning'),
      rect: [centerX - LIGHTNING_SIZE / 2, y, LIGHTNING_SIZE, LIGHTNING_SIZE],
      opacity: 1,
      tracks: [LIGHTNING_TRACK],
    },
  ];
}

export function buildFlashLayers({ weather }: RealisticContext): Layer[] {
  if (!weather.hasThunder) return [];
  return [
    {
      id: 'flash',
      source: FLASH_SOURCE,
      rect: SCENE_RECT,
      opacity: FLASH_OPACITY,
      tracks: [LIGHTNING_TRACK],
    },
  ];
}

function buildRainLayers({ sun, weather, crop }: RealisticContext): Layer[] {
  const slant = getSlant(weather.windSpeedKmh);
  const isDrizzle = weather.rain <= DRIZZLE_STRENGTH;
  const opacity = (0.5 + 0.5 * weather.rain) * interpolate(0.55, 1, getDaylight(sun, weather));
  return DEPTHS.slice(0, isDrizzle ? 2 : 3).map(({ tile, speed }, index) => {
    const fallSpeed = speed * (isDrizzle ? 900 : 1500 + 1000 * weather.rain);
    return {
      id: `rain-${index}`,
      source: getSpriteSource(`rain-${index}-slant-${Math.round(100 * slant)}`),
      rect: getScrollRect(crop, tile),
      tile,
      opacity: quantize(opacity, 10),
      tracks: createRainTracks(tile, fallSpeed, slant),
    };
  });
}

function buildSnowLayers({ sun, weather, crop, composition }: RealisticContext): Layer[] {
  const { snow, windSpeedKmh } = weather;
  // Fainter in the header, where flakes pass behind small white text.
  const visibility =
    composition.type === 'header' ? 0.6 : interpolate(0.6, 1, getDaylight(sun, weather));
  return DEPTHS.map(({ tile, speed }, index) => {
    const fallSpeed = speed * (80 + 90 * snow);
    const sway = { distance: 60 * speed, durationMs: 6100 + 1700 * index };
    return {
      id: `snow-${index}`,
      source: getSpriteSource(`snow-${index}`),
      rect: getScrollRect(crop, tile),
      tile,
      opacity: quantize(visibility * (0.6 + 0.4 * snow), 10),
      tracks: createSnowTracks(tile, fallSpeed, windSpeedKmh, sway),
    };
  });
}

export function buildPrecipitationLayers(context: RealisticContext): Layer[] {
  if (context.weather.snow > 0) return buildSnowLayers(context);
  return context.weather.rain > 0 ? buildRainLayers(context) : [];
}
