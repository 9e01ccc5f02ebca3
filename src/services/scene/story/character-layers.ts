import type { Outfit } from '@/constants/outfits';

import type { Layer, Point, Rect, Track } from '../scene-format';
import { createOscillatingTrack } from '../tracks';
import { art } from './generated/common';
import type { StoryContext } from './story-context';
import type { Artwork, CharacterPlane, Material } from './story-scene';
import { createArtSource } from './svg-source';

/** The character's files share coordinates: the feet are at (0, 0) and the head reaches y = -200. */
const ART_HEIGHT = 200;
const HAND: Point = [-38, -78];
const TAIL_BASE: Point = [104, -12];

/** Prefixed, so that they never collide with a scene's own materials. */
export const CHARACTER_MATERIALS: Record<string, Material> = {
  'c-skin': { color: '#ffd2ae', depth: 0 },
  'c-hair': { color: '#4a2c26', depth: 0 },
  'c-red': { color: '#f0503f', depth: 0 },
  'c-yellow': { color: '#ffc63a', depth: 0 },
  'c-teal': { color: '#2aa6a8', depth: 0 },
  'c-navy': { color: '#34497f', depth: 0 },
  'c-cream': { color: '#fff6e6', depth: 0 },
  'c-fur': { color: '#ee9d48', depth: 0 },
};

const OUTFIT_ART: Record<Outfit, Artwork> = {
  heavyCoat: art.characterHeavyCoat,
  coat: art.characterCoat,
  jacket: art.characterJacket,
  layers: art.characterLayers,
  tshirt: art.characterTshirt,
  lightHot: art.characterLightHot,
};

export const CHARACTER_ART = [
  ...Object.values(OUTFIT_ART),
  art.characterHead,
  art.umbrellaOpen,
  art.umbrellaClosed,
  art.dog,
  art.dogTail,
];

/** Slow enough on the wallpaper to leave a calm frame at the lower frame rate. */
const TAIL_TRACKS = {
  header: createOscillatingTrack('rotate', { from: -10, to: 16, durationMs: 1100 }),
  full: createOscillatingTrack('rotate', { from: -6, to: 10, durationMs: 4800 }),
};
const UMBRELLA_TRACK = createOscillatingTrack('rotate', {
  from: -2,
  to: 2,
  durationMs: 4200,
  phase: 0.25,
});

export function buildCharacterLayers(plane: CharacterPlane, context: StoryContext): Layer[] {
  const { composition, character } = context;
  const isRaised = composition.type === 'header' || composition.captionPosition === 'bottom';
  if (plane.position !== (isRaised ? 'raised' : 'main')) return [];

  const scale = plane.height / ART_HEIGHT;
  const toScene = ([x, y]: Point): Point => [
    Math.round(plane.feet[0] + x * scale),
    Math.round(plane.feet[1] + y * scale),
  ];
  function buildPart(id: string, partArt: Artwork, motion?: { pivot: Point; track: Track }): Layer {
    const [x, y, width, height] = partArt.rect;
    const rect: Rect = [...toScene([x, y]), Math.round(width * scale), Math.round(height * scale)];
    const layer = { id, source: createArtSource(partArt), rect, opacity: 1, tracks: [] };
    return motion ? { ...layer, pivot: toScene(motion.pivot), tracks: [motion.track] } : layer;
  }

  return [
    buildPart('dog-tail', art.dogTail, { pivot: TAIL_BASE, track: TAIL_TRACKS[composition.type] }),
    buildPart('dog', art.dog),
    ...(character.umbrella === 'open'
      ? [buildPart('umbrella-open', art.umbrellaOpen, { pivot: HAND, track: UMBRELLA_TRACK })]
      : []),
    ...(character.umbrella === 'closed' ? [buildPart('umbrella-closed', art.umbrellaClosed)] : []),
    buildPart('character-head', art.characterHead),
    buildPart('character-outfit', OUTFIT_ART[character.outfit]),
  ];
}
