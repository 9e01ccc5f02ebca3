import { LIGHTNING_TRACK } from '../lightning';
import { type GradientSource, type Layer, SCENE_WIDTH } from '../scene-format';
import { createOscillatingTrack } from '../tracks';
import { art } from './generated/common';
import type { StoryContext } from './story-context';
import type { FogPlane } from './story-scene';
import { createArtSource } from './svg-source';

export const FLASH_OPACITY = 0.14;
const FOG_SWAY = 170;
const BOLT_WIDTH = 380;

const FLASH_SOURCE: GradientSource = {
  type: 'gradient',
  stops: [
    { offset: 0, slot: 'lightning', opacity: 0.3 },
    { offset: 1, slot: 'lightning', opacity: 1 },
  ],
};

function getFogOpacity({ weather }: StoryContext): number {
  if (weather.fog > 0) return 0.9;
  if (weather.rain > 0 || weather.snow > 0) return 0.3;
  return 0;
}

export function buildFogLayers(plane: FogPlane, index: number, context: StoryContext): Layer[] {
  const opacity = getFogOpacity(context);
  if (opacity === 0) return [];
  const sway = index % 2 === 0 ? FOG_SWAY : -FOG_SWAY;
  const durationMs = 46_000 + 3100 * index;
  return [
    {
      id: `fog-${index}`,
      source: createArtSource(index % 2 === 0 ? art.fogBank : art.fogRibbons, 0.25),
      rect: [-FOG_SWAY, plane.y - plane.height / 2, SCENE_WIDTH + 2 * FOG_SWAY, plane.height],
      opacity,
      tracks: [
        createOscillatingTrack('translateX', { from: -sway, to: sway, durationMs, phase: 0.25 }),
      ],
    },
  ];
}

/** Wisps of fog in the sky, in front of the sun: beside the header's text, or below a top caption. */
export function buildSkyFogLayers({ weather, composition, crop }: StoryContext): Layer[] {
  if (weather.fog === 0) return [];
  const rows =
    composition.type === 'header' ? [130, 380, 600].map((y) => crop[1] + y) : [120, 900, 1080];
  let [x, width] = [-FOG_SWAY, SCENE_WIDTH + 2 * FOG_SWAY];
  if (composition.type === 'header') [x, width] = [composition.isRtl ? -400 : 900, 940];
  return rows.map((y, index) => ({
    id: `sky-fog-${index}`,
    source: createArtSource(art.fogWisps, 0.25),
    rect: [x, y, width, 240],
    opacity: 0.3 + 0.15 * index,
    tracks: [
      createOscillatingTrack('translateX', {
        from: -40,
        to: 40,
        durationMs: 21_000,
        phase: index / 4,
      }),
    ],
  }));
}

export function buildFlashLayers({ weather, scene }: StoryContext): Layer[] {
  if (!weather.hasThunder) return [];
  return [
    {
      id: 'flash',
      source: FLASH_SOURCE,
      rect: [0, 0, SCENE_WIDTH, scene.horizonY + 200],
      opacity: FLASH_OPACITY,
      tracks: [LIGHTNING_TRACK],
    },
  ];
}

/** A bolt from the deck down to `groundY`, clear of a top caption and of the header's text. */
export function buildBoltLayers(groundY: number, context: StoryContext): Layer[] {
  const { weather, composition, crop } = context;
  if (!weather.hasThunder) return [];
  let [x, y] = [300, 860];
  if (composition.type === 'header') [x, y] = [composition.isRtl ? 110 : 950, crop[1] + 330];
  else if (composition.captionPosition !== 'top') y = 700;
  return [
    {
      id: 'bolt',
      source: createArtSource(art.bolt),
      rect: [x, y, BOLT_WIDTH, groundY - y],
      opacity: 1,
      tracks: [LIGHTNING_TRACK],
    },
  ];
}
