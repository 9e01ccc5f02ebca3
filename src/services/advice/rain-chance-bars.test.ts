import { buildAdvice, buildHour } from '@/test/advice-builder';
import { getTestInstant } from '@/test/forecast-builder';

test('returns a bar for each hour from the current one to 21:00', () => {
  const { rainChanceBars } = buildAdvice('18:20', {
    hours: { 19: buildHour(40), 20: buildHour(70) },
  });

  expect(rainChanceBars).toEqual([
    { time: getTestInstant('18:00'), probability: 0, level: 'none' },
    { time: getTestInstant('19:00'), probability: 40, level: 'maybe' },
    { time: getTestInstant('20:00'), probability: 70, level: 'take' },
  ]);
});

test('fills the hours after the end of the forecast with unknown bars', () => {
  expect(buildAdvice('23:30', { dayCount: 1 }).rainChanceBars.at(-1)).toEqual({
    time: getTestInstant('20:00', 1),
    probability: null,
    level: 'unknown',
  });
});
