import type { HourlyRow } from '@/services/forecast/forecast';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { buildSceneFrame, type SceneFrameInput } from './build-scene-frame';
import { LIGHTNING_TRACK } from './lightning';
import { DEFAULT_SCENE } from './scene-catalog';
import type { SceneFrame } from './scene-format';
import { getMoonLitPath } from './story/celestial-layers';

function buildFrame(input: Partial<SceneFrameInput>) {
  return buildSceneFrame({
    scene: DEFAULT_SCENE,
    place: { latitude: 48.21, longitude: 16.37 },
    forecast: buildForecast(),
    now: getTestInstant('10:00'),
    composition: { type: 'full', captionPosition: 'top' },
    formatter: buildFormatter(),
    ...input,
  });
}

function buildWeatherFrame(hourly: Partial<HourlyRow>, time = '10:00') {
  return buildFrame({ forecast: buildForecast({ hourly }), now: getTestInstant(time) });
}

function listLayerIds(frame: SceneFrame) {
  return frame.layers.map((layer) => layer.id);
}

function getSpeed(frame: SceneFrame, layerId: string, property: string) {
  const layer = frame.layers.find(({ id }) => id === layerId);
  const track = layer?.tracks.find((candidate) => candidate.property === property);
  return (track?.keyframes.at(-1)?.[1] ?? NaN) / (track?.durationMs ?? NaN);
}

describe('effects', () => {
  test.each([
    ['sun', 0, '10:00'],
    ['moon', 0, '23:00'],
    ['stars-0', 0, '23:00'],
    ['cloud-0', 2, '10:00'],
    ['deck-0', 3, '10:00'],
    ['fog-0', 45, '10:00'],
    ['rain-0', 61, '10:00'],
    ['snow-0', 71, '10:00'],
    ['bolt', 95, '10:00'],
  ])('draws %s for code %d at %s', (layerId, weatherCode, time) => {
    expect(listLayerIds(buildWeatherFrame({ weatherCode }, time))).toContain(layerId);
  });

  test.each([
    ['sun', 0, '23:00'],
    ['sun', 3, '10:00'],
    ['moon', 0, '10:00'],
    ['stars-0', 3, '23:00'],
    ['rain-0', 71, '10:00'],
    ['bolt', 65, '10:00'],
  ])('draws no %s for code %d at %s', (layerId, weatherCode, time) => {
    expect(listLayerIds(buildWeatherFrame({ weatherCode }, time))).not.toContain(layerId);
  });

  test('shows no stars under the midnight sun', () => {
    const now = Date.parse('2026-06-21T00:45+02:00');
    const frame = buildFrame({ place: { latitude: 69.65, longitude: 18.96 }, forecast: null, now });
    expect(listLayerIds(frame)).not.toContain('stars-0');
  });

  test('drifts clouds faster in a stronger wind', () => {
    const calm = buildWeatherFrame({ weatherCode: 2, windSpeedKmh: 10 });
    const windy = buildWeatherFrame({ weatherCode: 2, windSpeedKmh: 40 });
    expect(getSpeed(windy, 'cloud-0', 'translateX')).toBeGreaterThan(
      2 * getSpeed(calm, 'cloud-0', 'translateX'),
    );
  });

  test.each([
    [0, 0.08],
    [45, 0.45],
  ])('in a wind of %d km/h slants rain by %d', (windSpeedKmh, expected) => {
    const frame = buildWeatherFrame({ weatherCode: 63, windSpeedKmh });
    expect(
      getSpeed(frame, 'rain-2', 'translateX') / getSpeed(frame, 'rain-2', 'translateY'),
    ).toBeCloseTo(expected);
  });

  test('flashes lightning at most twice a second', () => {
    const { keyframes, durationMs } = LIGHTNING_TRACK;
    const peakTimes = keyframes
      .filter(([, value], index) => value > (keyframes[index - 1]?.[1] ?? 0))
      .map(([offset]) => offset * durationMs);
    const intervals = peakTimes.slice(1).map((time, index) => time - (peakTimes[index] ?? 0));
    expect(Math.min(...intervals)).toBeGreaterThanOrEqual(500);
  });

  test.each([
    ['a waxing crescent', 1 / 6, true, 'M50 0A50 50 0 0 1 50 100A25 50 0 0 0 50 0Z'],
    ['a mirrored crescent', 1 / 6, false, 'M50 0A50 50 0 0 0 50 100A25 50 0 0 1 50 0Z'],
    ['a waxing gibbous moon', 1 / 3, true, 'M50 0A50 50 0 0 1 50 100A25 50 0 0 1 50 0Z'],
  ])('outlines %s', (_, phase, isLitOnRight, expected) => {
    expect(getMoonLitPath({ phase, isLitOnRight })).toBe(expected);
  });
});

describe('caption', () => {
  test.each([
    ['08:00', 'A bright morning. No umbrella needed.'],
    ['14:00', 'A sunny afternoon. Wear light layers.'],
    ['20:30', 'A clear evening. Wear light layers.'],
    ['23:00', 'A clear night.\nWear light layers tomorrow.'],
  ])('at %s on a clear day reads %j', (time, expected) => {
    expect(buildWeatherFrame({}, time).caption).toMatchObject({
      temperature: '18°',
      line: expected,
    });
  });

  test.each([
    [{ weatherCode: 95 }, 'Thunder about'],
    [{ weatherCode: 66 }, 'Freezing rain'],
    [{ weatherCode: 65 }, 'It is pouring'],
    [{ weatherCode: 75 }, 'Heavy snow'],
    [{ windSpeedKmh: 50 }, 'Strong wind'],
    [{ temperature: 33 }, 'Very hot'],
    [{ temperature: -15 }, 'Bitterly cold'],
  ])('for severe conditions %j says "%s"', (hourly, expected) => {
    expect(buildWeatherFrame(hourly).caption?.line).toContain(expected);
  });

  test('announces a change of weather', () => {
    const forecast = buildForecast({
      hours: { 13: { weatherCode: 63, precipitationProbability: 80 } },
    });
    expect(buildFrame({ forecast }).caption?.line).toContain('Rain from about 13:00');
  });

  test('names the umbrella when a few drops come before real rain', () => {
    const forecast = buildForecast({
      hours: {
        12: { weatherCode: 51, precipitationProbability: 20 },
        15: { weatherCode: 63, precipitationProbability: 80 },
      },
    });
    expect(buildFrame({ forecast }).caption?.line).toContain('Take an umbrella');
  });

  test('never says that no umbrella is needed while drizzle falls', () => {
    const { caption } = buildWeatherFrame({ weatherCode: 53, precipitationProbability: 20 });
    expect(caption?.line).toBe('A wet morning. Wear light layers.');
  });

  test('is right to left in Arabic', () => {
    expect(buildFrame({ formatter: buildFormatter({ language: 'ar' }) }).caption?.style.isRtl).toBe(
      true,
    );
  });

  test('is absent without a forecast', () => {
    expect(buildFrame({ forecast: null }).caption).toBeNull();
  });
});
