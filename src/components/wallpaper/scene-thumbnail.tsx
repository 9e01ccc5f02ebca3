import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Scene } from '@/services/scene/scene';
import { getSceneImage } from '@/services/scene/scene-images';

/** Written by `npm run scenes:thumbnails`. */
const STORY_THUMBNAILS: Record<string, number> = {
  'lakeside-village': require('../../../assets/scenes/story-thumbnails/lakeside-village.webp'),
  'city-rooftops': require('../../../assets/scenes/story-thumbnails/city-rooftops.webp'),
  'desert-oasis': require('../../../assets/scenes/story-thumbnails/desert-oasis.webp'),
  'lighthouse-coast': require('../../../assets/scenes/story-thumbnails/lighthouse-coast.webp'),
  'forest-cabin': require('../../../assets/scenes/story-thumbnails/forest-cabin.webp'),
  'rice-terraces': require('../../../assets/scenes/story-thumbnails/rice-terraces.webp'),
};

/** Keeps the peaks of a realistic scene inside a wide frame. */
const SKYLINE_POSITION = { top: '36%', left: '50%' } as const;

export function getSceneThumbnail({ id, style }: Scene): number {
  const thumbnail = style === 'story' ? STORY_THUMBNAILS[id] : getSceneImage(`${id}/thumbnail`);
  if (thumbnail === undefined) throw new Error(`The scene "${id}" has no thumbnail.`);
  return thumbnail;
}

/** Fills its parent. */
export function SceneThumbnail({ scene }: { scene: Scene }): ReactElement {
  return (
    <Image
      aria-hidden
      source={getSceneThumbnail(scene)}
      contentFit="cover"
      contentPosition={scene.style === 'realistic' ? SKYLINE_POSITION : 'center'}
      style={StyleSheet.absoluteFill}
    />
  );
}
