import { buildForecast, type ForecastOptions, getTestInstant } from '@/test/forecast-builder';

import { getSceneAdvice, getSceneConditions, type SceneMoment } from './scene-conditions';
import { NO_WEATHER } from './scene-weather';

const VIENNA = { latitude: 48.21, longitude: 16.37 };
const TROMSO = { latitude: 69.65, longitude: 18.96 };
const SYDNEY = { latitude: -33.87, longitude: 151.21 };

function getConditions(moment: Partial<SceneMoment>) {
  const fullMoment = { place: VIENNA, forecast: null, now: getTestInstant('09:00'), ...moment };
  return getSceneConditions(fullMoment, getSceneAdvice(fullMoment));
}

function getForecastConditions(options: ForecastOptions) {
  return getConditions({ forecast: buildForecast(options) });
}

describe('sun', () => {
  test.each([
    ['05:29', -1],
    ['05:45', -0.5],
    ['06:00', 0],
    ['06:30', 1],
    ['13:00', 3],
    ['19:30', 1],
    ['20:00', 0],
    ['20:15', -0.5],
    ['20:30', -1],
  ])('at %s has level %d when it rises at 06:00 and sets at 20:00', (time, expected) => {
    const { sun } = getConditions({ forecast: buildForecast(), now: getTestInstant(time) });
    expect(sun.level).toBeCloseTo(expected);
  });

  test('is halfway along its arc between sunrise and sunset', () => {
    const { sun } = getConditions({ forecast: buildForecast(), now: getTestInstant('13:00') });
    expect(sun).toMatchObject({ arcProgress: 0.5, arcHeight: 1 });
  });

  test('is still up in Fairbanks at 00:15 on 22 June', () => {
    const now = Date.parse('2026-06-22T00:15-08:00');
    const forecast = buildForecast({
      now,
      utcOffsets: [{ startsAt: 0, offsetSeconds: -28_800 }],
      days: {
        0: {
          sunrise: Date.parse('2026-06-22T02:58-08:00'),
          sunset: Date.parse('2026-06-23T00:47-08:00'),
        },
      },
    });
    expect(
      getConditions({ place: { latitude: 64.84, longitude: -147.72 }, forecast, now }).sun.level,
    ).toBe(1);
  });

  test('stays above the horizon at midnight in polar day', () => {
    const now = Date.parse('2026-06-21T00:45+02:00');
    const forecast = buildForecast({ now, daily: { sunrise: null, sunset: null } });
    expect(getConditions({ place: TROMSO, forecast, now }).sun.level).toBeGreaterThan(0);
  });

  test('gives twilight at noon in polar night', () => {
    const now = Date.parse('2026-12-21T11:45+01:00');
    const forecast = buildForecast({ now, daily: { sunrise: null, sunset: null } });
    expect(getConditions({ place: TROMSO, forecast, now }).sun.level).toBeCloseTo(-0.5);
  });

  test.each([
    [12, 3],
    [23, -1],
  ])('follows the device clock without a place: hour %d has level %d', (hour, expected) => {
    const now = new Date(2026, 5, 25, hour).getTime();
    expect(getConditions({ place: null, now }).sun.level).toBe(expected);
  });
});

describe('moon', () => {
  const FIRST_QUARTER = Date.parse('2024-04-15T19:13Z');

  test.each([
    ['2024-04-08T18:21Z', 0],
    ['2024-04-15T19:13Z', 0.25],
    ['2024-04-23T23:49Z', 0.5],
    ['2024-05-01T11:27Z', 0.75],
  ])('at %s has phase %d', (instant, expected) => {
    expect(getConditions({ now: Date.parse(instant) }).moon.phase).toBe(expected);
  });

  test('waxes on the right north of the equator', () => {
    expect(getConditions({ now: FIRST_QUARTER }).moon.isLitOnRight).toBe(true);
  });

  test('waxes on the left south of the equator', () => {
    expect(getConditions({ place: SYDNEY, now: FIRST_QUARTER }).moon.isLitOnRight).toBe(false);
  });
});

describe('weather', () => {
  test('is absent without a forecast', () => {
    expect(getConditions({}).weather).toEqual(NO_WEATHER);
  });

  test('is absent once the forecast has run out', () => {
    const forecast = buildForecast({ hourly: { weatherCode: 63 } });
    expect(getConditions({ forecast, now: getTestInstant('09:00', 7) }).weather).toEqual(
      NO_WEATHER,
    );
  });

  test.each([
    [null, { cloudCover: 0, overcast: 0 }],
    [2, { cloudCover: 0.5, overcast: 0 }],
    [3, { overcast: 1, rain: 0 }],
    [45, { fog: 1 }],
    [53, { rain: 0.25 }],
    [61, { rain: 0.5 }],
    [65, { rain: 1 }],
    [73, { snow: 0.75, rain: 0, snowCover: 0.6 }],
    [95, { hasThunder: true, rain: 0.75 }],
  ])('for code %s is %j', (weatherCode, expected) => {
    expect(getForecastConditions({ hourly: { weatherCode } }).weather).toMatchObject(expected);
  });

  test('keeps a clear sky open whatever the cloud cover says', () => {
    const { weather } = getForecastConditions({
      hourly: { weatherCode: 0, cloudCoverPercent: 100 },
    });
    expect(weather.cloudCover).toBe(0.25);
  });

  test('keeps settled snow under a clear sky', () => {
    expect(getForecastConditions({ hourly: { snowDepthCm: 8 } }).weather.snowCover).toBe(1);
  });
});

describe('character', () => {
  test.each([
    ['open', 'rain falls', { hourly: { weatherCode: 53, precipitationProbability: 20 } }],
    ['closed', 'the verdict is take', { hours: { 15: { precipitationProbability: 70 } } }],
    ['closed', 'the verdict is maybe', { hours: { 15: { precipitationProbability: 30 } } }],
    ['absent', 'the verdict is none', {}],
    ['absent', 'it snows', { hourly: { weatherCode: 73, precipitationProbability: 90 } }],
  ])('has the umbrella %s when %s', (expected, _, options) => {
    expect(getForecastConditions(options).character.umbrella).toBe(expected);
  });

  test('wears the outfit cue', () => {
    const { character } = getForecastConditions({
      hourly: { apparentTemperature: 3 },
      daily: { minTemperature: 1, maxTemperature: 8 },
    });
    expect(character.outfit).toBe('coat');
  });
});
