/** Small layers that cross the picture now and then. */
import type { Keyframe, Layer, Track, TrackProperty } from '../scene-format';
import { NIGHT_LEVEL } from '../sky-position';
import { createLinearTrack } from '../tracks';
import { art } from './generated/common';
import type { StoryContext } from './story-context';
import { createArtSource } from './svg-source';

const GUST_WIND_SPEED_KMH = 40;

function createShootingStarTrack(property: TrackProperty, keyframes: Keyframe[]): Track {
  return { property, durationMs: 37_000, phase: 0.75, keyframes };
}

// prettier-ignore
const SHOOTING_STAR_TRACKS = [
  createShootingStarTrack('translateX', [[0, 0], [0.025, 460], [1, 460]]),
  createShootingStarTrack('translateY', [[0, 0], [0.025, 204], [1, 204]]),
  createShootingStarTrack('opacity', [[0, 0], [0.008, 1], [0.025, 0], [1, 0]]),
];

const GUSTS = [
  { y: 1040, durationMs: 4300, phase: 0.4 },
  { y: 1420, durationMs: 3700, phase: 0.6 },
  { y: 1780, durationMs: 3100, phase: 0.35 },
].map(({ y, durationMs, phase }, index): Layer => {
  const [, , width, height] = art.gust.rect;
  const drift = createLinearTrack('translateX', { from: 0, to: 2100, durationMs, phase });
  return {
    id: `gust-${index}`,
    source: createArtSource(art.gust),
    rect: [-width, y, width, height],
    opacity: 1,
    tracks: [drift],
  };
});

/** Only in the header: a fast track would hold the wallpaper at its full frame rate all night. */
export function buildShootingStarLayers({
  sun,
  weather,
  composition,
  crop,
}: StoryContext): Layer[] {
  if (sun.level > NIGHT_LEVEL || weather.overcast > 0 || composition.type !== 'header') return [];
  return [
    {
      id: 'shooting-star',
      source: createArtSource(art.shootingStar),
      rect: [composition.isRtl ? -100 : 740, crop[1] + 140, 240, 110],
      opacity: 1,
      tracks: SHOOTING_STAR_TRACKS,
    },
  ];
}

/** Rain and snow show the wind by their slant; a dry wind needs these. */
export function buildGustLayers({ weather }: StoryContext): Layer[] {
  const isDry = weather.rain === 0 && weather.snow === 0;
  return isDry && weather.windSpeedKmh >= GUST_WIND_SPEED_KMH ? GUSTS : [];
}
