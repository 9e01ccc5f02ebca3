import { buildFormatter } from '@/test/formatter-builder';

import {
  describeCondition,
  getMostSevereCode,
  getWeatherCategory,
  getWeatherIconId,
} from './weather-code';

test.each([
  ['clear', [0, 1]],
  ['cloud', [2, 3, 4, 46, 50, 68, 78, 87, 100]],
  ['fog', [45, 48]],
  ['rain', [51, 60, 67, 80, 82]],
  ['snow', [71, 77, 85, 86]],
  ['thunder', [95, 99]],
])('categorises as %s the codes %j', (expected, codes) => {
  expect(new Set(codes.map(getWeatherCategory))).toEqual(new Set([expected]));
});

test.each([
  [[0, 3, 45], 45],
  [[82, 71], 71],
  [[75, 95], 95],
  [[80, 65, 61], 65],
  [[77, 73], 73],
  [[null, 1], 1],
  [[null], null],
])('finds the most severe of %j to be %s', (codes, expected) => {
  expect(getMostSevereCode(codes)).toBe(expected);
});

test.each([
  [0, true, 'clear-day'],
  [0, false, 'clear-night'],
  [63, false, 'rain'],
  [42, true, 'overcast'],
  [null, true, 'unknown'],
])('gives code %s with isDay %s the icon %s', (code, isDay, expected) => {
  expect(getWeatherIconId(code, isDay)).toBe(expected);
});

test.each([
  [61, 'Light rain'],
  [42, 'Cloudy'],
  [null, 'No data'],
])('names code %s "%s"', (code, expected) => {
  expect(describeCondition(code, buildFormatter())).toBe(expected);
});
