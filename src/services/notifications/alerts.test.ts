import {
  buildForecast,
  getTestInstant,
  TEST_DATE,
  type ForecastOptions,
} from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { describeAlert, describeThreshold, findAlerts } from './alerts';

function findTestAlerts(options: ForecastOptions) {
  return findAlerts(buildForecast(options), TEST_DATE);
}

test.each([
  [{ maxTemperature: 32.9 }, []],
  [{ maxTemperature: 33 }, ['heat']],
  [{ maxUvIndex: 7.9 }, []],
  [{ maxUvIndex: 8 }, ['uv']],
  [{ maxWindSpeedKmh: 49.9 }, []],
  [{ maxWindSpeedKmh: 50 }, ['wind']],
  [{ maxTemperature: null, maxUvIndex: null, maxWindSpeedKmh: null }, []],
])('a day with %j gives the alerts %j', (daily, expectedKinds) => {
  expect(findTestAlerts({ daily }).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test.each([
  [20, 12.1, []],
  [20, 12, [-8]],
  [12, 20, [8]],
  [16.4, 8.4, [-8]],
  [20, null, []],
])('highs of %d and then %j give the swings %j', (today, tomorrow, expectedValues) => {
  const days = { 0: { maxTemperature: today }, 1: { maxTemperature: tomorrow } };

  expect(findTestAlerts({ days }).map(({ value }) => value)).toEqual(expectedValues);
});

test('a date outside the forecast has no alert', () => {
  expect(findAlerts(buildForecast({ daily: { maxTemperature: 40 } }), '2026-07-20')).toEqual([]);
});

test('the heat peak ends after the last hour at 33 °C', () => {
  const hours = { '12-15': { temperature: 35 }, 16: { temperature: 33 }, 17: { temperature: 32 } };

  const [alert] = findTestAlerts({ daily: { maxTemperature: 35 }, hours });

  expect(alert?.peakEndsAt).toBe(getTestInstant('17:00'));
});

test('the wind peak ends after the windiest hour if no hour reaches 50 km/h', () => {
  const [alert] = findTestAlerts({
    daily: { maxWindSpeedKmh: 52 },
    hours: { 10: { windSpeedKmh: 48 } },
  });

  expect(alert?.peakEndsAt).toBe(getTestInstant('11:00'));
});

test('the UV peak ends 3 hours after solar noon', () => {
  expect(findTestAlerts({ daily: { maxUvIndex: 9 } })[0]?.peakEndsAt).toBe(getTestInstant('16:00'));
});

test.each([
  ['heat', 35, 'Hot today: up to 95°'],
  ['uv', 9.2, 'Strong sun today: UV index 9'],
  ['wind', 64, 'Strong wind today: up to 40\u00a0mph'],
  ['swing', -8, '14° colder tomorrow'],
  ['swing', 10, '18° warmer tomorrow'],
] as const)('describes %s of %d in °F and mph', (kind, value, expectedTitle) => {
  const formatter = buildFormatter({ temperatureUnit: 'fahrenheit', windUnit: 'mph' });

  expect(describeAlert({ kind, value, peakEndsAt: 0 }, formatter).title).toBe(expectedTitle);
});

test('describes the swing threshold as a difference in °F', () => {
  expect(describeThreshold('swing', buildFormatter({ temperatureUnit: 'fahrenheit' }))).toBe(
    'At least 14° warmer or colder tomorrow',
  );
});
