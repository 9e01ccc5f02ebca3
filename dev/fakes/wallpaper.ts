import { create } from 'zustand';

import type { WallpaperTimeline } from '@/services/scene/scene-format';
import type {
  LiveWallpaperHost,
  StillWallpaperHost,
  WallpaperHost,
} from '@/services/wallpaper/wallpaper-host';

import { useDevStore } from '../dev-store';

/** What the simulated home screen shows. `timeline` is null until one is published. */
export const useFakeWallpaperStore = create<{ timeline: WallpaperTimeline | null }>(() => ({
  timeline: null,
}));

const liveHost: LiveWallpaperHost = {
  supportsLiveWallpaper: true,
  publish: async (timeline) => useFakeWallpaperStore.setState({ timeline }),
  clear: async () => useFakeWallpaperStore.setState({ timeline: null }),
  isActive: async () => useDevStore.getState().isWallpaperActive,
  /** Behaves as if the user confirmed the system's preview. */
  async openSystemPreview() {
    if (useDevStore.getState().wallpaperScript === 'unsupported') {
      throw new Error('wallpaperScript is "unsupported"');
    }
    useDevStore.setState({ isWallpaperActive: true });
  },
};

const stillHost: StillWallpaperHost = {
  supportsLiveWallpaper: false,
  async shareStill() {
    useDevStore.setState((state) => ({ sharedStillCount: state.sharedStillCount + 1 }));
  },
};

export function getFakeWallpaperHost(): WallpaperHost {
  return useDevStore.getState().wallpaperScript === 'still' ? stillHost : liveHost;
}
