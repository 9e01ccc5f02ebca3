import { create } from 'zustand';

import type { WallpaperHost } from '@/services/wallpaper/wallpaper-host';
import {
  updateWallpaperSettings,
  wallpaperSettingsRepo,
  type WallpaperSettings,
} from '@/services/wallpaper/wallpaper-settings.repo';

import { createRecordStore } from './record-store';
import { reportSaveFailure } from './toast-store';

export const useWallpaperStore = createRecordStore(wallpaperSettingsRepo);

export const useIsWallpaperActive = create<boolean>(() => false);

/** Asks the system whether Skysill is the current wallpaper. A failed query counts as no. */
export async function readWallpaperStatus(host: WallpaperHost): Promise<void> {
  const isActive = host.supportsLiveWallpaper && (await host.isActive().catch(() => false));
  useIsWallpaperActive.setState(isActive, true);
}

/** Stores `changes`, and tells the user if that fails. */
export function changeWallpaperSettings(changes: Partial<WallpaperSettings>): void {
  updateWallpaperSettings(changes).catch(reportSaveFailure);
}
