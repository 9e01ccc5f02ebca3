import { buildAdvice, buildHour } from '@/test/advice-builder';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';

import { getUmbrellaAdvice } from './umbrella';

const UNKNOWN_HOUR = buildHour(null, null, null);

describe('thresholds', () => {
  test.each([
    [29, 'none'],
    [30, 'maybe'],
    [49, 'maybe'],
    [50, 'take'],
  ])('at a highest probability of %i returns %s', (probability, expected) => {
    expect(buildAdvice('09:00', { hours: { 15: buildHour(probability) } }).umbrella.verdict).toBe(
      expected,
    );
  });

  test.each([
    [0.19, 'none'],
    [0.2, 'take'],
  ])('with one nowcast step of %s mm returns %s', (mm, expected) => {
    expect(buildAdvice('09:00', { nowcastMm: [0, 0, mm] }).umbrella.verdict).toBe(expected);
  });

  test('follows the probability when the weather code is dry', () => {
    expect(buildAdvice('09:00', { hours: { 15: buildHour(71, 3) } }).umbrella.verdict).toBe('take');
  });

  test('follows the probability when the weather code is wet', () => {
    expect(buildAdvice('09:00', { hours: { 15: buildHour(20, 51) } }).umbrella.verdict).toBe(
      'none',
    );
  });
});

describe('window', () => {
  test.each([
    ['14:20', 13, 'none'],
    ['14:20', 14, 'take'],
    ['09:00', 20, 'take'],
    ['09:00', 21, 'none'],
    ['20:59', 39, 'none'],
    ['21:00', 39, 'take'],
    ['21:30', 44, 'take'],
    ['21:30', 45, 'none'],
    ['00:30', 39, 'none'],
  ])('at %s with 90%% in row %i returns %s', (time, rowIndex, expected) => {
    const advice = buildAdvice(time, {
      hourly: buildHour(10),
      hours: { [rowIndex]: buildHour(90) },
    });

    expect(advice.umbrella.verdict).toBe(expected);
  });

  test.each([
    ['09:00', 'none'],
    ['09:05', 'take'],
  ])('at %s with a wet nowcast step at 11:00 returns %s', (time, expected) => {
    expect(buildAdvice(time, { nowcastMm: [0, 0, 0, 0, 0, 0, 0, 0, 1] }).umbrella.verdict).toBe(
      expected,
    );
  });

  test('ignores a nowcast step that has passed', () => {
    const forecast = buildForecast({ now: getTestInstant('09:00'), nowcastMm: [1] });

    expect(getUmbrellaAdvice(forecast, getTestInstant('09:15')).verdict).toBe('none');
  });

  test('ends at 21:00 on the local clock when DST ends overnight', () => {
    const now = Date.parse('2025-10-25T19:30Z');
    const utcOffsets = [
      { startsAt: 0, offsetSeconds: 7200 },
      { startsAt: Date.parse('2025-10-26T01:00Z'), offsetSeconds: 3600 },
    ];

    const { window } = getUmbrellaAdvice(buildForecast({ now, utcOffsets }), now);

    expect(window.endsAt).toBe(Date.parse('2025-10-26T20:00Z'));
  });
});

describe('missing data', () => {
  test.each([
    [3, 0.19, 'none'],
    [3, 0.2, 'take'],
    [61, null, 'take'],
  ])('without a probability, code %s and %s mm returns %s', (code, mm, expected) => {
    expect(
      buildAdvice('09:00', { hours: { 15: buildHour(null, code, mm) } }).umbrella.verdict,
    ).toBe(expected);
  });

  test('returns no verdict when the window has no usable row', () => {
    expect(
      buildAdvice('09:00', { hourly: UNKNOWN_HOUR, nowcastMm: [0, 0] }).umbrella.verdict,
    ).toBeNull();
  });

  test('returns take from a wet nowcast alone', () => {
    expect(buildAdvice('09:00', { hourly: UNKNOWN_HOUR, nowcastMm: [1] }).umbrella.verdict).toBe(
      'take',
    );
  });

  test('returns no verdict when the cache ends before now', () => {
    expect(
      getUmbrellaAdvice(buildForecast({ dayCount: 1 }), getTestInstant('09:00', 1)).verdict,
    ).toBeNull();
  });
});
