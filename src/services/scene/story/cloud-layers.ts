import { buildDriftingCloudLayers, type DriftingCloud } from '../drifting-cloud';
import type { Layer } from '../scene-format';
import { createLinearTrack } from '../tracks';
import { getDriftDurationMs } from '../weather-motion';
import { art } from './generated/common';
import type { StoryContext } from './story-context';
import type { Artwork } from './story-scene';
import { createArtSource } from './svg-source';

interface Cloud extends DriftingCloud {
  art: Artwork;
}

// prettier-ignore
const CLOUDS: readonly Cloud[] = [
  { art: art.cloudWisp,  width: 620, y: { open: 1090, aroundCaption: 1090, header: 720 }, speed: 0.4,  phase: 0.36, minCover: 0.25 },
  { art: art.cloudSmall, width: 300, y: { open: 960,  aroundCaption: 1040, header: null }, speed: 0.5,  phase: 0.68, minCover: 0.5 },
  { art: art.cloudLong,  width: 560, y: { open: 880,  aroundCaption: 940,  header: 170 }, speed: 0.62, phase: 0.8,  minCover: 0.75 },
  { art: art.cloudTall,  width: 470, y: { open: 700,  aroundCaption: 885,  header: 450 }, speed: 0.75, phase: 0.3,  minCover: 0.5 },
  { art: art.cloudSmall, width: 400, y: { open: 430,  aroundCaption: 290,  header: 330 }, speed: 0.86, phase: 0.7,  minCover: 0.25 },
  { art: art.cloudLong,  width: 760, y: { open: 190,  aroundCaption: 90,   header: null }, speed: 1,    phase: 0.33, minCover: 0.5 },
  { art: art.cloudTall,  width: 640, y: { open: 20,   aroundCaption: -30,  header: null },  speed: 1.15, phase: 0.72, minCover: 0.75 },
];

/** From the top of the sky down. The lower banks are farther away, so smaller and slower. */
const DECKS = [
  { art: art.deckNear, y: { full: -130, header: -170 }, speed: 1.1, phase: 0.3 },
  { art: art.deckMiddle, y: { full: 360, header: 170 }, speed: 0.7, phase: 0.55 },
  { art: art.deckFar, y: { full: 820, header: 520 }, speed: 0.4, phase: 0.1 },
];

export function buildCloudLayers(context: StoryContext): Layer[] {
  if (context.weather.overcast > 0) return [];
  return CLOUDS.flatMap((cloud, index) => {
    const height = Math.round((cloud.width * cloud.art.rect[3]) / cloud.art.rect[2]);
    const source = createArtSource(cloud.art);
    return buildDriftingCloudLayers(
      cloud,
      { id: `cloud-${index}`, source, size: [cloud.width, height] },
      context,
    );
  });
}

export function buildDeckLayers({ weather, crop, composition }: StoryContext): Layer[] {
  if (weather.overcast === 0 || weather.fog > 0) return [];
  return DECKS.map(({ art: deckArt, y, speed, phase }, index) => {
    const [, , width, height] = deckArt.rect;
    const durationMs = getDriftDurationMs(width, speed, weather.windSpeedKmh);
    return {
      id: `deck-${index}`,
      source: createArtSource(deckArt, 0.65),
      rect: [-width, crop[1] + y[composition.type], 2 * width, height],
      tile: [width, height],
      opacity: 1,
      tracks: [createLinearTrack('translateX', { from: 0, to: width, durationMs, phase })],
    };
  });
}
