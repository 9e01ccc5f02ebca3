import { getFraction, interpolate, quantize } from '../scene-math';
import type { SceneWeather } from '../scene-weather';
import { DAY_LEVEL, NIGHT_LEVEL, type SunState } from '../sky-position';
import { TERRAIN_LIGHTINGS, type TerrainLighting } from './scenery';

/** The share of each lighting in the picture. The shares add up to 1. */
type LightingWeights = Partial<Record<TerrainLighting, number>>;

interface BlendStep {
  lighting: TerrainLighting;
  opacity: number;
}

/** A lighting with a smaller share is not worth its bitmap. */
const MIN_WEIGHT = 0.04;
/** The snow images have no golden or overcast form, so the night image dims the sunlit one. */
const LOW_SUN_DIMMING = 0.4;
const OVERCAST_DIMMING = 0.15;

/** From 0 at night to 1. Direct light leaves the peaks soon after sunset; light under cloud fades earlier. */
export function getDaylight({ level }: SunState, { overcast }: SceneWeather): number {
  return getFraction(
    level,
    interpolate(-0.6, NIGHT_LEVEL, overcast),
    interpolate(0.1, 1, overcast),
  );
}

/** From 0 in golden light to 1 in full day. */
export function getSunHeight({ level }: SunState): number {
  return getFraction(level, 1, DAY_LEVEL);
}

/** Snow is never mixed with bare ground, whose plants would show through it. */
export function getLightingWeights(sun: SunState, weather: SceneWeather): LightingWeights {
  const { overcast, snowCover } = weather;
  const daylight = getDaylight(sun, weather);
  const sunHeight = getSunHeight(sun);
  if (snowCover > 0) {
    const brightness =
      daylight * (1 - interpolate(LOW_SUN_DIMMING * (1 - sunHeight), OVERCAST_DIMMING, overcast));
    return { 'snow-day': brightness, 'snow-night': 1 - brightness };
  }
  return {
    day: daylight * (1 - overcast) * sunHeight,
    golden: daylight * (1 - overcast) * (1 - sunHeight),
    overcast: daylight * overcast,
    night: 1 - daylight,
  };
}

/**
 * The opacities that mix the images by `weights` when they are drawn in order. The first is opaque,
 * so the sky never shows through the terrain.
 */
export function listBlendSteps(weights: LightingWeights): BlendStep[] {
  let totalWeight = 0;
  return TERRAIN_LIGHTINGS.flatMap((lighting) => {
    const weight = weights[lighting] ?? 0;
    if (weight < MIN_WEIGHT) return [];
    totalWeight += weight;
    return [{ lighting, opacity: quantize(weight / totalWeight, 50) }];
  });
}
