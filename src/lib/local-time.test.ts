import { addDays, getInstantAt, getLocalDate, getLocalMinutes } from './local-time';

const TORONTO = [{ startsAt: 0, offsetSeconds: -4 * 3600 }];
const KATHMANDU = [{ startsAt: 0, offsetSeconds: 5.75 * 3600 }];
const VIENNA_AUTUMN = [
  { startsAt: Date.parse('2025-10-23T22:00Z'), offsetSeconds: 7200 },
  { startsAt: Date.parse('2025-10-26T01:00Z'), offsetSeconds: 3600 },
];
const VIENNA_SPRING = [
  { startsAt: Date.parse('2026-03-26T23:00Z'), offsetSeconds: 3600 },
  { startsAt: Date.parse('2026-03-29T01:00Z'), offsetSeconds: 7200 },
];

describe('getLocalDate', () => {
  test('returns the previous date west of UTC', () => {
    expect(getLocalDate(Date.parse('2026-06-26T02:00Z'), TORONTO)).toBe('2026-06-25');
  });

  test('returns each date once across the end of DST', () => {
    const midnights = ['23T22', '24T22', '25T22', '26T23'].map((time) =>
      Date.parse(`2025-10-${time}:00Z`),
    );

    expect(midnights.map((instant) => getLocalDate(instant, VIENNA_AUTUMN))).toEqual([
      '2025-10-24',
      '2025-10-25',
      '2025-10-26',
      '2025-10-27',
    ]);
  });

  test('keeps the 25th hour in the day on which DST ends', () => {
    expect(getLocalDate(Date.parse('2025-10-26T22:59Z'), VIENNA_AUTUMN)).toBe('2025-10-26');
  });
});

describe('getLocalMinutes', () => {
  test('applies the offset in force after a DST change', () => {
    expect(getLocalMinutes(1761537600_000, VIENNA_AUTUMN)).toBe(5 * 60);
  });

  test('applies an offset of 5 hours 45 minutes', () => {
    expect(getLocalMinutes(Date.parse('2026-06-25T00:00Z'), KATHMANDU)).toBe(5 * 60 + 45);
  });

  test('applies the first offset to an earlier instant', () => {
    expect(getLocalMinutes(Date.parse('2025-10-01T00:00Z'), VIENNA_AUTUMN)).toBe(2 * 60);
  });
});

describe('getInstantAt', () => {
  test.each([
    ['before a DST change', '2025-10-25', 21 * 60, VIENNA_AUTUMN, '2025-10-25T19:00Z'],
    ['after a DST change', '2025-10-26', 21 * 60, VIENNA_AUTUMN, '2025-10-26T20:00Z'],
    [
      'of the first occurrence of a repeated time',
      '2025-10-26',
      150,
      VIENNA_AUTUMN,
      '2025-10-26T00:30Z',
    ],
    ['of the change for a skipped time', '2026-03-29', 150, VIENNA_SPRING, '2026-03-29T01:00Z'],
  ])('returns the instant %s', (_name, date, minutes, utcOffsets, expected) => {
    expect(getInstantAt(date, minutes, utcOffsets)).toBe(Date.parse(expected));
  });
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('addDays(%s, %i) returns %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});
