import { z } from 'zod';

import { LANGUAGES } from '@/constants/languages';
import { TEMPERATURE_UNITS, WIND_UNITS } from '@/constants/units';
import { createRecordRepo } from '@/services/storage/record.repo';

export const THEMES = ['system', 'light', 'dark'] as const;

/** Each field falls back alone, so a damaged one never resets the others. Null follows the device. */
const settingsSchema = z.object({
  language: z.enum(LANGUAGES).nullable().catch(null),
  temperatureUnit: z.enum(TEMPERATURE_UNITS).nullable().catch(null),
  windUnit: z.enum(WIND_UNITS).nullable().catch(null),
  theme: z.enum(THEMES).catch('system'),
  /** The screen that opens while no place is saved. */
  onboardingStep: z.enum(['language', 'place', 'search']).catch('language'),
  /** Null, or the id of a deleted place, means the first place. */
  widgetPlaceId: z.string().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsRepo = createRecordRepo({
  name: 'settings',
  schema: settingsSchema,
  defaultValue: settingsSchema.parse({}),
});

export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  await settingsRepo.update((current) => ({ ...current, ...changes }));
}
