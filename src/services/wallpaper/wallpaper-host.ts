import type { captureRef } from 'react-native-view-shot';

import type { WallpaperTimeline } from '@/services/scene/scene-format';

/** Android: a system service draws the published timeline with no JavaScript running. */
export interface LiveWallpaperHost {
  supportsLiveWallpaper: true;
  /** Replaces the timeline atomically. A running wallpaper picks it up. */
  publish(timeline: WallpaperTimeline): Promise<void>;
  /** Deletes the timeline and its images. A running wallpaper draws its built-in landscape. */
  clear(): Promise<void>;
  /** Asks the system whether Skysill is the current wallpaper. */
  isActive(): Promise<boolean>;
  /**
   * Opens the system's preview, and resolves without waiting for the user's choice: call
   * `isActive` on return to the foreground. Rejects on a device without live wallpapers.
   */
  openSystemPreview(): Promise<void>;
}

/** iOS has no live wallpaper API, so the app offers a still image. */
export interface StillWallpaperHost {
  supportsLiveWallpaper: false;
  /**
   * Captures a mounted view and opens the share sheet. Resolves when the sheet closes.
   *
   * @param viewRef The ref of a view with `collapsable={false}`. The image has the view's
   *   size, so it should be as large as the screen; it may lie off screen.
   */
  shareStill(viewRef: Parameters<typeof captureRef>[0]): Promise<void>;
}

export type WallpaperHost = LiveWallpaperHost | StillWallpaperHost;
