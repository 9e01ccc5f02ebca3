import { en } from '@/i18n/locales/en';
import { buildHour } from '@/test/advice-builder';
import { buildForecast, type ForecastOptions, getTestInstant } from '@/test/forecast-builder';

import { getTip } from './tip';

const WEATHER_BY_CATEGORY: [category: string, options: ForecastOptions][] = [
  ['storm', { hourly: { weatherCode: 95, apparentTemperature: 29 }, daily: { maxUvIndex: 10 } }],
  ['ice', { hourly: buildHour(80, 66) }],
  ['snow', { hourly: buildHour(80, 73) }],
  ['rain', { hourly: buildHour(71, 3) }],
  ['air', { aqi: 151 }],
  ['heat', { hourly: { apparentTemperature: 29 } }],
  ['wind', { daily: { maxWindSpeedKmh: 39 } }],
  ['fog', { hourly: { weatherCode: 45 } }],
  ['cold', { daily: { minTemperature: 0 } }],
  ['sun', { daily: { maxUvIndex: 6 } }],
  ['mild', {}],
];

function getWeekOfTipIds(options: ForecastOptions) {
  return [0, 1, 2, 3, 4, 5, 6].map((dayOffset) => {
    const now = getTestInstant('09:00', dayOffset);
    return getTip(buildForecast({ now, ...options }), now)?.id;
  });
}

test.each(WEATHER_BY_CATEGORY)('selects the category %s', (expected, options) => {
  expect(getTip(buildForecast(options), getTestInstant('09:00'))?.category).toBe(expected);
});

test.each(WEATHER_BY_CATEGORY)("never repeats yesterday's %s tip", (_category, options) => {
  const ids = getWeekOfTipIds(options);

  expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
});

test('shows every tip within a week of its weather', () => {
  const ids = WEATHER_BY_CATEGORY.flatMap(([, options]) => getWeekOfTipIds(options));

  expect(new Set(ids)).toEqual(new Set(Object.keys(en.tips)));
});

test('keeps the tip after the morning rain has passed', () => {
  const forecast = buildForecast({ hours: { 8: buildHour(80, 61) } });

  expect(getTip(forecast, getTestInstant('23:59'))).toEqual(
    getTip(forecast, getTestInstant('00:00')),
  );
});

test('ignores a storm that is over before 06:00', () => {
  const forecast = buildForecast({ hours: { 2: buildHour(80, 95) } });

  expect(getTip(forecast, getTestInstant('09:00'))?.category).toBe('mild');
});

test('returns null after the end of the forecast', () => {
  expect(getTip(buildForecast(), getTestInstant('09:00', 7))).toBeNull();
});
