import { createOscillatingTrack } from '../../tracks';
import { createStoryScene } from '../create-story-scene';
import { art } from '../generated/lakeside-village';

export const lakesideVillage = createStoryScene({
  id: 'lakeside-village',
  horizonY: 1480,
  sunrise: [330, 1370],
  sunset: [1170, 1290],
  headerTop: 360,
  materials: {
    ridge: { color: '#7d97c9', depth: 1, snow: 0.6 },
    rock: { color: '#8f9bc4', depth: 0.75, snow: 0.7 },
    hill: { color: '#6db866', depth: 0.45, snow: 0.9 },
    lake: { color: '#2f8fd0', depth: 0.3, type: 'water' },
    wall: { color: '#fff6e6', depth: 0.3 },
    roof: { color: '#d9583f', depth: 0.3 },
    window: { color: '#4c6a9c', depth: 0.3, type: 'window' },
    grass: { color: '#6fbd55', depth: 0.05, snow: 0.95 },
    pine: { color: '#247a5c', depth: 0.05, snow: 0.2 },
  },
  planes: [
    { type: 'art', id: 'mountains', art: art.mountains },
    { type: 'fog', y: 1440, height: 300 },
    { type: 'art', id: 'lake', art: art.lake },
    {
      type: 'art',
      id: 'boat',
      art: art.boat,
      tracks: [createOscillatingTrack('translateX', { from: 0, to: 160, durationMs: 80_000 })],
    },
    { type: 'character', position: 'raised', feet: [920, 1750], height: 170 },
    { type: 'fog', y: 1860, height: 320 },
    { type: 'art', id: 'meadow', art: art.meadow },
    { type: 'art', id: 'pine', art: art.pine, pivot: [300, 2030], swayDegrees: 3 },
    { type: 'character', position: 'main', feet: [800, 2110], height: 230 },
  ],
});
