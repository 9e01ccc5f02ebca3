import { requireNativeModule } from 'expo';
import { Asset } from 'expo-asset';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { WallpaperTimeline } from '@/services/scene/scene-format';
import { getSceneImage } from '@/services/scene/scene-images';
import type {
  LiveWallpaperHost,
  StillWallpaperHost,
  WallpaperHost,
} from '@/services/wallpaper/wallpaper-host';

interface NativeWallpaper {
  publish(timelineJson: string, imageUris: Record<string, string>): Promise<void>;
  clear(): Promise<void>;
  isActive(): Promise<boolean>;
  openSystemPreview(): Promise<void>;
}

function getNativeWallpaper(): NativeWallpaper {
  return requireNativeModule<NativeWallpaper>('SkysillWallpaper');
}

/** Maps each `assetId` to a Metro URL in development, and to a drawable's name in a release. */
function getImageUris(timeline: WallpaperTimeline): Record<string, string> {
  return Object.fromEntries(
    timeline.sources
      .filter((source) => source.type === 'image')
      .map(({ assetId }) => [assetId, Asset.fromModule(getSceneImage(assetId)).uri]),
  );
}

/** Android's wallpaper service, through modules/skysill-wallpaper. */
const liveWallpaperHost: LiveWallpaperHost = {
  supportsLiveWallpaper: true,
  publish: async (timeline) =>
    getNativeWallpaper().publish(JSON.stringify(timeline), getImageUris(timeline)),
  clear: async () => getNativeWallpaper().clear(),
  isActive: async () => getNativeWallpaper().isActive(),
  openSystemPreview: async () => getNativeWallpaper().openSystemPreview(),
};

const stillWallpaperHost: StillWallpaperHost = {
  supportsLiveWallpaper: false,
  async shareStill(viewRef) {
    const url = await captureRef(viewRef, { format: 'png', fileName: 'Skysill-' });
    try {
      await shareAsync(url);
    } finally {
      releaseCapture(url);
    }
  },
};

export const deviceWallpaper: WallpaperHost =
  Platform.OS === 'android' ? liveWallpaperHost : stillWallpaperHost;
