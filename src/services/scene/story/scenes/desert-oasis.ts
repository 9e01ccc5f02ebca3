import { createLinearTrack, createOscillatingTrack } from '../../tracks';
import { createStoryScene } from '../create-story-scene';
import { art } from '../generated/desert-oasis';
import { LAMPLIGHT } from '../story-scene';

export const desertOasis = createStoryScene({
  id: 'desert-oasis',
  horizonY: 1470,
  sunrise: [660, 1350],
  sunset: [1190, 1335],
  headerTop: 330,
  materials: {
    range: { color: '#cf8a80', depth: 0.9, snow: 0.4 },
    mesa: { color: '#e5744a', depth: 0.6, snow: 0.2 },
    dune: { color: '#f7b566', depth: 0.45, snow: 1 },
    crag: { color: '#a8505a', depth: 0.6, snow: 0.2 },
    slope: { color: '#d9845f', depth: 0.4, snow: 0.7 },
    rock: { color: '#c97546', depth: 0.3, snow: 0.6 },
    clay: { color: '#e58f55', depth: 0.25 },
    umber: { color: '#a85a4a', depth: 0.25 },
    wall: { color: '#ffe8c4', depth: 0.25 },
    teal: { color: '#1aa5b0', depth: 0.2 },
    cloth: { color: '#cf3a3c', depth: 0.15 },
    gold: { color: '#f7b733', depth: 0.15 },
    window: { color: '#63302e', depth: 0.2, type: 'window' },
    sand: { color: '#fac27e', depth: 0.2, snow: 1 },
    grass: { color: '#8dba4c', depth: 0.2, snow: 0.85 },
    pool: { color: '#00c2b4', depth: 0.15, type: 'water' },
    palm: { color: '#4a9f4c', depth: 0.22, snow: 0.2 },
    trunk: { color: '#a56e44', depth: 0.1 },
    camel: { color: '#bd7a42', depth: 0.1 },
    drift: { color: '#f8aa62', depth: 0.03, snow: 1 },
    lee: { color: '#cf6f4b', depth: 0.03, snow: 0.75 },
    boulder: { color: '#b5603f', depth: 0 },
    frond: { color: '#349254', depth: 0, snow: 0.15 },
    agave: { color: '#4aa593', depth: 0, snow: 0.3 },
    flower: { color: '#f7679a', depth: 0.05, snow: 0.7 },
  },
  planes: [
    { type: 'art', id: 'mesas', art: art.mesas },
    { type: 'fog', y: 1450, height: 280 },
    {
      type: 'art',
      id: 'caravan',
      art: art.caravan,
      // Enters from beyond the left edge and leaves behind the kasbah.
      tracks: [
        createLinearTrack('translateX', { from: -730, to: 440, durationMs: 150_000, phase: 0.64 }),
      ],
    },
    { type: 'art', id: 'oasis', art: art.oasis },
    {
      type: 'art',
      id: 'campfire',
      art: art.campfire,
      visibleWhen: 'dark',
      pivot: [476, 1744],
      tracks: [createOscillatingTrack('rotate', { from: -3, to: 3, durationMs: 1700 })],
    },
    { type: 'character', position: 'raised', feet: [595, 1738], height: 185 },
    { type: 'fog', y: 1870, height: 260 },
    { type: 'art', id: 'dunes', art: art.dunes },
    { type: 'art', id: 'palm-shadow', art: art.palmShadow, visibleWhen: 'fair' },
    // Tints the orange sand with the sky, which moonlight alone would leave grey.
    { type: 'art', id: 'dune-shade', art: art.duneShade, resolution: 0.25, visibleWhen: 'dark' },
    { type: 'art', id: 'camp', art: art.camp },
    { ...LAMPLIGHT, id: 'lamplight', art: art.lamplight },
    { type: 'character', position: 'main', feet: [710, 2110], height: 230 },
    { type: 'art', id: 'palm-trunk', art: art.palmTrunk },
    { type: 'art', id: 'palm-crown', art: art.palmCrown, pivot: [233, 1345], swayDegrees: 6 },
    { type: 'art', id: 'agave', art: art.agave, pivot: [340, 2440], swayDegrees: 2 },
  ],
});
