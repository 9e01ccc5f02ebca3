import { buildForecast, getTestInstant } from '@/test/forecast-builder';

import { getConditionsAt, getHourlyRows } from './forecast-rows';

describe('getConditionsAt', () => {
  const forecast = buildForecast({
    now: getTestInstant('09:15'),
    current: { temperature: 5 },
    hourly: { temperature: 7 },
  });

  test.each([
    ['10:14', 5],
    ['10:15', 7],
    ['09:14', 7],
  ])('applies current for 60 minutes from 09:15: at %s it is %i °C', (time, expected) => {
    expect(getConditionsAt(forecast, getTestInstant(time))?.temperature).toBe(expected);
  });

  test('fills a missing current value from the hourly row', () => {
    const incomplete = buildForecast({
      current: { temperature: null },
      hourly: { temperature: 7 },
    });

    expect(getConditionsAt(incomplete, getTestInstant('09:00'))?.temperature).toBe(7);
  });

  test('returns null after the last row', () => {
    expect(getConditionsAt(forecast, getTestInstant('00:00', 7))).toBeNull();
  });

  test.each([
    ['Kolkata', 5.5, '2026-06-25T08:30Z'],
    ['Kathmandu', 5.75, '2026-06-25T08:15Z'],
  ])('finds the row by interval in %s', (_name, offsetHours, expected) => {
    const offsetForecast = buildForecast({
      now: Date.parse('2026-06-25T00:00Z'),
      utcOffsets: [{ startsAt: 0, offsetSeconds: offsetHours * 3600 }],
    });

    expect(getConditionsAt(offsetForecast, Date.parse('2026-06-25T09:00Z'))?.time).toBe(
      Date.parse(expected),
    );
  });
});

test('getHourlyRows returns the rows that overlap a half-open interval', () => {
  const rows = getHourlyRows(buildForecast(), getTestInstant('14:59'), getTestInstant('16:00'));

  expect(rows.map((row) => row.time)).toEqual([getTestInstant('14:00'), getTestInstant('15:00')]);
});
