import { buildForecast, getTestInstant } from '@/test/forecast-builder';

import { buildForecastList } from './forecast-list';

const forecast = buildForecast({ dayCount: 8 });

test('lists 48 hours from the one that contains now', () => {
  const hours = buildForecastList(forecast, getTestInstant('14:20')).filter(
    (item) => item.kind === 'hour',
  );

  expect(hours).toHaveLength(48);
  expect(hours[0]?.row.time).toBe(getTestInstant('14:00'));
});

test('shows the current conditions in the hour that contains now', () => {
  const drizzleNow = buildForecast({ current: { temperature: 15, weatherCode: 51 } });

  const items = buildForecastList(drizzleNow, getTestInstant('09:10'));

  expect(items.slice(1, 3)).toMatchObject([
    { row: { temperature: 15, weatherCode: 51 } },
    { row: { temperature: 18, weatherCode: 0 } },
  ]);
});

test('divides the hours by local date', () => {
  const items = buildForecastList(forecast, getTestInstant('23:10'));

  expect(items.slice(0, 3)).toMatchObject([
    { kind: 'dateHeader', date: '2026-06-25' },
    { kind: 'hour', isFirst: true, isLast: true },
    { kind: 'dateHeader', date: '2026-06-26' },
  ]);
});

test('lists seven days from today when the forecast is from yesterday', () => {
  const days = buildForecastList(forecast, getTestInstant('09:00', 1)).filter(
    (item) => item.kind === 'day',
  );

  expect(days).toHaveLength(7);
  expect(days[0]?.row.date).toBe('2026-06-26');
});

test('is empty once the forecast has run out', () => {
  expect(buildForecastList(forecast, getTestInstant('09:00', 9))).toEqual([]);
});
