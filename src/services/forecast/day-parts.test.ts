import { buildForecast, TEST_DATE } from '@/test/forecast-builder';

import { getDayParts } from './day-parts';

test.each([
  [5, 0, 0],
  [6, 80, 0],
  [11, 80, 0],
  [12, 0, 80],
  [17, 0, 80],
  [18, 0, 0],
])('counts 80%% in row %i as AM %i and PM %i', (hour, expectedAm, expectedPm) => {
  const forecast = buildForecast({ hours: { [hour]: { precipitationProbability: 80 } } });

  expect(getDayParts(forecast, TEST_DATE)).toMatchObject({
    am: { precipitationProbability: expectedAm },
    pm: { precipitationProbability: expectedPm },
  });
});

test('shows the icon of the most severe code', () => {
  const forecast = buildForecast({ hours: { 13: { weatherCode: 65 }, 15: { weatherCode: 95 } } });

  expect(getDayParts(forecast, TEST_DATE).pm.iconId).toBe('thunder');
});

test('shows a night icon in polar night', () => {
  expect(getDayParts(buildForecast({ hourly: { isDay: false } }), TEST_DATE).am.iconId).toBe(
    'clear-night',
  );
});

test('returns unknown values for a date outside the forecast', () => {
  expect(getDayParts(buildForecast(), '2026-08-01').am).toMatchObject({
    precipitationProbability: null,
    iconId: 'unknown',
  });
});
