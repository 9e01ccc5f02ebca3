import { getFraction, interpolate, quantize } from '../scene-math';
import type { SceneWeather } from '../scene-weather';
import { DAY_LEVEL, NIGHT_LEVEL, type SunState } from '../sky-position';
import { TERRAIN_LIGHTINGS, type TerrainLighting } from './scenery';

/** The share of each lighting in the picture. The shares add up to 1. */
export type LightingWeights = Record<TerrainLighting, number>;

export type BlendStep = { lighting: TerrainLighting; opacity: number };

/** A lighting with a smaller share is not worth its bitmap. */
const MIN_WEIGHT = 0.04;
/** The snow images have no golden or overcast form, so this much of the bare ground's light is kept. */
const GOLDEN_ON_SNOW = 0.45;
const OVERCAST_ON_SNOW = 0.3;

/** From 0 at night to 1. Direct light leaves the peaks soon after sunset; light under cloud fades earlier. */
export function getDaylight({ level }: SunState, { overcast }: SceneWeather): number {
  return getFraction(
    level,
    interpolate(-0.6, NIGHT_LEVEL, overcast),
    interpolate(0.1, 1, overcast),
  );
}

export function getLightingWeights(sun: SunState, weather: SceneWeather): LightingWeights {
  const daylight = getDaylight(sun, weather);
  const highSun = getFraction(sun.level, 1, DAY_LEVEL);
  const clearLight = daylight * (1 - weather.overcast);
  const snow = Math.sqrt(weather.snowCover);

  const day = clearLight * highSun * (1 - snow);
  const golden = clearLight * (1 - highSun) * interpolate(1, GOLDEN_ON_SNOW, snow);
  const overcast = daylight * weather.overcast * interpolate(1, OVERCAST_ON_SNOW, snow);
  return {
    day,
    golden,
    overcast,
    'snow-day': daylight - day - golden - overcast,
    night: (1 - daylight) * (1 - snow),
    'snow-night': (1 - daylight) * snow,
  };
}

/**
 * The opacities that mix the images by `weights` when they are drawn in order. The first is opaque,
 * so the sky never shows through the terrain.
 */
export function listBlendSteps(weights: LightingWeights): BlendStep[] {
  let totalWeight = 0;
  return TERRAIN_LIGHTINGS.filter((lighting) => weights[lighting] >= MIN_WEIGHT).map((lighting) => {
    totalWeight += weights[lighting];
    return { lighting, opacity: quantize(weights[lighting] / totalWeight, 50) };
  });
}
