import { buildAdvice, buildHour } from '@/test/advice-builder';
import { type ForecastOptions, getTestInstant } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { describeNowcast } from './nowcast';

// prettier-ignore
const CASES: [name: string, options: ForecastOptions, sentence: string][] = [
  ['dry steps', {}, 'Dry for the next 2 hours'],
  ['rain that starts', { nowcastMm: [0, 0, 0, 0.5] }, 'Rain starting at about 09:45'],
  ['rain in the ninth step, which decides the verdict', { nowcastMm: [0, 0, 0, 0, 0, 0, 0, 0, 1] }, 'Rain starting at about 11:00'],
  ['rain that stops', { nowcastMm: [1, 0.5] }, 'Rain easing off at about 09:30'],
  ['rain that pauses', { nowcastMm: [1, 0, 1] }, 'Rain on and off for the next 2 hours'],
  ['steady rain', { hourly: buildHour(90, 63, 4) }, 'Rain for the next 2 hours'],
  ['steady drizzle', { hourly: buildHour(20, 51, 0.4) }, 'Drizzle for the next 2 hours'],
  ['steady snow', { hourly: buildHour(90, 73, 2) }, 'Snow for the next 2 hours'],
  ['a trace', { nowcastMm: [0, 0.1] }, 'A few drops possible in the next 2 hours'],
  ['dry steps in an hour of 70%', { hours: { 10: buildHour(70) } }, 'Rain is possible in the next 2 hours'],
  ['dry steps under a rain code', { current: { weatherCode: 61 } }, 'The rain should ease off soon'],
  ['a missing step', { nowcastMm: [0, null] }, 'No 15-minute forecast right now'],
];

test.each(CASES)('at 09:10 describes %s', (_name, options, expected) => {
  expect(describeNowcast(buildAdvice('09:10', options).nowcast, buildFormatter())).toBe(expected);
});

test('starts the bars at the step that contains now', () => {
  expect(buildAdvice('09:20').nowcast.bars[0]?.time).toBe(getTestInstant('09:15'));
});

test('grades eight bars by their amount', () => {
  const { bars } = buildAdvice('09:10', { nowcastMm: [0, 0.1, 0.2, 0.7, 2, null, 0, 0] }).nowcast;

  expect(bars.map((bar) => bar.level)).toEqual([
    'dry',
    'trace',
    'light',
    'moderate',
    'heavy',
    'unknown',
    'dry',
    'dry',
  ]);
});
