import { listScenes } from '@/services/wallpaper/wallpaper-scene';

import { getSceneThumbnail } from './scene-thumbnail';

jest.mock('@/services/scene/scene-images', () => ({}));

test.each(listScenes('story'))('has a thumbnail for $id', (scene) => {
  expect(getSceneThumbnail(scene)).toBeDefined();
});
