import {
  updateWallpaperSettings,
  wallpaperSettingsRepo,
  type WallpaperSettings,
} from '@/services/wallpaper/wallpaper-settings.repo';

import { createRecordStore } from './record-store';
import { reportSaveFailure } from './toast-store';

export const useWallpaperStore = createRecordStore(wallpaperSettingsRepo);

/** Stores `changes`, and tells the user if that fails. */
export function changeWallpaperSettings(changes: Partial<WallpaperSettings>): void {
  updateWallpaperSettings(changes).catch(reportSaveFailure);
}
