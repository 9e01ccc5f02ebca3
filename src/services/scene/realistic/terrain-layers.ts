import {
  type GradientSource,
  type Layer,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  type Track,
} from '../scene-format';
import { interpolate, quantize } from '../scene-math';
import { DRIZZLE_STRENGTH, type SceneWeather } from '../scene-weather';
import { createOscillatingTrack } from '../tracks';
import { getDaylight, getLightingWeights, getSunHeight, listBlendSteps } from './lighting-blend';
import type { RealisticContext, SceneryRect } from './scenery';

/** The most pixels per canvas unit that each kind of image is exported with. */
const RESOLUTIONS = { terrain: 1, fog: 0.5, shimmer: 0.6 } as const;

const SNOW_TINT_SOURCE: GradientSource = {
  type: 'gradient',
  stops: [
    { offset: 0, slot: 'sky-horizon', opacity: 0 },
    { offset: 0.15, slot: 'sky-horizon', opacity: 1 },
    { offset: 1, slot: 'sky-horizon', opacity: 0.2 },
  ],
};

interface SceneryImage {
  kind: keyof typeof RESOLUTIONS;
  name: string;
  rect: SceneryRect;
}

function buildImageLayer(
  sceneId: string,
  { kind, name, rect: { x, y, width, height } }: SceneryImage,
  opacity: number,
  tracks: readonly Track[] = [],
): Layer {
  const resolution = RESOLUTIONS[kind];
  return {
    id: name,
    source: {
      type: 'image',
      assetId: `${sceneId}/${name}`,
      pixelSize: [Math.ceil(width * resolution), Math.ceil(height * resolution)],
    },
    rect: [x, y, width, height],
    opacity,
    tracks,
  };
}

export function buildTerrainLayers({ sceneId, scenery, sun, weather }: RealisticContext): Layer[] {
  return listBlendSteps(getLightingWeights(sun, weather)).map(({ lighting, opacity }) =>
    buildImageLayer(sceneId, { kind: 'terrain', name: lighting, rect: scenery.terrain }, opacity),
  );
}

/** The snow images are lit by a high sun. The colour of the horizon warms them at sunset and greys them under cloud. */
export function buildSnowTintLayers({ scenery, sun, weather }: RealisticContext): Layer[] {
  const amount = getDaylight(sun, weather) * Math.max(1 - getSunHeight(sun), weather.overcast);
  const opacity = quantize(0.22 * amount, 50);
  if (weather.snowCover === 0 || opacity === 0) return [];
  const rect = [0, scenery.skylineY, SCENE_WIDTH, SCENE_HEIGHT - scenery.skylineY] as const;
  return [{ id: 'snow-tint', source: SNOW_TINT_SOURCE, rect, opacity, tracks: [] }];
}

/** Two ripple patterns that fade in turn while they slide, faster in wind and rain. */
export function buildShimmerLayers({
  sceneId,
  scenery,
  sun,
  weather,
  crop,
}: RealisticContext): Layer[] {
  const rect = scenery.shimmer;
  if (!rect || rect.y >= crop[1] + crop[3]) return [];
  const opacity = quantize(interpolate(0.4, 1, getDaylight(sun, weather)), 5);
  const durationMs = weather.rain > 0 || weather.windSpeedKmh >= 30 ? 1800 : 3600;
  return ['shimmer-a', 'shimmer-b'].map((name, index) =>
    buildImageLayer(sceneId, { kind: 'shimmer', name, rect }, opacity, [
      createOscillatingTrack('opacity', { from: 1, to: 0, durationMs, phase: index / 2 }),
      createOscillatingTrack('translateY', {
        from: -2,
        to: 2,
        durationMs,
        phase: 0.25 + index / 2,
      }),
    ]),
  );
}

/** The opacity of the baked fog. Falling rain and snow also shorten the view. */
export function getFogDensity({ fog, rain, snow }: SceneWeather): number {
  if (snow > 0) return 0.2 + 0.3 * snow;
  if (rain > 0) return rain <= DRIZZLE_STRENGTH ? 0.45 : 0.26;
  return 0.9 * fog;
}

export function buildFogLayers({ sceneId, scenery, sun, weather }: RealisticContext): Layer[] {
  const density = getFogDensity(weather);
  const dayOpacity = density * getDaylight(sun, weather);
  // Together the two images hide as much as one of them at `density`.
  const nightOpacity = dayOpacity < 1 ? (density - dayOpacity) / (1 - dayOpacity) : 0;
  return Object.entries({ 'fog-night': nightOpacity, 'fog-day': dayOpacity })
    .filter(([, opacity]) => opacity > 0)
    .map(([name, opacity]) =>
      buildImageLayer(sceneId, { kind: 'fog', name, rect: scenery.fog }, quantize(opacity, 50)),
    );
}
