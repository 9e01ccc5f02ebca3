import { getTestInstant, TEST_UTC_OFFSETS } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { getLocalDate } from './local-time';

const metric = buildFormatter();
const imperial = buildFormatter({
  temperatureUnit: 'fahrenheit',
  windUnit: 'mph',
  uses24HourClock: false,
});
const german = buildFormatter({ language: 'de' });
const arabic = buildFormatter({ language: 'ar' });

describe('temperatures', () => {
  test.each([
    [-0.3, '0°'],
    [-7.2, '-7°'],
    [19.5, '20°'],
    [null, '–'],
  ])('formats %s °C as %s', (celsius, expected) => {
    expect(metric.formatTemperature(celsius)).toBe(expected);
  });

  test.each([
    [-17.9, '0°'],
    [20, '68°'],
    [-40, '-40°'],
  ])('formats %s °C in Fahrenheit as %s', (celsius, expected) => {
    expect(imperial.formatTemperature(celsius)).toBe(expected);
  });

  test('converts a difference without the Fahrenheit offset', () => {
    expect(imperial.formatTemperatureDifference(12 - 20)).toBe('14°');
  });

  test('isolates the sign, digits and degree in Arabic', () => {
    expect(arabic.formatTemperature(-7)).toBe('\u2066-7°\u2069');
  });
});

describe('other measurements', () => {
  test.each([
    ['kmh', '36\u00a0km/h'],
    ['mph', '22\u00a0mph'],
    ['ms', '10\u00a0m/s'],
  ] as const)('formats 36 km/h in %s', (windUnit, expected) => {
    expect(buildFormatter({ windUnit }).formatWindSpeed(36)).toBe(expected);
  });

  test.each([
    [0, '0\u00a0mm'],
    [0.04, '<0.1\u00a0mm'],
    [1.24, '1.2\u00a0mm'],
    [null, '–'],
  ])('formats %s mm as %s', (mm, expected) => {
    expect(metric.formatPrecipitation(mm)).toBe(expected);
  });

  test.each([
    [0.1, '<0.01\u00a0in'],
    [12.7, '0.5\u00a0in'],
  ])('formats %s mm in inches when the unit is Fahrenheit', (mm, expected) => {
    expect(imperial.formatPrecipitation(mm)).toBe(expected);
  });

  test('uses the decimal separator of the language', () => {
    expect(german.formatPrecipitation(1.2)).toBe('1,2\u00a0mm');
  });

  test('uses the percent pattern of the language', () => {
    expect(german.formatPercent(70)).toBe('70\u00a0%');
  });

  test('formats an unknown probability as a dash', () => {
    expect(metric.formatPercent(null)).toBe('–');
  });
});

describe('times', () => {
  test.each([
    ['00:05', '12:05\u00a0AM'],
    ['12:00', '12:00\u00a0PM'],
    ['15:30', '3:30\u00a0PM'],
  ])('formats %s on the 12-hour clock as %s', (time, expected) => {
    expect(imperial.formatTime(getTestInstant(time), TEST_UTC_OFFSETS)).toBe(expected);
  });

  test.each([
    ['ko', '00:00', '오전\u00a00시'],
    ['ko', '12:00', '낮\u00a012시'],
    ['ja', '00:00', '午前0時'],
    ['ja', '12:30', '午後0:30'],
    ['zh-Hans', '00:00', '凌晨0点'],
    ['zh-Hans', '12:00', '中午12点'],
    ['zh-Hans', '23:15', '晚上11:15'],
  ] as const)('uses the day periods of %s to format %s as %s', (language, time, expected) => {
    const formatter = buildFormatter({ language, uses24HourClock: false });

    expect(formatter.formatHour(getTestInstant(time), TEST_UTC_OFFSETS)).toBe(expected);
  });

  test('pads the hour on the 24-hour clock', () => {
    expect(metric.formatClockTime(7 * 60)).toBe('07:00');
  });

  test.each([
    ['15:00', '3\u00a0PM'],
    ['15:30', '3:30\u00a0PM'],
  ])('formats the hour %s as %s', (time, expected) => {
    expect(imperial.formatHour(getTestInstant(time), TEST_UTC_OFFSETS)).toBe(expected);
  });

  test('formats an instant with the date and time of the place', () => {
    const toronto = [{ startsAt: 0, offsetSeconds: -4 * 3600 }];
    const instant = Date.parse('2026-06-26T02:00Z');

    expect(metric.formatDate(getLocalDate(instant, toronto))).toBe('Thursday 25 June');
    expect(metric.formatTime(instant, toronto)).toBe('22:00');
  });
});

describe('dates', () => {
  test('uses the date pattern of the language', () => {
    expect(german.formatDate('2026-03-01')).toBe('Sonntag, 1. März');
  });

  test('abbreviates the month in a short date', () => {
    expect(metric.formatShortDate('2026-12-31')).toBe('31\u00a0Dec');
  });

  test('throws for a date that is not YYYY-MM-DD', () => {
    expect(() => metric.formatWeekday('tomorrow')).toThrow('date must be YYYY-MM-DD');
  });
});
