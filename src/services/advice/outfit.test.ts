import { buildForecast, type ForecastOptions, getTestInstant } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { describeOutfit, getOutfitAdvice } from './outfit';

function buildTemperatures(
  feelsLike: number | null,
  minTemperature: number | null,
  maxTemperature: number | null,
): ForecastOptions {
  return {
    hourly: { temperature: null, apparentTemperature: feelsLike },
    daily: { minTemperature, maxTemperature },
  };
}

function getOutfitAt(time: string, options: ForecastOptions) {
  const now = getTestInstant(time);
  return getOutfitAdvice(buildForecast({ now, ...options }), now);
}

test.each([
  [-0.6, 'heavyCoat'],
  [-0.5, 'coat'],
  [9.4, 'coat'],
  [9.5, 'jacket'],
  [15.4, 'jacket'],
  [15.5, 'layers'],
  [19.4, 'layers'],
  [19.5, 'tshirt'],
  [27.4, 'tshirt'],
  [27.5, 'lightHot'],
])('selects for a mean of %s °C the outfit %s', (mean, expected) => {
  expect(getOutfitAt('09:00', buildTemperatures(mean, mean, mean))?.outfit).toBe(expected);
});

test('rounds a mean of 9.5 upward despite floating-point error', () => {
  expect(getOutfitAt('09:00', buildTemperatures(8.1, 8.2, 12.2))?.outfit).toBe('jacket');
});

test.each([
  [6.4, 16.3, false],
  [6.4, 16.4, true],
])('from %s to %s °C, shouldLayerUp is %s', (min, max, expected) => {
  expect(getOutfitAt('09:00', buildTemperatures(10, min, max))?.shouldLayerUp).toBe(expected);
});

test('leaves a missing temperature out of the mean', () => {
  expect(getOutfitAt('09:00', buildTemperatures(null, 20, 24))?.outfit).toBe('tshirt');
});

test('returns null without any temperature', () => {
  expect(getOutfitAt('09:00', buildTemperatures(null, null, null))).toBeNull();
});

test("uses tomorrow's range and row 08:00 from 21:00", () => {
  const outfit = getOutfitAt('21:00', {
    hourly: { apparentTemperature: 30 },
    hours: { 32: { apparentTemperature: 3 } },
    days: { 1: { minTemperature: 1, maxTemperature: 8 } },
  });

  expect(outfit).toMatchObject({ outfit: 'coat', isTomorrow: true });
});

test.each([
  ['09:00', 3, 1, 8, 'Wear a coat'],
  ['21:30', 3, 1, 8, 'Wear a coat tomorrow'],
  ['09:00', 7, 6, 21, 'Wear a jacket. Layer up: 6° to 21°'],
  ['09:00', 26, 12, 26, 'T-shirt weather. Layer up for the low of 12°'],
  ['09:00', 35, 30, 44, 'Dress light for the heat: 30° to 44°'],
])(
  'at %s words feels-like %i, low %i and high %i as "%s"',
  (time, feelsLike, min, max, expected) => {
    const outfit = getOutfitAt(time, buildTemperatures(feelsLike, min, max));

    expect(outfit && describeOutfit(outfit, buildFormatter())).toBe(expected);
  },
);
