import { z } from 'zod';

import { placeSchema } from '@/services/places/place';
import { createRecordRepo } from '@/services/storage/record.repo';

import { NOTIFICATION_KINDS } from './notification-settings.repo';

const logEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  /** The device's date for the morning notification, the place's for an alert. */
  date: z.iso.date(),
  place: placeSchema.pick({ id: true, latitude: true, longitude: true }),
  /** Null if the notification was shown at once. */
  scheduledFor: z.number().nullable(),
});

export type LogEntry = z.infer<typeof logEntrySchema>;

/** The notifications that were recently sent or are scheduled. A damaged entry is dropped alone. */
export const notificationLogRepo = createRecordRepo<LogEntry[]>({
  name: 'notification-log',
  schema: z
    .array(logEntrySchema.nullable().catch(null))
    .transform((entries) => entries.filter((entry) => entry !== null)),
  defaultValue: [],
});
