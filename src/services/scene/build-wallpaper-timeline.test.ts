import { addDays } from '@/lib/local-time';
import { buildChangeableForecast } from '@/test/changeable-forecast';
import { buildForecast, getTestInstant, TEST_DATE } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

import { buildSceneFrame } from './build-scene-frame';
import { buildWallpaperTimeline, type WallpaperTimelineInput } from './build-wallpaper-timeline';
import { getDailyMixScene } from './daily-mix';
import type { Scene } from './scene';
import { DEFAULT_SCENE, SCENES } from './scene-catalog';
import type { WallpaperTimeline } from './scene-format';
import { decodeTimelineFrame, selectTimelineFrame } from './timeline-codec';

const MAX_TIMELINE_BYTES = 500_000;
const PLACE = { latitude: 48.21, longitude: 16.37 };

/** A Realistic scene that can be recognised by its single layer. */
const MARKED_SCENE: Scene = {
  id: 'marked',
  style: 'realistic',
  buildPicture(conditions, composition) {
    const picture = DEFAULT_SCENE.buildPicture(conditions, composition);
    return {
      ...picture,
      layers: picture.layers.slice(0, 1).map((layer) => ({ ...layer, id: 'marker' })),
    };
  },
};

function buildTimeline(input: Partial<WallpaperTimelineInput> = {}) {
  return buildWallpaperTimeline({
    getSceneForDate: () => DEFAULT_SCENE,
    place: PLACE,
    forecast: buildForecast({ hourly: { weatherCode: 63 } }),
    now: getTestInstant('09:00'),
    captionPosition: 'top',
    formatter: buildFormatter(),
    lapsesAt: null,
    ...input,
  });
}

function getFrameAt(timeline: WallpaperTimeline, now: number) {
  return decodeTimelineFrame(timeline, selectTimelineFrame(timeline, now));
}

function listLayerIdsAt(timeline: WallpaperTimeline, now: number) {
  return getFrameAt(timeline, now).layers.map((layer) => layer.id);
}

function measureDemandingTimeline(getSceneForDate: (date: string) => Scene) {
  const timeline = buildTimeline({
    getSceneForDate,
    forecast: buildChangeableForecast(),
    now: getTestInstant('00:10'),
    formatter: buildFormatter({ language: 'ar' }),
    lapsesAt: getTestInstant('12:00', 30),
  });
  return Buffer.byteLength(JSON.stringify(timeline));
}

test('survives JSON and shows what the app shows', () => {
  const forecast = buildChangeableForecast();
  const now = getTestInstant('15:00');
  const published: WallpaperTimeline = JSON.parse(JSON.stringify(buildTimeline({ forecast })));
  const { palette, layers, caption } = buildSceneFrame({
    scene: DEFAULT_SCENE,
    place: PLACE,
    forecast,
    now,
    composition: { type: 'full', captionPosition: 'top' },
    formatter: buildFormatter(),
  });
  expect(getFrameAt(published, now)).toMatchObject(
    JSON.parse(JSON.stringify({ palette, layers, caption })),
  );
});

test('has a frame every 5 minutes in the next twilight', () => {
  const startTimes = buildTimeline().frames.map((frame) => frame.startsAt);
  const expectedTimes = ['19:50', '19:55', '20:00', '20:05', '20:10'].map((time) =>
    getTestInstant(time),
  );
  expect(startTimes).toEqual(expect.arrayContaining(expectedTimes));
});

test('changes the weather on the local hour where the offset is not whole hours', () => {
  const now = Date.parse('2026-06-25T09:00+05:45');
  const utcOffsets = [{ startsAt: 0, offsetSeconds: 20_700 }];
  const timeline = buildTimeline({
    now,
    forecast: buildForecast({ now, utcOffsets, hours: { 86: { weatherCode: 63 } } }),
  });
  expect(listLayerIdsAt(timeline, Date.parse('2026-06-28T14:00+05:45'))).toContain('rain-0');
});

test('shows the weather until the last minute of the forecast', () => {
  expect(listLayerIdsAt(buildTimeline(), getTestInstant('23:59', 6))).toContain('rain-0');
});

describe.each([7, 40])('%d days on, past the end of the forecast', (dayOffset) => {
  test('shows no weather', () => {
    expect(listLayerIdsAt(buildTimeline(), getTestInstant('00:00', dayOffset))).not.toContain(
      'rain-0',
    );
  });

  test('shows no caption', () => {
    expect(getFrameAt(buildTimeline(), getTestInstant('00:00', dayOffset)).caption).toBeNull();
  });

  test.each([
    ['12:00', 'sun'],
    ['23:30', 'moon'],
  ])('at %s shows the %s', (time, layerId) => {
    expect(listLayerIdsAt(buildTimeline(), getTestInstant(time, dayOffset))).toContain(layerId);
  });
});

test('follows the sun without a forecast', () => {
  expect(listLayerIdsAt(buildTimeline({ forecast: null }), getTestInstant('23:30', 3))).toContain(
    'moon',
  );
});

test.each([
  ['23:59', 2, false],
  ['00:00', 3, true],
  ['00:00', 4, false],
])('changes scene at local midnight: %s on day %d', (time, dayOffset, expected) => {
  const timeline = buildTimeline({
    getSceneForDate: (date) => (date === '2026-06-28' ? MARKED_SCENE : DEFAULT_SCENE),
  });
  expect(listLayerIdsAt(timeline, getTestInstant(time, dayOffset)).includes('marker')).toBe(
    expected,
  );
});

describe('when the entitlement lapses', () => {
  const lapsesAt = getTestInstant('09:00', 3);
  const timeline = buildTimeline({ getSceneForDate: () => MARKED_SCENE, lapsesAt });

  test('keeps the chosen scene until then', () => {
    expect(listLayerIdsAt(timeline, lapsesAt - 1)).toEqual(['marker']);
  });

  test('switches to a Story scene', () => {
    expect(listLayerIdsAt(timeline, lapsesAt)).toContain('character-outfit');
  });

  test('stops moving', () => {
    expect(getFrameAt(timeline, lapsesAt).layers.flatMap((layer) => layer.tracks)).toEqual([]);
  });

  test('drops the caption', () => {
    expect(getFrameAt(timeline, lapsesAt).caption).toBeNull();
  });
});

describe('size', () => {
  test.each(SCENES)('is at most 500 KB for $id', (scene) => {
    expect(measureDemandingTimeline(() => scene)).toBeLessThanOrEqual(MAX_TIMELINE_BYTES);
  });

  test.each([0, 1, 2, 3, 7, 10])(
    'is at most 500 KB for Daily Mix, %d days into its cycle',
    (dayCount) => {
      const seedDate = addDays(TEST_DATE, -dayCount);
      const byteCount = measureDemandingTimeline((date) => getDailyMixScene(date, seedDate));
      expect(byteCount).toBeLessThanOrEqual(MAX_TIMELINE_BYTES);
    },
  );
});
