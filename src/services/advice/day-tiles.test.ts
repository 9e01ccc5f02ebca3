import { buildAdvice, buildHour } from '@/test/advice-builder';

test.each([
  ['11:59', false, false],
  ['12:00', true, false],
  ['18:00', true, true],
  ['21:00', false, false],
])('at %s, hasPassed is %s for AM and %s for PM', (time, expectedAm, expectedPm) => {
  expect(buildAdvice(time).tiles).toMatchObject({
    am: { hasPassed: expectedAm },
    pm: { hasPassed: expectedPm },
  });
});

test('shows tomorrow from 21:00', () => {
  expect(buildAdvice('21:00', { hours: { 39: buildHour(70) } }).tiles).toMatchObject({
    date: '2026-06-26',
    isTomorrow: true,
    pm: { precipitationProbability: 70 },
  });
});

test('counts row 11:00, which the provider stamps 12:00, as AM', () => {
  expect(buildAdvice('09:10', { hours: { 11: buildHour(80, 61) } }).tiles).toMatchObject({
    am: { precipitationProbability: 80 },
    pm: { precipitationProbability: 0 },
  });
});
