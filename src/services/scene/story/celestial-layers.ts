import { createRandom } from '../random';
import { type Layer, type Point, type Rect, SCENE_WIDTH, type Size } from '../scene-format';
import { getFraction, interpolate, quantize } from '../scene-math';
import { getMoonLitFraction, type MoonState } from '../sky-position';
import { createOscillatingTrack } from '../tracks';
import { art } from './generated/common';
import type { StoryContext } from './story-context';
import { createArtSource, createSvgSource } from './svg-source';

const SUN_SIZE = 300;
const MOON_SIZE = 136;
const SUN_GLOW_RADIUS = 520;
const MOON_GLOW_RADIUS = 300;
const HEADER_GLOW_RADIUS = 300;
const STAR_FIELD_SIZE: Size = [SCENE_WIDTH, 1200];

function getSquare([x, y]: Point, size: number): Rect {
  return [x - size / 2, y - size / 2, size, size];
}

/** The point on the arc at `height`. The arc avoids a top caption and the header's text. */
function getArcPoint({ scene, composition, crop, sun }: StoryContext, height: number): Point {
  const skylineY = interpolate(scene.sunrise[1], scene.sunset[1], sun.arcProgress);
  if (composition.type === 'header') {
    const x = interpolate(1170, 1250, sun.arcProgress);
    const y = interpolate(skylineY - 120, crop[1] + 320, height);
    return [Math.round(composition.isRtl ? SCENE_WIDTH - x : x), Math.round(y)];
  }
  const topY = composition.captionPosition === 'top' ? 990 : 620;
  const x = interpolate(scene.sunrise[0], scene.sunset[0], sun.arcProgress);
  return [Math.round(x), Math.round(interpolate(skylineY, topY, height))];
}

function getGlowRect({ composition }: StoryContext, center: Point, radius: number): Rect {
  return getSquare(center, 2 * (composition.type === 'header' ? HEADER_GLOW_RADIUS : radius));
}

export function buildSunLayers(context: StoryContext): Layer[] {
  const { sun, weather, scene, composition } = context;
  // Through fog the sun is a pale disc; a deck of cloud hides it.
  const visibility = weather.fog > 0 ? 0.5 : 1 - weather.overcast;
  if (visibility === 0 || sun.level < -0.7) return [];

  const isUp = sun.level >= 0;
  const [x, y] = getArcPoint(
    isUp ? context : { ...context, sun: { ...sun, arcProgress: sun.isMorning ? 0 : 1 } },
    isUp ? sun.arcHeight : 0,
  );
  const center: Point = [x, Math.round(y - Math.min(sun.level, 0) * (scene.horizonY - y))];
  const glow: Layer = {
    id: 'sun-glow',
    source: createArtSource(art.sunGlow, 0.25),
    rect: getGlowRect(context, center, SUN_GLOW_RADIUS),
    opacity: quantize(visibility * getFraction(sun.level, -0.9, 0), 10),
    tracks: [],
  };
  if (!isUp) return composition.type === 'header' ? [] : [glow];
  const disc: Layer = {
    id: 'sun',
    source: createArtSource(art.sun),
    rect: getSquare(center, SUN_SIZE),
    opacity: visibility,
    tracks: [],
  };
  return [glow, disc];
}

/** The lit part of a disc of radius 50 centred on (50, 50): the limb, then the terminator. */
export function getMoonLitPath({ phase, isLitOnRight }: MoonState): string {
  const terminator = 50 * Math.cos(2 * Math.PI * phase);
  const isCrescent = terminator > 0;
  const limbSweep = isLitOnRight ? 1 : 0;
  const terminatorSweep = isCrescent === isLitOnRight ? 0 : 1;
  const terminatorRadius = Math.round(Math.abs(terminator));
  return `M50 0A50 50 0 0 ${limbSweep} 50 100A${terminatorRadius} 50 0 0 ${terminatorSweep} 50 0Z`;
}

const MOON_CRATERS = [
  [34, 30, 11],
  [60, 22, 6],
  [68, 48, 12],
  [28, 60, 7],
  [50, 74, 9],
  [78, 72, 4],
  [46, 50, 4],
]
  .map(([x, y, radius]) => `<circle cx='${x}' cy='${y}' r='${radius}'/>`)
  .join('');

export function buildMoonLayers(context: StoryContext): Layer[] {
  const { sun, moon, weather } = context;
  const opacity = quantize(getFraction(sun.level, -0.2, -0.5) * (1 - weather.overcast), 10);
  if (opacity === 0) return [];

  const center = getArcPoint(context, interpolate(0.8, 1, sun.arcHeight));
  const litFraction = getMoonLitFraction(moon);
  const litPath = getMoonLitPath(moon);
  const markup =
    `<defs><clipPath id='moon-lit'><path d='${litPath}'/></clipPath></defs>` +
    `<circle cx='50' cy='50' r='49.5' fill='var(--moon-dark)'/><path d='${litPath}' fill='#fff6d8'/>` +
    `<g clip-path='url(#moon-lit)' fill='#eadfc0'>${MOON_CRATERS}</g>`;
  return [
    {
      id: 'moon-glow',
      source: createArtSource(art.moonGlow, 0.25),
      rect: getGlowRect(context, center, MOON_GLOW_RADIUS),
      opacity: quantize(opacity * interpolate(0.3, 1, litFraction), 10),
      tracks: [],
    },
    {
      id: 'moon',
      source: createSvgSource([100, 100], markup),
      rect: getSquare(center, MOON_SIZE),
      opacity,
      tracks: [],
    },
  ];
}

/** Stars thin out toward the horizon. Each is a round-capped stroke, which keeps the text short. */
function drawStarField(seed: number): string {
  const random = createRandom(seed);
  const [width, height] = STAR_FIELD_SIZE;
  const pickPoint = (maxY = height): string =>
    `M${Math.round(20 + random() * (width - 40))} ${Math.round(20 + random() ** 1.3 * (maxY - 40))}`;
  const drawDots = (count: number, size: number, color: string): string => {
    const dots = Array.from({ length: count }, () => `${pickPoint()}h.1`).join('');
    return `<path d='${dots}' stroke='${color}' stroke-width='${size}' stroke-linecap='round'/>`;
  };
  const sparkle = 'm0-14q2 12 14 14q-12 2-14 14q-2-12-14-14q12-2 14-14z';
  // The large ones stay above the rows on which text is drawn.
  const sparkles = `<path d='${pickPoint(400)}${sparkle}${pickPoint(400)}${sparkle}' fill='#fff4cf'/>`;
  return (
    drawDots(46, 3, '#a9bdf0') + drawDots(18, 4.5, '#e4ebff') + drawDots(5, 7, '#fff') + sparkles
  );
}

const STAR_FIELDS = [3100, 4700, 6900].map((durationMs, index) => ({
  id: `stars-${index}`,
  source: createSvgSource(STAR_FIELD_SIZE, drawStarField(index + 11), 0.7),
  tracks: [createOscillatingTrack('opacity', { from: 1, to: 0.3, durationMs, phase: index / 8 })],
}));

export function buildStarLayers({ sun, weather }: StoryContext): Layer[] {
  const opacity = quantize(getFraction(sun.level, -0.3, -1) * (1 - weather.overcast), 5);
  if (opacity === 0) return [];
  const rect: Rect = [0, 0, ...STAR_FIELD_SIZE];
  return STAR_FIELDS.map((field) => ({ ...field, rect, opacity }));
}
