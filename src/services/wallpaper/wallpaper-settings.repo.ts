import { z } from 'zod';

import { CAPTION_POSITIONS } from '@/services/scene/scene-format';
import { createRecordRepo } from '@/services/storage/record.repo';

export const WALLPAPER_STYLES = ['story', 'realistic', 'dailyMix'] as const;

export type WallpaperStyle = (typeof WALLPAPER_STYLES)[number];

/** Each field falls back alone. A null or unknown id means the first scene or place. */
const wallpaperSettingsSchema = z.object({
  /** The user's choice. `getActiveStyle` says whether it applies. */
  style: z.enum(WALLPAPER_STYLES).catch('story'),
  storySceneId: z.string().nullable().catch(null),
  realisticSceneId: z.string().nullable().catch(null),
  textPosition: z.enum(CAPTION_POSITIONS).catch('top'),
  placeId: z.string().nullable().catch(null),
  /** True once the user has opened the system's wallpaper preview from the app. */
  isSet: z.boolean().catch(false),
  /** The day on which Daily Mix was first chosen. */
  dailyMixSeedDate: z.iso.date().nullable().catch(null),
});

export type WallpaperSettings = z.infer<typeof wallpaperSettingsSchema>;

export const wallpaperSettingsRepo = createRecordRepo({
  name: 'wallpaper',
  schema: wallpaperSettingsSchema,
  defaultValue: wallpaperSettingsSchema.parse({}),
});

export async function updateWallpaperSettings(changes: Partial<WallpaperSettings>): Promise<void> {
  await wallpaperSettingsRepo.update((current) => ({ ...current, ...changes }));
}
