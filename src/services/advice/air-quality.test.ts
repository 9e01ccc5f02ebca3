import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { describeAirQuality, getAirQuality } from './air-quality';

test.each([
  [50, 'good'],
  [51, 'moderate'],
  [100, 'moderate'],
  [101, 'sensitive'],
  [150, 'sensitive'],
  [151, 'unhealthy'],
  [200, 'unhealthy'],
  [201, 'veryUnhealthy'],
  [300, 'veryUnhealthy'],
  [301, 'hazardous'],
])('puts index %i in the band %s', (aqi, expected) => {
  expect(getAirQuality(buildForecast({ aqi }), getTestInstant('09:00'))?.band).toBe(expected);
});

test('returns null without an index', () => {
  expect(getAirQuality(buildForecast({ aqi: null }), getTestInstant('09:00'))).toBeNull();
});

test('returns null for a stale forecast', () => {
  expect(getAirQuality(buildForecast(), getTestInstant('09:00', 2))).toBeNull();
});

test('names the band and what to do', () => {
  expect(describeAirQuality({ index: 342, band: 'hazardous' }, buildFormatter())).toEqual({
    label: 'Hazardous',
    guidance: 'Stay indoors with the windows shut if you can.',
  });
});
