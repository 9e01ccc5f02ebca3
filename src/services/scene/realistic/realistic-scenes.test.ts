import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import type { Scene } from '../scene';
import type { SceneConditions } from '../scene-conditions';
import type { ImageSource, Size } from '../scene-format';
import { NO_WEATHER, type SceneWeather } from '../scene-weather';
import { REALISTIC_SCENES } from './realistic-scenes';

const IMAGE_DIRECTORY = 'assets/scenes/realistic';

const SKIES: Partial<SceneWeather>[] = [
  { cloudCover: 0.75 },
  { overcast: 1, fog: 1 },
  { overcast: 1, snow: 1, snowCover: 1 },
  ...[0, 20, 40].map((windSpeedKmh) => ({ overcast: 1, rain: 1, hasThunder: true, windSpeedKmh })),
];

/** Every sky in 24 steps from night to day, and then every phase of the moon. */
const CONDITIONS = [
  ...SKIES.flatMap((sky) =>
    Array.from({ length: 25 }, (_, index) => buildConditions(index / 6 - 1, 0.5, sky)),
  ),
  ...Array.from({ length: 24 }, (_, index) => buildConditions(-1, index / 24, {})),
];

function buildConditions(
  level: number,
  phase: number,
  sky: Partial<SceneWeather>,
): SceneConditions {
  return {
    sun: { level, isMorning: true, arcProgress: 0.5, arcHeight: 1 },
    moon: { phase, isLitOnRight: true },
    weather: { ...NO_WEATHER, ...sky },
    character: { outfit: 'layers', umbrella: 'absent' },
  };
}

function listImageSources(scene: Scene): ImageSource[] {
  const sources = CONDITIONS.flatMap(
    (conditions) => scene.buildPicture(conditions, { type: 'full', captionPosition: null }).layers,
  )
    .map(({ source }) => source)
    .filter((source) => source.type === 'image');
  return [...new Map(sources.map((source) => [source.assetId, source])).values()];
}

function getImagePath(assetId: string) {
  return join(IMAGE_DIRECTORY, `${assetId}.webp`);
}

/** Reads the canvas size from the VP8X header, which every lossy WebP with alpha has. */
function readPixelSize(assetId: string): Size {
  const bytes = readFileSync(getImagePath(assetId));
  return [bytes.readUIntLE(24, 3) + 1, bytes.readUIntLE(27, 3) + 1];
}

function listImagePaths(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.webp'))
    .map((name) => join(directory, name));
}

describe.each(REALISTIC_SCENES)('$id', (scene) => {
  test('names exactly the images of its directory and of the sky', () => {
    const assetIds = [
      `${scene.id}/thumbnail`,
      ...listImageSources(scene).map(({ assetId }) => assetId),
    ];
    const paths = [scene.id, 'sky'].flatMap((name) => listImagePaths(join(IMAGE_DIRECTORY, name)));
    expect(assetIds.map(getImagePath).sort()).toEqual(paths.sort());
  });

  test('declares no image smaller than it decodes to', () => {
    const understatedSources = listImageSources(scene).filter(({ assetId, pixelSize }) => {
      const [width, height] = readPixelSize(assetId);
      return width * height > pixelSize[0] * pixelSize[1];
    });
    expect(understatedSources).toEqual([]);
  });
});

test('keeps all scene images within 14 MB', () => {
  const byteCount = listImagePaths('assets/scenes').reduce(
    (sum, path) => sum + statSync(path).size,
    0,
  );
  expect(byteCount).toBeLessThanOrEqual(14_000_000);
});
