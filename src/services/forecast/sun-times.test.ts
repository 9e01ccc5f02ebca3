import { buildForecast, getTestInstant, TEST_DATE } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { describePolarState, getSunTimes } from './sun-times';

const NO_SUN_TIMES = { sunrise: null, sunset: null };

test('returns sunrise and sunset on an ordinary day', () => {
  expect(getSunTimes(buildForecast(), TEST_DATE)).toEqual({
    sunrise: getTestInstant('06:00'),
    sunset: getTestInstant('20:00'),
    polarState: null,
  });
});

test.each([
  [true, 'The sun does not set'],
  [false, 'The sun does not rise'],
])('without sun times and with isDay %s all day, says "%s"', (isDay, expected) => {
  const forecast = buildForecast({ daily: NO_SUN_TIMES, hourly: { isDay } });

  expect(describePolarState(getSunTimes(forecast, TEST_DATE), buildFormatter())).toBe(expected);
});

test('does not mistake missing sun times for a polar day', () => {
  expect(getSunTimes(buildForecast({ daily: NO_SUN_TIMES }), TEST_DATE).polarState).toBeNull();
});
