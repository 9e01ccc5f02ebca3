import { createLinearTrack, createOscillatingTrack } from '../../tracks';
import { createStoryScene } from '../create-story-scene';
import { art } from '../generated/city-rooftops';
import { LAMPLIGHT } from '../story-scene';

export const cityRooftops = createStoryScene({
  id: 'city-rooftops',
  horizonY: 1440,
  sunrise: [300, 1300],
  sunset: [1170, 1280],
  headerTop: 330,
  materials: {
    hill: { color: '#7fa6b8', depth: 1, snow: 0.7 },
    distant: { color: '#a9b0d6', depth: 0.85, snow: 0.3 },
    quarter: { color: '#d6b4bc', depth: 0.65, snow: 0.3 },
    cream: { color: '#fdebcd', depth: 0.3 },
    ochre: { color: '#f5bf62', depth: 0.3 },
    umber: { color: '#bd8560', depth: 0.3 },
    rose: { color: '#f2a493', depth: 0.3 },
    mint: { color: '#a9d5c6', depth: 0.3 },
    roof: { color: '#dd6240', depth: 0.3 },
    slate: { color: '#5b7199', depth: 0.3 },
    copper: { color: '#4db8a2', depth: 0.3 },
    stone: { color: '#e3c7a4', depth: 0.3, snow: 0.3 },
    tree: { color: '#5aa850', depth: 0.3, snow: 0.3 },
    river: { color: '#2a9cc0', depth: 0.25, type: 'water' },
    window: { color: '#48608c', depth: 0.25, type: 'window' },
    lamp: { color: '#ffe9a3', depth: 0.1, type: 'glow' },
    gold: { color: '#ffc926', depth: 0.1 },
    awning: { color: '#e0433f', depth: 0.1 },
    parapet: { color: '#f7ead6', depth: 0.04 },
    floor: { color: '#e6ad84', depth: 0.02, snow: 0.95 },
    cat: { color: '#343449', depth: 0.02 },
    clay: { color: '#cf5f3c', depth: 0 },
    leaf: { color: '#3c9650', depth: 0, snow: 0.2 },
    lavender: { color: '#9a7be0', depth: 0, snow: 0.6 },
  },
  planes: [
    { type: 'art', id: 'skyline', art: art.skyline },
    {
      type: 'art',
      id: 'balloon',
      art: art.balloon,
      visibleWhen: 'fair',
      tracks: [
        createOscillatingTrack('translateX', { from: 0, to: -140, durationMs: 110_000 }),
        createOscillatingTrack('translateY', { from: 0, to: 24, durationMs: 23_000 }),
      ],
    },
    { type: 'fog', y: 1420, height: 260 },
    { type: 'art', id: 'old-town', art: art.oldTown },
    {
      type: 'art',
      id: 'tram',
      art: art.tram,
      // Crosses the bridge from beyond the left edge to beyond the right edge.
      tracks: [
        createLinearTrack('translateX', { from: -750, to: 930, durationMs: 115_000, phase: 0.44 }),
      ],
    },
    { type: 'art', id: 'riverside', art: art.riverside },
    { type: 'character', position: 'raised', feet: [910, 1738], height: 190 },
    { type: 'fog', y: 1860, height: 260 },
    { type: 'art', id: 'terrace', art: art.terrace },
    { type: 'art', id: 'lemon-tree', art: art.lemonTree, pivot: [1150, 2076], swayDegrees: 4 },
    { ...LAMPLIGHT, id: 'lamplight', art: art.lamplight },
    { type: 'character', position: 'main', feet: [720, 2130], height: 230 },
    { type: 'art', id: 'flowers', art: art.flowers, pivot: [1160, 2430], swayDegrees: 2.5 },
  ],
});
