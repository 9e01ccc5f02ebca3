import { desaturateColor, formatColor, mixColors, parseColor, type Rgb } from '../color';
import type { Palette } from '../scene-format';
import { getFraction, interpolate } from '../scene-math';
import { DAY_LEVEL, NIGHT_LEVEL } from '../sky-position';
import { getDaylight } from './lighting-blend';
import type { RealisticContext, Scenery, SkyStop } from './scenery';

/** `depth` runs from 0 at the top of the canvas to 1 at the horizon. No terrain is rendered at `dawn` or `dusk`. */
// prettier-ignore
const STOPS = [
  { slot: 'sky-top',     depth: 0,    dawn: '#27437a', dusk: '#26386a' },
  { slot: 'sky-high',    depth: 0.25, dawn: '#35568f', dusk: '#34497f' },
  { slot: 'sky-middle',  depth: 0.45, dawn: '#5070a6', dusk: '#4f5d92' },
  { slot: 'sky-low',     depth: 0.6,  dawn: '#7c8bb7', dusk: '#7a729e' },
  { slot: 'sky-lower',   depth: 0.72, dawn: '#b0a0c0', dusk: '#b0859b' },
  { slot: 'sky-haze',    depth: 0.85, dawn: '#dfb0b6', dusk: '#df9c88' },
  { slot: 'sky-horizon', depth: 1,    dawn: '#f0c3a8', dusk: '#eeae7c' },
] as const;

const TWILIGHT_LEVEL = -0.3;
const GOLDEN_LEVEL = 0.5;

export type SkyGradient = readonly { slot: string; y: number; color: Rgb }[];

function sampleStops<Stop extends { y: number }>(
  stops: readonly Stop[],
  y: number,
  getColor: (stop: Stop) => Rgb,
): Rgb {
  const above = stops.findLast((stop) => stop.y <= y) ?? stops[0];
  if (!above) throw new Error('A sky gradient needs at least one stop.');
  const below = stops.find((stop) => stop.y > above.y);
  if (!below) return getColor(above);
  return mixColors(getColor(above), getColor(below), getFraction(y, above.y, below.y));
}

function sampleScenerySky(stops: readonly SkyStop[], y: number): Rgb {
  return sampleStops(stops, y, (stop) => parseColor(stop.color));
}

export function getSkyColorAt(gradient: SkyGradient, y: number): Rgb {
  return sampleStops(gradient, y, (stop) => stop.color);
}

function getClearColor(
  { scenery: { sky }, sun: { level } }: RealisticContext,
  y: number,
  twilight: Rgb,
): Rgb {
  if (level < TWILIGHT_LEVEL) {
    return mixColors(
      sampleScenerySky(sky.night, y),
      twilight,
      getFraction(level, NIGHT_LEVEL, TWILIGHT_LEVEL),
    );
  }
  const golden = sampleScenerySky(sky.golden, y);
  if (level < 1)
    return mixColors(twilight, golden, getFraction(level, TWILIGHT_LEVEL, GOLDEN_LEVEL));
  return mixColors(golden, sampleScenerySky(sky.day, y), getFraction(level, 1, DAY_LEVEL));
}

/** The lightest parts of a deck, which only darkens it. At night the cloud keeps some glow of the horizon. */
function getOvercastColor({ scenery, sun, weather }: RealisticContext, y: number): Rgb {
  const night = desaturateColor(
    sampleScenerySky(scenery.sky.night, interpolate(y, scenery.horizonY, 0.65)),
    0.35,
  );
  return mixColors(night, sampleScenerySky(scenery.sky.overcast, y), getDaylight(sun, weather));
}

/** `STOPS`, each with its row on the canvas. */
export function listSkyStops({ horizonY }: Scenery): ((typeof STOPS)[number] & { y: number })[] {
  return STOPS.map((stop) => ({ ...stop, y: stop.depth * horizonY }));
}

/** Mixes the skies that the terrain was rendered under, so that its haze and reflections match. */
export function getSkyGradient(context: RealisticContext): SkyGradient {
  return listSkyStops(context.scenery).map(({ slot, y, dawn, dusk }) => {
    const clear = getClearColor(context, y, parseColor(context.sun.isMorning ? dawn : dusk));
    return {
      slot,
      y,
      color: mixColors(clear, getOvercastColor(context, y), context.weather.overcast),
    };
  });
}

export function getSkyPalette(gradient: SkyGradient): Palette {
  return Object.fromEntries(gradient.map(({ slot, color }) => [slot, formatColor(color)]));
}
