import type { Outfit } from '@/constants/outfits';

import type { Layer, Track } from '../scene-format';
import { quantize } from '../scene-math';
import { MAX_WIND_SPEED_KMH } from '../scene-weather';
import { createOscillatingTrack } from '../tracks';
import { buildBoltLayers, buildFogLayers } from './atmosphere-layers';
import { buildCharacterLayers } from './character-layers';
import { getLampLevel } from './materials';
import type { StoryContext } from './story-context';
import type { ArtPlane } from './story-scene';
import { createArtSource } from './svg-source';

const COLD_OUTFITS: readonly Outfit[] = ['heavyCoat', 'coat', 'jacket'];

function getVisibility({ visibleWhen }: ArtPlane, context: StoryContext): number {
  const { weather, sun, character } = context;
  const isDry = weather.rain === 0 && weather.snow === 0;
  switch (visibleWhen) {
    case 'dark':
      return getLampLevel(context);
    case 'daylight':
      return sun.level >= 0 ? 1 : 0;
    case 'fair':
      return sun.level >= 0 && weather.overcast === 0 ? 1 : 0;
    case 'snow':
      return weather.snowCover > 0 ? 1 : 0;
    case 'cold':
      return COLD_OUTFITS.includes(character.outfit) ? 1 : 0;
    case 'dry':
      return isDry ? 1 : 0;
    case 'mildNight':
      return sun.level < 0 && isDry && weather.snowCover === 0 ? 1 : 0;
    default:
      return 1;
  }
}

/** Foliage leans downwind, further and faster as the wind rises. `index` varies the rhythm. */
function createSwayTrack(swayDegrees: number, index: number, windSpeedKmh: number): Track {
  const wind = quantize(windSpeedKmh / MAX_WIND_SPEED_KMH, 3);
  const amplitude = swayDegrees * (0.25 + 0.75 * wind);
  return createOscillatingTrack('rotate', {
    from: -0.4 * amplitude,
    to: amplitude,
    durationMs: (5200 - 3000 * wind) * (1 + (index % 4) * 0.11),
    phase: 0.2,
  });
}

function buildArtLayers(plane: ArtPlane, index: number, context: StoryContext): Layer[] {
  const opacity = quantize((plane.opacity ?? 1) * getVisibility(plane, context), 20);
  const rect = plane.rect ?? plane.art.rect;
  if (opacity === 0) return [];

  const tracks = [...(plane.tracks ?? [])];
  if (plane.swayDegrees) {
    tracks.push(createSwayTrack(plane.swayDegrees, index, context.weather.windSpeedKmh));
  }
  const source = createArtSource(plane.art, plane.resolution);
  // The prefix keeps a scene's ids apart from those of the effects.
  return [{ id: `plane-${plane.id}`, source, rect, opacity, pivot: plane.pivot, tracks }];
}

export function buildPlaneLayers(context: StoryContext): Layer[] {
  let fogIndex = -1;
  return context.scene.planes.flatMap((plane, index) => {
    if (plane.type === 'art') return buildArtLayers(plane, index, context);
    if (plane.type === 'character') return buildCharacterLayers(plane, context);
    fogIndex += 1;
    // Lightning strikes in front of the farthest planes and disappears into the first bank of fog.
    const bolt = fogIndex === 0 ? buildBoltLayers(plane.y, context) : [];
    return [...bolt, ...buildFogLayers(plane, fogIndex, context)];
  });
}
