import { buildAdvice, buildHour } from '@/test/advice-builder';
import type { ForecastOptions } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { describeExplanation } from './umbrella-explanation';

function describeAt(time: string, options: ForecastOptions = {}) {
  return describeExplanation(buildAdvice(time, options).umbrella, buildFormatter());
}

function getDecidingLabels(time: string, options: ForecastOptions = {}) {
  return describeAt(time, options)
    .hours.filter((hour) => hour.isDeciding)
    .map((hour) => hour.label);
}

// prettier-ignore
const DECISIONS: [name: string, time: string, options: ForecastOptions, text: string, label: string][] = [
  ['the first peak', '09:00', { hours: { 14: buildHour(60), '15-16': buildHour(70) } }, 'The chance peaks at 70% at about 15:00.', '15:00'],
  ['a peak tomorrow', '22:00', { hours: { 39: buildHour(40) } }, 'The chance peaks at 40% at about 15:00 tomorrow.', '15:00'],
  ['a low peak', '09:00', { hours: { 12: buildHour(20) } }, 'The chance peaks at only 20% at about 12:00', '12:00'],
  ['the nowcast', '09:00', { hours: { 15: buildHour(40) }, nowcastMm: [0, 0, 0.5] }, 'expects 0.5\u00a0mm at about 09:30.', '09:00'],
  ['a row without a probability', '09:00', { hours: { 12: buildHour(null, 61) } }, 'at about 12:00 without saying how likely', '12:00'],
];

test.each(DECISIONS)('explains a call decided by %s', (_name, time, options, expected) => {
  expect(describeAt(time, options).decision).toContain(expected);
});

test.each(DECISIONS)('marks the hour of %s', (_name, time, options, _text, expected) => {
  expect(getDecidingLabels(time, options)).toEqual([expected]);
});

test('marks no hour on a day at 0%', () => {
  expect(getDecidingLabels('09:00')).toEqual([]);
});

test('lists the chance and amount of each hour', () => {
  expect(describeAt('19:30', { hours: { 20: buildHour(70, 61, 1.2) } }).hours).toMatchObject([
    { label: '19:00', chance: '0%', amount: '0\u00a0mm', condition: 'Clear' },
    { label: '20:00', chance: '70%', amount: '1.2\u00a0mm', condition: 'Light rain' },
  ]);
});

test('lists the dry gaps around two spells', () => {
  const hours = { 11: buildHour(70), '15-17': buildHour(70) };

  expect(describeAt('09:00', { hours }).dryGaps).toEqual([
    'Dry from now until 11:00',
    'Dry 12:00 to 15:00',
    'Dry 18:00 to 21:00',
  ]);
});

test('does not count an unknown hour as a dry gap', () => {
  const hours = { 19: buildHour(null, null, null), 20: buildHour(70) };

  expect(describeAt('18:00', { hours }).dryGaps).toEqual(['Dry from now until 19:00']);
});

test('states the thresholds in the rule', () => {
  expect(describeAt('09:00').rules[1]).toEqual({
    verdict: 'maybe',
    text: 'Pack a folding umbrella when the highest chance is 30% to 49%.',
  });
});

test('explains the snow note when it applies', () => {
  expect(describeAt('09:00', { hours: { 15: buildHour(70, 73) } }).rules.at(-1)?.verdict).toBe(
    'snow',
  );
});
