import { buildForecast, getTestInstant } from '@/test/forecast-builder';

import { isFresh, isStale } from './freshness';

const forecast = buildForecast({ now: getTestInstant('09:00') });

test.each([
  ['09:00', true],
  ['09:29', true],
  ['09:30', false],
])('at %s, isFresh is %s for a forecast from 09:00', (time, expected) => {
  expect(isFresh(forecast, getTestInstant(time))).toBe(expected);
});

test('does not treat a forecast fetched in the future as fresh', () => {
  expect(isFresh(forecast, getTestInstant('08:50'))).toBe(false);
});

test.each([
  ['09:00', false],
  ['09:01', true],
])('at %s the next day, isStale is %s', (time, expected) => {
  expect(isStale(forecast, getTestInstant(time, 1))).toBe(expected);
});
