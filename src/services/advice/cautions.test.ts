import { buildAdvice, buildHour } from '@/test/advice-builder';
import type { ForecastOptions } from '@/test/forecast-builder';

const buildWindyHour = (windSpeedKmh: number, weatherCode = 61) => ({
  ...buildHour(70, weatherCode),
  windSpeedKmh,
});

// prettier-ignore
const CASES: [name: string, hours: ForecastOptions['hours'], cautions: string[]][] = [
  ['38 km/h during the rain', { 15: buildWindyHour(38) }, []],
  ['39 km/h during the rain', { 15: buildWindyHour(39) }, ['wind']],
  ['a gale outside the rain', { 11: { windSpeedKmh: 70 }, 15: buildHour(70, 61) }, []],
  ['a gale during snow', { 15: buildWindyHour(70, 73) }, []],
  ['thunder', { 15: buildHour(70, 95) }, ['thunder']],
  ['thunder at a low probability', { 15: buildHour(10, 95) }, ['thunder']],
  ['thunder that has passed', { 7: buildHour(70, 95) }, []],
  ['freezing rain', { 15: buildHour(70, 66) }, ['freezingRain']],
  ['rain that turns to snow', { 15: buildHour(70, 61), 16: buildHour(70, 71) }, ['rainAndSnow']],
];

test.each(CASES)('returns the cautions for %s', (_name, hours, expected) => {
  expect(buildAdvice('09:00', { hours }).cautions).toEqual(expected);
});

test.each([95, 66])('does not raise the verdict for code %i in a gale', (weatherCode) => {
  const hours = { 15: { ...buildHour(40, weatherCode), windSpeedKmh: 70 } };

  expect(buildAdvice('09:00', { hours }).umbrella.verdict).toBe('maybe');
});
