import { createCache } from '@/lib/cache';

import { createRandom } from '../random';
import type { SceneComposition } from '../scene';
import type { Layer, Size, SvgSource } from '../scene-format';
import { quantize } from '../scene-math';
import { DRIZZLE_STRENGTH } from '../scene-weather';
import { createRainTracks, createSnowTracks, getScrollRect, getSlant } from '../weather-motion';
import type { StoryContext } from './story-context';
import { createSvgSource } from './svg-source';

/** Far to near. The tile sizes differ, so that the three never line up into a pattern. */
const DEPTHS = [
  { tile: [360, 480], size: 0.5, particleCount: 22, opacity: 0.3 },
  { tile: [480, 600], size: 0.75, particleCount: 13, opacity: 0.45 },
  { tile: [720, 800], size: 1.15, particleCount: 9, opacity: 0.65 },
] as const;

type Depth = (typeof DEPTHS)[number];

const TILE_RESOLUTION = 0.5;
const SNOW_SWAY = 36;
const MAX_HEADER_OPACITY = 0.45;

const getCachedSource = createCache<SvgSource>(50);

function getTileSource(key: string, tile: Size, drawTile: () => string): SvgSource {
  return getCachedSource(key, () => createSvgSource(tile, drawTile(), TILE_RESOLUTION));
}

/** Path data for `count` strokes of (`dx`, `dy`). One that crosses an edge continues opposite. */
function drawStrokes(
  tile: Size,
  count: number,
  [dx, dy]: Size,
  margin: number,
  seed: number,
): string {
  const random = createRandom(seed);
  let path = '';
  for (let index = 0; index < count; index += 1) {
    // One stroke per column, so that no tile has a bare patch that would reveal the repeat.
    const x = Math.round(((index + random()) / count) * tile[0]) + margin;
    const y = Math.round(random() * tile[1]) + margin;
    const scale = 0.6 + 0.4 * random();
    const stroke = dy === 0 ? 'h.1' : `l${Math.round(dx * scale)} ${Math.round(dy * scale)}`;
    const columns = x + dx + margin > tile[0] ? [x, x - tile[0]] : [x];
    const rows = y + dy + margin > tile[1] ? [y, y - tile[1]] : [y];
    for (const column of columns) for (const row of rows) path += `M${column} ${row}${stroke}`;
  }
  return path;
}

function drawPath(path: string, strokeWidth: number, slot: string): string {
  return `<path d='${path}' stroke='var(--${slot})' stroke-width='${strokeWidth.toFixed(1)}' stroke-linecap='round'/>`;
}

/** Fainter in the header, where drops and flakes pass behind small white text. */
function getOpacity(opacity: number, composition: SceneComposition): number {
  return quantize(
    composition.type === 'header' ? Math.min(0.7 * opacity, MAX_HEADER_OPACITY) : opacity,
    100,
  );
}

function buildRainLayer(
  depth: Depth,
  index: number,
  { weather, crop, composition }: StoryContext,
): Layer {
  const { tile, size } = depth;
  const isDrizzle = weather.rain <= DRIZZLE_STRENGTH;
  const slant = getSlant(weather.windSpeedKmh);
  const length = size * (isDrizzle ? 36 : 50 + 80 * weather.rain);
  const count = Math.round(depth.particleCount * (isDrizzle ? 1.6 : 0.2 + 1.3 * weather.rain));
  const speed = size * (isDrizzle ? 700 : 1100 + 900 * weather.rain);
  return {
    id: `rain-${index}`,
    source: getTileSource(`rain ${index} ${weather.rain} ${slant}`, tile, () =>
      drawPath(
        drawStrokes(tile, count, [slant * length, length], 3, index),
        1.4 + 2.4 * size,
        'rain',
      ),
    ),
    rect: getScrollRect(crop, tile),
    tile,
    opacity: getOpacity(depth.opacity, composition),
    tracks: createRainTracks(tile, speed, slant),
  };
}

function buildSnowLayer(
  depth: Depth,
  index: number,
  { weather, crop, composition }: StoryContext,
): Layer {
  const { tile, size } = depth;
  const count = Math.round(depth.particleCount * 0.85 * weather.snow);
  const speed = size * (90 + 90 * weather.snow);
  const drawFlakes = (diameter: number, seed: number): string =>
    drawPath(
      drawStrokes(tile, count, [0, 0], Math.ceil(diameter / 2), seed),
      diameter,
      'snowflake',
    );
  const sway = { distance: 2 * SNOW_SWAY * size, durationMs: 5200 + 1300 * index };
  return {
    id: `snow-${index}`,
    source: getTileSource(
      `snow ${index} ${weather.snow}`,
      tile,
      () => drawFlakes(17 * size, index + 20) + drawFlakes(11 * size, index + 30),
    ),
    rect: getScrollRect(crop, tile),
    tile,
    opacity: getOpacity(depth.opacity + 0.35, composition),
    tracks: createSnowTracks(tile, speed, weather.windSpeedKmh, sway),
  };
}

export function buildPrecipitationLayers(context: StoryContext): Layer[] {
  if (context.weather.snow > 0)
    return DEPTHS.map((depth, index) => buildSnowLayer(depth, index, context));
  if (context.weather.rain > 0)
    return DEPTHS.map((depth, index) => buildRainLayer(depth, index, context));
  return [];
}
