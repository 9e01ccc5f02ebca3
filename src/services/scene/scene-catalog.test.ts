import { getBitmapMegabytes } from '@/test/bitmap-memory';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { getMaxSpeed } from '@/test/layer-speed';
import { buildSampleFrame, SAMPLES } from '@/test/sample-frames';

import { getCaptionStyle } from './caption-style';
import { getContrastRatio, mixColors, parseColor, type Rgb, WHITE } from './color';
import { listSlots } from './palette';
import type { Scene, SceneComposition } from './scene';
import { DEFAULT_SCENE, getScene, SCENES } from './scene-catalog';
import { getSceneConditions } from './scene-conditions';
import { CAPTION_POSITIONS, type CaptionStyle, type Layer, type SceneFrame } from './scene-format';
import { getSkyColors } from './sky-colors';

const COMPOSITIONS: SceneComposition[] = [
  ...CAPTION_POSITIONS.map((captionPosition) => ({ type: 'full', captionPosition }) as const),
  { type: 'header', isRtl: false },
  { type: 'header', isRtl: true },
];

/** Every 5 minutes through both twilights, under each kind of sky. */
const MOMENTS = [0, 2, 3, 45, 53, 65, 73, 95].flatMap((weatherCode) => {
  const forecast = buildForecast({ now: getTestInstant('00:00'), hourly: { weatherCode } });
  return ['05:25', '18:10'].flatMap((time) =>
    Array.from({ length: 30 }, (_, index) => ({
      place: null,
      forecast,
      now: getTestInstant(time) + index * 300_000,
    })),
  );
});

function buildAllFrames(scene: Scene) {
  return Object.keys(SAMPLES).flatMap((name) =>
    COMPOSITIONS.map((composition) => buildSampleFrame(scene, name, composition)),
  );
}

function listUsedSlots({ source }: Layer) {
  if (source.type === 'gradient') return source.stops.map((stop) => stop.slot);
  return source.type === 'svg' ? listSlots(source.svg) : [];
}

function getCaptionContrast({ textColor, plateColor, plateOpacity }: CaptionStyle, backdrop: Rgb) {
  return getContrastRatio(
    parseColor(textColor),
    mixColors(backdrop, parseColor(plateColor), plateOpacity),
  );
}

describe.each(SCENES)('$id', (scene) => {
  let frames: SceneFrame[] = [];
  beforeAll(() => {
    frames = buildAllFrames(scene);
  });

  test('needs at most 64 MB of bitmaps in any frame', () => {
    expect(Math.max(...frames.map(getBitmapMegabytes))).toBeLessThanOrEqual(64);
  });

  // Android holds two frames during a change, and can shrink SVG layers but not images.
  test('needs at most 32 MB of images in any frame', () => {
    const imageFrames = frames.map((frame) => ({
      ...frame,
      layers: frame.layers.filter(({ source }) => source.type === 'image'),
    }));

    expect(Math.max(...imageFrames.map(getBitmapMegabytes))).toBeLessThanOrEqual(32);
  });

  test.each(['12:00', '23:30'])(
    'lets the wallpaper draw at 15 fps under a calm, clear sky at %s',
    (time) => {
      const now = getTestInstant(time);
      const forecast = buildForecast({
        now,
        hourly: { weatherCode: 0, cloudCoverPercent: 25, windSpeedKmh: 14 },
      });
      const { layers } = scene.buildPicture(
        getSceneConditions({ place: null, forecast, now }, null),
        {
          type: 'full',
          captionPosition: 'top',
        },
      );
      expect(layers.filter((layer) => getMaxSpeed(layer) > 15).map(({ id }) => id)).toEqual([]);
    },
  );

  test('has at most 150 palette slots', () => {
    expect(
      Math.max(...frames.map(({ palette }) => Object.keys(palette).length)),
    ).toBeLessThanOrEqual(150);
  });

  test('has a valid colour for every slot that it uses', () => {
    const invalidSlots = frames.flatMap(({ layers, palette }) =>
      layers
        .flatMap(listUsedSlots)
        .filter((slot) => !/^#([0-9a-f]{2}){3,4}$/.test(palette[slot] ?? '')),
    );
    expect(invalidSlots).toEqual([]);
  });

  test('gives each layer of a frame its own id', () => {
    const repeatedIds = frames.flatMap(({ layers }) =>
      layers.map(({ id }) => id).filter((id, index, ids) => ids.indexOf(id) !== index),
    );
    expect(repeatedIds).toEqual([]);
  });

  test('gives a layer at most one track per property', () => {
    const layers = frames.flatMap((frame) => frame.layers);
    const invalidLayers = layers.filter(
      ({ tracks }) => new Set(tracks.map((track) => track.property)).size < tracks.length,
    );
    expect(invalidLayers.map(({ id }) => id)).toEqual([]);
  });

  test('has keyframes that ascend strictly from 0 to 1', () => {
    const tracks = frames.flatMap(({ layers }) => layers.flatMap((layer) => layer.tracks));
    const invalidTracks = tracks.filter(
      ({ keyframes }) =>
        keyframes[0]?.[0] !== 0 ||
        keyframes.at(-1)?.[0] !== 1 ||
        keyframes.some(([offset], index) => offset <= (keyframes[index - 1]?.[0] ?? -1)),
    );
    expect(invalidTracks).toEqual([]);
  });

  test('keeps a top caption at 4.5:1 in every light', () => {
    const ratios = MOMENTS.flatMap((moment) => {
      const picture = scene.buildPicture(getSceneConditions(moment, null), {
        type: 'full',
        captionPosition: 'top',
      });
      const style = getCaptionStyle('top', false, picture);
      return picture.topCaptionBackdrops.map((backdrop) => getCaptionContrast(style, backdrop));
    });
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});

describe.each(SCENES.filter((scene) => scene.style === 'story'))('Story scene $id', (scene) => {
  test.each(COMPOSITIONS)('shows the character in %j', (composition) => {
    const { layers } = buildSampleFrame(scene, 'noon', composition);
    expect(layers.map(({ id }) => id)).toContain('character-outfit');
  });

  test('keeps the character above a bottom caption', () => {
    const { layers } = buildSampleFrame(scene, 'noon', { type: 'full', captionPosition: 'bottom' });
    const [, y = NaN, , height = NaN] =
      layers.find(({ id }) => id === 'character-outfit')?.rect ?? [];
    expect(y + height).toBeLessThanOrEqual(1765);
  });
});

test.each([
  ['center', 'noon'],
  ['center', 'night'],
  ['bottom', 'noon'],
  ['bottom', 'night'],
] as const)(
  'keeps a %s caption at %s at 4.5:1 over black and white',
  (captionPosition, sampleName) => {
    const { caption } = buildSampleFrame(DEFAULT_SCENE, sampleName, {
      type: 'full',
      captionPosition,
    });
    const ratios = [WHITE, parseColor('#000000')].map((color) =>
      caption ? getCaptionContrast(caption.style, color) : 0,
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);

test('keeps white text at 4.5:1 on the sky colours in every light', () => {
  const colors = MOMENTS.flatMap(({ place, forecast, now }) =>
    Object.values(getSkyColors(place, forecast, now)),
  );
  expect(
    Math.min(...colors.map((color) => getContrastRatio(WHITE, parseColor(color)))),
  ).toBeGreaterThanOrEqual(4.5);
});

test('falls back to the default scene for an unknown id', () => {
  expect(getScene('removed-scene')).toBe(DEFAULT_SCENE);
});
