import type { Track } from '../../scene-format';
import { createLinearTrack, createOscillatingTrack } from '../../tracks';
import { createStoryScene } from '../create-story-scene';
import { art } from '../generated/forest-cabin';
import { type ArtPlane, LAMPLIGHT } from '../story-scene';

const SMOKE_PERIOD_MS = 17_500;
const CASCADE_PERIOD_MS = 2200;

/** Transparent at both ends of the period, which hides the restart of a linear track. */
function createFadeTrack(durationMs: number, phase: number): Track {
  return {
    property: 'opacity',
    durationMs,
    phase,
    keyframes: [
      [0, 0],
      [0.12, 1],
      [0.5, 0.7],
      [1, 0],
    ],
  };
}

function createSmokePlane(phase: number, index: number): ArtPlane {
  const timing = { durationMs: SMOKE_PERIOD_MS, phase };
  return {
    type: 'art',
    id: `smoke-${index}`,
    art: art.smoke,
    rect: [990, 1310, 90, 90],
    resolution: 0.5,
    tracks: [
      createLinearTrack('translateY', { from: 0, to: -180, ...timing }),
      {
        property: 'translateX',
        ...timing,
        keyframes: [
          [0, 0],
          [0.3, 8],
          [0.6, 40],
          [1, 110],
        ],
      },
      createFadeTrack(SMOKE_PERIOD_MS, phase),
    ],
  };
}

function createCascadePlane(phase: number, index: number): ArtPlane {
  return {
    type: 'art',
    id: `cascade-${index}`,
    art: art.cascade,
    tracks: [
      createLinearTrack('translateY', { from: 0, to: 30, durationMs: CASCADE_PERIOD_MS, phase }),
      createFadeTrack(CASCADE_PERIOD_MS, phase),
    ],
  };
}

export const forestCabin = createStoryScene({
  id: 'forest-cabin',
  horizonY: 1420,
  sunrise: [390, 1235],
  sunset: [1130, 1290],
  headerTop: 340,
  materials: {
    range: { color: '#8c9bd0', depth: 0.95, snow: 0.7 },
    summit: { color: '#ffffff', depth: 0.7 },
    ridge: { color: '#4f949c', depth: 0.85, snow: 0.4 },
    woods: { color: '#3a8a80', depth: 0.6, snow: 0.4 },
    granite: { color: '#b3a5ab', depth: 0.45, snow: 0.15 },
    ledge: { color: '#9cb354', depth: 0.45, snow: 1 },
    foam: { color: '#ffffff', depth: 0.25 },
    stream: { color: '#14a8b8', depth: 0.1, type: 'water' },
    fir: { color: '#27806c', depth: 0.32, snow: 0.15 },
    larch: { color: '#f5b032', depth: 0.3, snow: 0.5 },
    moss: { color: '#a3b446', depth: 0.1, snow: 0.95 },
    knoll: { color: '#84a440', depth: 0.05, snow: 0.9 },
    thicket: { color: '#2a7a58', depth: 0.02, snow: 0.92 },
    lamp: { color: '#ffe9a8', depth: 0, type: 'glow' },
    earth: { color: '#dcae76', depth: 0.06, snow: 0.85 },
    clay: { color: '#b9824f', depth: 0.02, snow: 0.75 },
    stone: { color: '#a5a2b0', depth: 0.1 },
    log: { color: '#b56f3e', depth: 0.1 },
    plank: { color: '#e8bb80', depth: 0.1, snow: 0.4 },
    roof: { color: '#b8433a', depth: 0.12 },
    door: { color: '#de4a38', depth: 0.06 },
    cream: { color: '#fbf2de', depth: 0.06 },
    window: { color: '#4d7396', depth: 0.1, type: 'window' },
    pumpkin: { color: '#f5821f', depth: 0.1 },
    deer: { color: '#c9803f', depth: 0.1 },
    maple: { color: '#ec7430', depth: 0.08, snow: 0.75 },
    aspen: { color: '#fbc234', depth: 0.04, snow: 0.85 },
    pine: { color: '#22755c', depth: 0.02, snow: 0.3 },
    bracken: { color: '#d98e34', depth: 0, snow: 0.8 },
  },
  planes: [
    { type: 'art', id: 'ridges', art: art.ridges },
    { type: 'fog', y: 1420, height: 260 },
    { type: 'art', id: 'falls', art: art.falls },
    ...[0.2, 0.7].map(createCascadePlane),
    { type: 'fog', y: 1600, height: 260 },
    { type: 'art', id: 'clearing', art: art.clearing },
    {
      type: 'art',
      id: 'spray',
      art: art.spray,
      resolution: 0.25,
      tracks: [createOscillatingTrack('opacity', { from: 0.9, to: 0.5, durationMs: 3700 })],
    },
    ...[0.1, 0.3, 0.5, 0.7, 0.9].map(createSmokePlane),
    { ...LAMPLIGHT, id: 'cabin-light', art: art.halo, rect: [600, 1440, 560, 400], opacity: 0.8 },
    {
      ...LAMPLIGHT,
      id: 'firelight',
      visibleWhen: 'mildNight',
      art: art.halo,
      rect: [820, 1700, 520, 340],
      tracks: [createOscillatingTrack('opacity', { from: 1, to: 0.75, durationMs: 1700 })],
    },
    {
      type: 'art',
      id: 'flame',
      art: art.flame,
      visibleWhen: 'dry',
      pivot: [1082, 1878],
      tracks: [
        createOscillatingTrack('rotate', { from: -2.5, to: 2.5, durationMs: 2200, phase: 0.25 }),
      ],
    },
    { type: 'character', position: 'raised', feet: [656, 1744], height: 180 },
    { type: 'art', id: 'aspens', art: art.aspens, pivot: [104, 2160], swayDegrees: 1.4 },
    { type: 'art', id: 'spruce', art: art.spruce, pivot: [1310, 2100], swayDegrees: 1.2 },
    { type: 'character', position: 'main', feet: [760, 2110], height: 230 },
    {
      type: 'art',
      id: 'fireflies',
      art: art.fireflies,
      visibleWhen: 'mildNight',
      resolution: 0.5,
      tracks: [
        createOscillatingTrack('opacity', { from: 1, to: 0.2, durationMs: 5300 }),
        createOscillatingTrack('translateY', { from: 0, to: -30, durationMs: 13_000 }),
      ],
    },
    { type: 'art', id: 'ferns-left', art: art.fernsLeft, pivot: [200, 2450], swayDegrees: 3 },
    { type: 'art', id: 'ferns-right', art: art.fernsRight, pivot: [1240, 2450], swayDegrees: 3 },
  ],
});
