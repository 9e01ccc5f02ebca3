import { buildAdvice, buildHour } from '@/test/advice-builder';
import type { ForecastOptions } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { describeHeadline, getVerdictIconId } from './umbrella-headline';

type Case = [
  name: string,
  time: string,
  options: ForecastOptions,
  headline: string,
  iconId: string,
];

// prettier-ignore
const CASES: Case[] = [
  ['take', '09:00', { hours: { 15: buildHour(70) } }, 'Take an umbrella', 'take'],
  ['maybe', '09:00', { hours: { 15: buildHour(40) } }, 'Pack a folding umbrella', 'maybe'],
  ['none', '09:00', {}, 'No umbrella needed', 'none'],
  ['rain only tomorrow', '21:30', { hours: { 39: buildHour(70) } }, 'Take an umbrella tomorrow', 'take'],
  ['rain before midnight and tomorrow', '21:30', { hours: { 23: buildHour(70), 39: buildHour(70) } }, 'Take an umbrella', 'take'],
  ['rain that is over by 06:00', '21:30', { hours: { '26-28': buildHour(70) } }, 'Take an umbrella tonight', 'take'],
  ['drizzle now under a none verdict', '09:00', { hours: { 9: buildHour(20, 53) }, nowcastMm: [0.15] }, 'Light drizzle now', 'drizzle'],
  ['snow now under a none verdict', '09:00', { hours: { 9: buildHour(20, 71) } }, 'Snowing now', 'snow'],
  ['likely snow', '09:00', { hours: { 15: buildHour(70, 73) } }, 'Dress for snow', 'snow'],
  ['possible snow tomorrow', '22:00', { hours: { 39: buildHour(40, 71) } }, 'It may snow tomorrow', 'snow'],
  ['a dry code below freezing', '09:00', { hours: { 15: { ...buildHour(70), temperature: -5 } } }, 'Dress for snow', 'snow'],
  ['freezing rain below freezing', '09:00', { hours: { 15: { ...buildHour(70, 66), temperature: -2 } } }, 'Take an umbrella', 'take'],
  ['possible snow before likely rain', '09:00', { hours: { '10-12': buildHour(35, 71), 15: buildHour(70, 61) } }, 'Take an umbrella', 'take'],
  ['rain just after the window', '20:50', { hours: { 22: buildHour(90) } }, 'No umbrella needed yet', 'none'],
  ['hours without data', '09:00', { hours: { '12-20': buildHour(null, null, null) } }, 'Probably no umbrella needed', 'none'],
  ['no data', '09:00', { hourly: buildHour(null, null, null) }, 'No umbrella advice right now', 'unknown'],
];

test.each(CASES)('has the headline for %s', (_name, time, options, expected) => {
  expect(describeHeadline(buildAdvice(time, options).umbrella, buildFormatter())).toBe(expected);
});

test.each(CASES)('selects the icon for %s', (_name, time, options, _headline, expected) => {
  expect(getVerdictIconId(buildAdvice(time, options).umbrella)).toBe(expected);
});
