import { z } from 'zod';

import { MINUTES_PER_HOUR } from '@/lib/local-time';
import { createRecordRepo } from '@/services/storage/record.repo';

export const ALERT_KINDS = ['heat', 'uv', 'wind', 'swing'] as const;
export const NOTIFICATION_KINDS = ['morning', ...ALERT_KINDS] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const toggleSchema = z.boolean().catch(false);

/** Each field falls back alone. Each kind of notification is a toggle, off by default. */
const notificationSettingsSchema = z.object({
  morning: toggleSchema,
  heat: toggleSchema,
  uv: toggleSchema,
  wind: toggleSchema,
  swing: toggleSchema,
  /** Minutes from midnight on the device's clock. */
  morningMinutes: z
    .int()
    .min(0)
    .lt(24 * MINUTES_PER_HOUR)
    .catch(7 * MINUTES_PER_HOUR),
  /** True once the user has declined Today's offer or turned the morning notification on. */
  isOfferAnswered: toggleSchema,
});

export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationSettingsRepo = createRecordRepo({
  name: 'notifications',
  schema: notificationSettingsSchema,
  defaultValue: notificationSettingsSchema.parse({}),
});

export async function updateNotificationSettings(
  changes: Partial<NotificationSettings>,
): Promise<void> {
  await notificationSettingsRepo.update((current) => ({ ...current, ...changes }));
}

export function hasAnyAlert(settings: NotificationSettings): boolean {
  return ALERT_KINDS.some((kind) => settings[kind]);
}

export function hasAnyNotification(settings: NotificationSettings): boolean {
  return settings.morning || hasAnyAlert(settings);
}
