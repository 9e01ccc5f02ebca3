import { getLocalDate } from '@/lib/local-time';
import type { Forecast } from '@/services/forecast/forecast';
import { getUtcOffsets } from '@/services/forecast/utc-offsets';
import type { Scene } from '@/services/scene/scene';
import { getActiveStyle, getStyleScene } from '@/services/wallpaper/wallpaper-scene';
import { useEntitlement } from '@/stores/entitlement-store';
import { useWallpaperStore } from '@/stores/wallpaper-store';

/** The user's scene at `instant`. `forecast` supplies the local date, which Daily Mix follows. */
export function useActiveScene(forecast: Forecast | null, instant: number): Scene {
  const settings = useWallpaperStore();
  const style = getActiveStyle(settings, useEntitlement().isUnlocked);
  return getStyleScene(style, settings, getLocalDate(instant, getUtcOffsets(forecast, instant)));
}
