import fc from 'fast-check';

import { NO_WEATHER, type SceneWeather } from '../scene-weather';
import { getLightingWeights, listBlendSteps } from './lighting-blend';

function listSteps(level: number, weather: Partial<SceneWeather> = {}) {
  const sun = { level, isMorning: false, arcProgress: 0.5, arcHeight: 0.5 };
  return listBlendSteps(getLightingWeights(sun, { ...NO_WEATHER, ...weather }));
}

function listLightings(level: number, weather?: Partial<SceneWeather>) {
  return listSteps(level, weather).map(({ lighting }) => lighting);
}

test.each([
  ['full day', 3, {}, ['day']],
  ['late afternoon', 2, {}, ['day', 'golden']],
  ['golden hour', 0.5, {}, ['golden']],
  ['twilight', -0.3, {}, ['golden', 'night']],
  ['night', -1, {}, ['night']],
  ['an overcast day', 3, { overcast: 1 }, ['overcast']],
  ['an overcast sunset', 0, { overcast: 1 }, ['overcast', 'night']],
  ['an overcast night', -1, { overcast: 1 }, ['night']],
  ['sun on snow', 3, { snowCover: 1 }, ['snow-day']],
  ['sunset on snow', 0.5, { snowCover: 1 }, ['snow-day', 'snow-night']],
  ['fresh snow under cloud', 3, { overcast: 1, snowCover: 0.6 }, ['snow-day', 'snow-night']],
  ['a snowy night', -1, { snowCover: 1 }, ['snow-night']],
])('lights %s', (_, level, weather, expected) => {
  expect(listLightings(level, weather)).toEqual(expected);
});

test('mixes day and golden light equally halfway between them', () => {
  expect(listSteps(2).map(({ opacity }) => opacity)).toEqual([1, 0.5]);
});

test('gives three images their weights when they are drawn in order', () => {
  const steps = listBlendSteps({ day: 0.25, golden: 0.25, night: 0.5 });
  expect(steps.map(({ opacity }) => opacity)).toEqual([1, 0.5, 0.5]);
});

test('always draws the first image opaque', () => {
  const weathers = fc.record({
    overcast: fc.constantFrom(0, 1),
    snowCover: fc.constantFrom(0, 0.6, 1),
  });
  fc.assert(
    fc.property(fc.double({ min: -1, max: 3, noNaN: true }), weathers, (level, weather) => {
      expect(listSteps(level, weather)[0]?.opacity).toBe(1);
    }),
    { seed: 1 },
  );
});
