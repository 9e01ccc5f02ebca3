import { buildAdvice, buildHour } from '@/test/advice-builder';
import { buildForecast, type ForecastOptions, getTestInstant } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { getUmbrellaAdvice } from './umbrella';
import { describeReason } from './umbrella-reason';

type Case = [name: string, time: string, options: ForecastOptions, reason: string];

const RAIN = buildHour(70, 61, 1.5);
const UNKNOWN_HOUR = buildHour(null, null, null);

// prettier-ignore
const RAIN_AHEAD: Case[] = [
  ['one spell', '09:00', { hours: { '14-17': RAIN } }, '70% chance, 14:00 to 18:00'],
  ['two spells', '07:00', { hours: { 10: buildHour(40), '16-17': RAIN } }, 'Up to 70% chance, 10:00 to 11:00 and 16:00 to 18:00'],
  ['three spells', '07:00', { hours: { 10: RAIN, 13: RAIN, 17: RAIN } }, 'Up to 70% chance, on and off 10:00 to 18:00'],
  ['the likely hours of a doubtful day', '07:00', { hourly: buildHour(35), hours: { 17: RAIN } }, '70% chance, 17:00 to 18:00'],
  ['a spell that includes this hour', '14:20', { hours: { 14: buildHour(60) } }, '60% chance, from now until 15:00'],
  ['the real end of a spell that passes 21:00', '09:00', { hours: { '19-21': RAIN } }, '70% chance, 19:00 to 22:00'],
  ['no end for a spell that passes midnight', '09:00', { hours: { '19-30': RAIN } }, '70% chance, from 19:00'],
  ['a doubtful day', '09:00', { hourly: buildHour(40) }, '40% chance, for the rest of the day'],
  ['heavy rain', '09:00', { hours: { 14: buildHour(90, 65, 9) } }, '90% chance, 14:00 to 15:00, heavy at times'],
  ['light rain', '09:00', { hours: { 14: buildHour(60, 51, 0.3) } }, '60% chance, 14:00 to 15:00, mostly light'],
  ['a nowcast shower without the low probability', '09:00', { hourly: buildHour(10), nowcastMm: [0, 0, 0.5, 0.5] }, 'Rain expected, 09:30 to 10:00'],
  ['only the nowcast shower of a doubtful day', '09:00', { hourly: buildHour(35), nowcastMm: [0, 0, 0.5] }, 'Rain expected, 09:30 to 09:45'],
  ['rain that has no probability', '09:00', { hours: { 14: buildHour(null, 63, 3) } }, 'Rain expected, 14:00 to 15:00'],
];

// prettier-ignore
const FROM_21_00: Case[] = [
  ['rain tomorrow', '21:30', { hours: { 39: RAIN } }, '70% chance, 15:00 to 16:00 tomorrow'],
  ['rain tonight', '21:30', { hours: { '23-25': RAIN } }, '70% chance, 23:00 to 02:00 tonight'],
  ['rain through the night', '21:30', { hours: { '23-32': RAIN } }, '70% chance, 23:00 tonight to 09:00 tomorrow'],
  ['a spell on each day', '21:30', { hours: { 23: RAIN, 39: RAIN } }, 'Up to 70% chance, 23:00 to 00:00 tonight and 15:00 to 16:00 tomorrow'],
  ['two spells tomorrow', '21:30', { hours: { 32: RAIN, 39: RAIN } }, 'Up to 70% chance, 08:00 to 09:00 and 15:00 to 16:00 tomorrow'],
  ['rain now that ends tomorrow', '23:30', { hours: { '23-31': RAIN } }, 'Raining now, dry from about 08:00 tomorrow'],
  ['rain now that lasts through tomorrow', '23:30', { hours: { '23-47': RAIN } }, 'Raining now, with no dry spell tonight or tomorrow'],
  ['a dry night and day', '21:30', {}, 'Dry tonight and tomorrow'],
];

// prettier-ignore
const FALLING_NOW: Case[] = [
  ['its end', '09:10', { hours: { '9-10': RAIN } }, 'Raining now, dry from about 11:00'],
  ['no dry time while the probability stays up', '09:10', { hourly: buildHour(45), hours: { 9: RAIN } }, 'Raining now, with no dry spell left today'],
  ['no dry time when the next hour is unknown', '09:10', { hours: { 9: RAIN, 10: UNKNOWN_HOUR } }, 'Raining now, and it may go on for a while'],
  ['a likely second spell', '09:10', { hours: { 9: RAIN, 15: RAIN } }, 'Raining now until about 10:00, then again 15:00 to 16:00'],
  ['a possible second spell', '09:10', { hours: { 9: RAIN, 15: buildHour(35) } }, 'Raining now until about 10:00, then perhaps again 15:00 to 16:00'],
  ['heavier rain to come', '09:10', { hours: { 9: buildHour(60, 51), 10: buildHour(90, 65) } }, 'Light drizzle now and heavier later, dry from about 11:00'],
  ['only the end under a none verdict', '09:10', { hours: { 9: buildHour(20, 53) } }, 'Should pass by about 10:00'],
];

// prettier-ignore
const NO_UMBRELLA: Case[] = [
  ['a dry day', '14:20', { hourly: buildHour(10), hours: { 13: buildHour(90) } }, 'Dry for the rest of the day'],
  ['a small chance', '09:00', { hours: { 15: buildHour(29) } }, 'Probably dry, 29% chance at most'],
  ['a wet code at 0%', '09:00', { hours: { 15: buildHour(0, 51) } }, 'Mostly dry for the rest of the day'],
  ['rain after 21:00', '09:00', { hours: { 21: buildHour(90) } }, 'Rain likely later, from 21:00'],
  ['hours without data', '09:00', { hours: { 15: UNKNOWN_HOUR } }, 'Looks mostly dry, but some hours have no forecast'],
  ['a forecast that ends inside the window', '22:00', { dayCount: 1 }, 'Looks mostly dry, but some hours have no forecast'],
];

describe.each([
  ['with rain ahead', RAIN_AHEAD],
  ['from 21:00', FROM_21_00],
  ['while it is falling', FALLING_NOW],
  ['with a none verdict', NO_UMBRELLA],
])('%s', (_group, cases) => {
  test.each(cases)('names %s', (_name, time, options, expected) => {
    expect(describeReason(buildAdvice(time, options).umbrella, buildFormatter())).toBe(expected);
  });
});

test('prompts a refresh when the cache ends before now', () => {
  const advice = getUmbrellaAdvice(buildForecast({ dayCount: 1 }), getTestInstant('09:00', 1));

  expect(describeReason(advice, buildFormatter())).toBe(
    'This forecast has run out. Refresh to get a new one.',
  );
});

test('puts the day before the times in German', () => {
  const { umbrella } = buildAdvice('21:30', { hours: { 39: RAIN } });

  expect(describeReason(umbrella, buildFormatter({ language: 'de' }))).toBe(
    '70\u00a0% Risiko, morgen 15:00 bis 16:00',
  );
});
