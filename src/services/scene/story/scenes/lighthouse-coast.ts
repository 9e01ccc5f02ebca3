import type { Track } from '../../scene-format';
import { createOscillatingTrack } from '../../tracks';
import { createStoryScene } from '../create-story-scene';
import { art } from '../generated/lighthouse-coast';
import { LAMPLIGHT } from '../story-scene';

const BEAM_PERIOD_MS = 9000;
const WAVE_PERIOD_MS = 7400;

/** Two beams half a period apart look like one that revolves. Each is brightest at phase 0. */
function createBeamTrack(phase: number): Track {
  return {
    property: 'opacity',
    durationMs: BEAM_PERIOD_MS,
    phase,
    keyframes: [
      [0, 1],
      [0.1, 0.8],
      [0.27, 0],
      [0.73, 0],
      [0.9, 0.8],
      [1, 1],
    ],
  };
}

export const lighthouseCoast = createStoryScene({
  id: 'lighthouse-coast',
  horizonY: 1470,
  sunrise: [330, 1330],
  sunset: [1120, 1440],
  headerTop: 340,
  materials: {
    cape: { color: '#6f9fb4', depth: 0.95, snow: 0.6 },
    sea: { color: '#0a6cb8', depth: 0.3, type: 'water' },
    shoal: { color: '#19e6c0', depth: 0.1, type: 'water' },
    foam: { color: '#ffffff', depth: 0.15 },
    cliff: { color: '#f4cd9c', depth: 0.24, snow: 0.3 },
    ochre: { color: '#dd9668', depth: 0.26, snow: 0.2 },
    reef: { color: '#857a86', depth: 0.25 },
    turf: { color: '#8cc455', depth: 0.26, snow: 0.95 },
    gorse: { color: '#4f9c55', depth: 0.26, snow: 0.3 },
    wall: { color: '#fffaf0', depth: 0.14 },
    red: { color: '#e8483c', depth: 0.14 },
    slate: { color: '#56668e', depth: 0.14 },
    teal: { color: '#2fb0bd', depth: 0.12 },
    yellow: { color: '#fbc544', depth: 0.12 },
    window: { color: '#4a76a8', depth: 0.1, type: 'window' },
    beacon: { color: '#ffffff', depth: 0, type: 'glow' },
    wet: { color: '#e2bb84', depth: 0.1, snow: 0.7 },
    beach: { color: '#f8dca4', depth: 0.06, snow: 0.95 },
    wood: { color: '#a9794f', depth: 0.04 },
    drift: { color: '#c49c76', depth: 0.02, snow: 0.6 },
    pebble: { color: '#a6a3b2', depth: 0.03 },
    marram: { color: '#8fb765', depth: 0, snow: 0.88 },
    sward: { color: '#3f8a5c', depth: 0, snow: 0.92 },
    thrift: { color: '#fb93b8', depth: 0, snow: 1 },
  },
  planes: [
    { type: 'art', id: 'capes', art: art.capes },
    { type: 'fog', y: 1450, height: 260 },
    { type: 'art', id: 'sea', art: art.sea },
    {
      type: 'art',
      id: 'glints',
      art: art.glints,
      tracks: [createOscillatingTrack('opacity', { from: 1, to: 0.3, durationMs: 4300 })],
    },
    {
      type: 'art',
      id: 'trawler',
      art: art.trawler,
      tracks: [
        createOscillatingTrack('translateX', { from: 0, to: 90, durationMs: 97_000 }),
        createOscillatingTrack('rotate', { from: -2.5, to: 2.5, durationMs: 4600, phase: 0.25 }),
      ],
    },
    {
      type: 'art',
      id: 'gulls',
      art: art.gulls,
      rect: [660, 1250, 200, 80],
      visibleWhen: 'daylight',
      tracks: [
        createOscillatingTrack('translateX', { from: 0, to: 170, durationMs: 48_000 }),
        createOscillatingTrack('translateY', { from: 0, to: 26, durationMs: 9700 }),
      ],
    },
    {
      type: 'art',
      id: 'breakers',
      art: art.breakers,
      tracks: [
        createOscillatingTrack('translateY', {
          from: 0,
          to: 14,
          durationMs: WAVE_PERIOD_MS,
          phase: 0.2,
        }),
      ],
    },
    { ...LAMPLIGHT, id: 'beam-east', art: art.beamEast, tracks: [createBeamTrack(0)] },
    { ...LAMPLIGHT, id: 'beam-west', art: art.beamWest, tracks: [createBeamTrack(0.5)] },
    { type: 'art', id: 'headland', art: art.headland },
    { ...LAMPLIGHT, id: 'beacon', art: art.halo, rect: [410, 1099, 260, 260] },
    { ...LAMPLIGHT, id: 'cottage-light', art: art.halo, rect: [260, 1350, 280, 160], opacity: 0.7 },
    { type: 'art', id: 'sand', art: art.sand },
    {
      type: 'art',
      id: 'surf',
      art: art.surf,
      tracks: [
        createOscillatingTrack('translateY', { from: 0, to: 8, durationMs: WAVE_PERIOD_MS }),
      ],
    },
    { type: 'fog', y: 1680, height: 280 },
    { type: 'art', id: 'beach', art: art.beach },
    { ...LAMPLIGHT, id: 'hut-light', art: art.halo, rect: [1040, 1590, 400, 240], opacity: 0.6 },
    { type: 'character', position: 'raised', feet: [966, 1748], height: 190 },
    { ...LAMPLIGHT, id: 'lantern', art: art.halo, rect: [284, 1740, 320, 320] },
    { ...LAMPLIGHT, id: 'lantern-light', art: art.halo, rect: [240, 2020, 660, 180], opacity: 0.7 },
    { type: 'character', position: 'main', feet: [680, 2110], height: 230 },
    { type: 'art', id: 'dune-left', art: art.duneLeft, pivot: [200, 2450], swayDegrees: 3.2 },
    { type: 'art', id: 'dune-right', art: art.duneRight, pivot: [1240, 2450], swayDegrees: 3.6 },
  ],
});
