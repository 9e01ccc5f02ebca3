import { getDailyMixScene } from '@/services/scene/daily-mix';
import type { Scene, SceneStyle } from '@/services/scene/scene';
import { DEFAULT_SCENE, SCENES } from '@/services/scene/scene-catalog';

import type { WallpaperSettings, WallpaperStyle } from './wallpaper-settings.repo';

/** Applies while no `dailyMixSeedDate` is stored. */
const DEFAULT_SEED_DATE = '2026-01-01';

export const SCENE_ID_KEYS = { story: 'storySceneId', realistic: 'realisticSceneId' } as const;

/** Without Plus the style is Story. The choice stays stored, and returns with Plus. */
export function getActiveStyle(settings: WallpaperSettings, isUnlocked: boolean): WallpaperStyle {
  return isUnlocked ? settings.style : 'story';
}

export function listScenes(style: SceneStyle): Scene[] {
  return SCENES.filter((scene) => scene.style === style);
}

export function getChosenScene(style: SceneStyle, settings: WallpaperSettings): Scene {
  const scenes = listScenes(style);
  const sceneId = settings[SCENE_ID_KEYS[style]];
  return scenes.find(({ id }) => id === sceneId) ?? scenes[0] ?? DEFAULT_SCENE;
}

/** The scene that `style` shows on a local `date`. */
export function getStyleScene(
  style: WallpaperStyle,
  settings: WallpaperSettings,
  date: string,
): Scene {
  if (style === 'dailyMix') {
    return getDailyMixScene(date, settings.dailyMixSeedDate ?? DEFAULT_SEED_DATE);
  }
  return getChosenScene(style, settings);
}
