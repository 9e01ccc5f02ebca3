import { getContrastRatio, mixColors, parseColor, WHITE } from '../color';
import { getSlotColor } from '../palette';
import type { SceneComposition } from '../scene';
import type { SceneConditions } from '../scene-conditions';
import { NO_WEATHER, type SceneWeather } from '../scene-weather';
import { createRealisticScene } from './create-realistic-scene';
import type { Scenery } from './scenery';

const FULL: SceneComposition = { type: 'full', captionPosition: null };
const RECT = { x: 0, y: 1100, width: 1440, height: 1300 };
const RAIN = { overcast: 1, rain: 0.75 };

function buildSky(top: string, horizon: string) {
  return [
    { y: 0, color: top },
    { y: 1700, color: horizon },
  ];
}

const SCENERY: Scenery = {
  terrain: RECT,
  fog: RECT,
  shimmer: { x: 0, y: 1750, width: 1440, height: 400 },
  horizonY: 1700,
  skylineY: 1100,
  sky: {
    day: buildSky('#4373af', '#cbdde8'),
    golden: buildSky('#6586b6', '#f3c896'),
    overcast: buildSky('#a6afbb', '#bcc3ca'),
    night: buildSky('#111c36', '#425a7a'),
  },
};

interface Options {
  level?: number;
  weather?: Partial<SceneWeather>;
  moon?: SceneConditions['moon'];
  composition?: SceneComposition;
  scenery?: Scenery;
}

function buildPicture({
  level = 3,
  weather,
  moon,
  composition = FULL,
  scenery = SCENERY,
}: Options) {
  return createRealisticScene('lake', scenery).buildPicture(
    {
      sun: { level, isMorning: true, arcProgress: 0.25, arcHeight: 1 },
      moon: moon ?? { phase: 0.25, isLitOnRight: true },
      weather: { ...NO_WEATHER, ...weather },
      character: { outfit: 'layers', umbrella: 'absent' },
    },
    composition,
  );
}

function findLayer(id: string, options: Options) {
  return buildPicture(options).layers.find((layer) => layer.id === id);
}

function listLayerIds(options: Options) {
  return buildPicture(options).layers.map(({ id }) => id);
}

describe('sky', () => {
  test.each([
    [3, {}, '#cbdde8'],
    [1, {}, '#f3c896'],
    [-1, {}, '#425a7a'],
    [3, { overcast: 1 }, '#bcc3ca'],
  ])('has the horizon colour of the terrain at level %d in %j', (level, weather, expected) => {
    expect(buildPicture({ level, weather }).palette['sky-horizon']).toBe(expected);
  });

  test('has only the glare of the sun on a cloudless day', () => {
    expect(listLayerIds({})).toEqual(['sky', 'sun-glare', 'day', 'shimmer-a', 'shimmer-b']);
  });

  test('hides the stars and the moon on an overcast night', () => {
    const ids = listLayerIds({ level: -1, weather: { overcast: 1 } });
    expect(ids).toEqual(['sky', 'deck', 'night', 'shimmer-a', 'shimmer-b']);
  });

  test('moves clouds behind the terrain', () => {
    const ids = listLayerIds({ weather: { cloudCover: 0.75 } });
    expect(ids.slice(-4)).toEqual(['cumulus-3', 'day', 'shimmer-a', 'shimmer-b']);
  });
});

describe('moon', () => {
  test('shows its phase', () => {
    expect(findLayer('moon', { level: -1 })?.source).toMatchObject({ assetId: 'sky/moon-6' });
  });

  test('is absent when new', () => {
    expect(
      findLayer('moon', { level: -1, moon: { phase: 0, isLitOnRight: true } }),
    ).toBeUndefined();
  });

  test.each([
    [0.25, true, undefined],
    [0.75, false, undefined],
    [0.25, false, 180],
    [0.75, true, 180],
  ])('at phase %d with isLitOnRight %s has the rotation %s', (phase, isLitOnRight, expected) => {
    const layer = findLayer('moon', { level: -1, moon: { phase, isLitOnRight } });
    expect(layer?.tracks[0]?.keyframes[0]?.[1]).toBe(expected);
  });
});

describe('weather', () => {
  test.each([
    [{ overcast: 1 }, undefined],
    [{ overcast: 1, rain: 0.5 }, 0.14],
    [{ overcast: 1, rain: 1 }, 0.28],
    [{ ...RAIN, hasThunder: true }, 0.42],
  ])('shades the picture in %j by %s', (weather, expected) => {
    expect(findLayer('shade', { weather })?.opacity).toBe(expected);
  });

  test('slants rain in a gale', () => {
    const layer = findLayer('rain-0', { weather: { ...RAIN, windSpeedKmh: 50 } });
    expect(layer?.source).toMatchObject({ assetId: 'sky/rain-0-slant-45' });
  });

  test.each([
    [3, ['fog-day']],
    [0, ['fog-night', 'fog-day']],
    [-1, ['fog-night']],
  ])('lights fog at level %d', (level, expected) => {
    const ids = listLayerIds({ level, weather: { overcast: 1, fog: 1 } });
    expect(ids.filter((id) => id.startsWith('fog-'))).toEqual(expected);
  });
});

describe('water', () => {
  test('fades its two ripple patterns in turn', () => {
    const phases = ['shimmer-a', 'shimmer-b'].map(
      (id) => findLayer(id, {})?.tracks.find(({ property }) => property === 'opacity')?.phase,
    );
    expect(phases).toEqual([0, 0.5]);
  });

  test('has no shimmer in a dry scene', () => {
    expect(findLayer('shimmer-a', { scenery: { ...SCENERY, shimmer: null } })).toBeUndefined();
  });
});

describe('header', () => {
  const composition: SceneComposition = { type: 'header', isRtl: false };

  test('keeps the terrain below the text', () => {
    expect(buildPicture({ composition }).crop).toEqual([0, 330, 1440, 1480]);
  });

  test('keeps white text at 4.5:1 over the lightest fog', () => {
    const options = { composition, weather: { overcast: 1, fog: 1 } };
    const scrimColor = parseColor(getSlotColor(buildPicture(options).palette, 'sky-deep'));
    const backdrop = mixColors(
      parseColor('#ccd2d8'),
      scrimColor,
      findLayer('header-scrim', options)?.opacity ?? 0,
    );
    expect(getContrastRatio(WHITE, backdrop)).toBeGreaterThanOrEqual(4.5);
  });

  test('puts the moon opposite right-to-left text', () => {
    const layer = findLayer('moon', { level: -1, composition: { type: 'header', isRtl: true } });
    expect(layer?.rect[0]).toBe(204);
  });
});
