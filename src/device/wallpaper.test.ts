import { requireNativeModule } from 'expo';

import type { WallpaperTimeline } from '@/services/scene/scene-format';

import { deviceWallpaper } from './wallpaper';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (id: number) => ({ uri: `image_${id}` }) },
}));
jest.mock('expo-sharing', () => ({}));
jest.mock('@/services/scene/scene-images', () => ({ getSceneImage: () => 7 }));

const timeline: WallpaperTimeline = {
  version: 1,
  sources: [
    { type: 'svg', svg: '<svg/>', resolution: 1 },
    { type: 'image', assetId: 'alpine-lake/day', pixelSize: [1440, 1320] },
  ],
  slotLists: [],
  palettes: [],
  tracks: [],
  layers: [],
  captionStyles: [],
  frames: [],
  loopStartsAt: 0,
  lapseFrame: null,
};

test('publishes the timeline on Android with the URI of each image', async () => {
  const publish = jest.fn();
  jest.mocked(requireNativeModule).mockReturnValue({ publish });

  if (deviceWallpaper.supportsLiveWallpaper) await deviceWallpaper.publish(timeline);

  expect(publish).toHaveBeenCalledWith(JSON.stringify(timeline), { 'alpine-lake/day': 'image_7' });
});
