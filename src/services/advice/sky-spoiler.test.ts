import { buildAdvice, buildHour } from '@/test/advice-builder';
import type { ForecastOptions } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { describeSpoiler } from './sky-spoiler';

const RAIN = buildHour(80, 61, 1.5);

// prettier-ignore
const CASES: [name: string, options: ForecastOptions, spoiler: string | null][] = [
  ['rain in two hours', { hours: { 11: RAIN } }, 'Rain from about 11:00'],
  ['clear, cloud, then rain', { hours: { '10-11': buildHour(0, 3), 12: RAIN } }, 'Rain from about 12:00'],
  ['a passing cloud before rain', { hours: { 10: buildHour(0, 3), 12: RAIN } }, 'Rain from about 12:00'],
  ['rain within 6 hours', { hours: { 15: RAIN } }, 'Rain from about 15:00'],
  ['rain after 6 hours', { hours: { 16: RAIN } }, null],
  ['a change from clear to cloud', { hours: { '10-20': buildHour(0, 3) } }, null],
  ['snow', { hours: { 11: buildHour(80, 73) } }, 'Snow from about 11:00'],
  ['thunder', { hours: { 11: buildHour(80, 95) } }, 'Thunder from about 11:00'],
  ['a rain code at 40%', { hours: { 11: buildHour(40, 61) } }, 'Rain possible from about 11:00'],
  ['a drizzle code at 20%', { hours: { '15-17': buildHour(20, 51) } }, 'A few drops possible from about 15:00'],
  ['rain that turns to snow', { hours: { '9-10': RAIN, 11: buildHour(80, 73) } }, 'Turning to snow from about 11:00'],
  ['rain that clears', { hours: { '9-10': RAIN } }, 'Clearing from about 11:00'],
  ['rain that ends under cloud', { hours: { '9-10': RAIN, 11: buildHour(10, 3) } }, 'Cloudy but dry from about 11:00'],
  ['rain that pauses', { hours: { '9-10': RAIN, 17: RAIN } }, 'A break from about 11:00'],
  ['a dry code at 70% after rain', { hours: { '9-10': RAIN, 11: buildHour(70, 3) } }, 'May ease off from about 11:00'],
  ['cloud that clears', { hours: { '9-10': buildHour(0, 3) } }, 'Clearing from about 11:00'],
  ['cloud that clears before 71% under a dry code', { hours: { '9-10': buildHour(0, 3), 15: buildHour(71, 3) } }, 'Clear spells from about 11:00'],
  ['fog that clears', { hours: { '9-10': buildHour(0, 45) } }, 'Fog clearing from about 11:00'],
  ['rain later in this hour', { hours: { 9: RAIN }, current: { weatherCode: 3 }, nowcastMm: [0, 0, 1, 1] }, 'Rain from about 09:30'],
  ['rain earlier in this hour', { hours: { 9: RAIN }, current: { weatherCode: 0 }, nowcastMm: [0, 0, 0, 0] }, null],
  ['a missing code between two wet hours', { hourly: RAIN, hours: { 11: { weatherCode: null } } }, null],
];

test.each(CASES)('at 09:10 describes %s', (_name, options, expected) => {
  const { spoiler } = buildAdvice('09:10', options);

  expect(spoiler && describeSpoiler(spoiler, buildFormatter())).toBe(expected);
});

test('reports a pause in the rain as the kind clearing', () => {
  expect(buildAdvice('09:10', { hours: { 9: RAIN, 17: RAIN } }).spoiler?.kind).toBe('clearing');
});
