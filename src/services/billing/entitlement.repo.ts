import { z } from 'zod';

import { createRecordRepo } from '@/services/storage/record.repo';

const instantSchema = z.number().nullable().catch(null);

/** The store's last answer. Each field falls back alone; the next verification repairs it. */
const entitlementRecordSchema = z.object({
  isSubscribed: z.boolean().catch(false),
  plusExpiresAt: instantSchema,
  isPending: z.boolean().catch(false),
  /** Moves back with the device clock, as does `lastVerifiedAt`. */
  previewStartedAt: instantSchema,
  lastVerifiedAt: instantSchema,
  /** The device clock at the last write. */
  lastSeenAt: instantSchema,
  /** When this device last completed a subscription purchase. */
  purchasedAt: instantSchema,
  wasSubscribed: z.boolean().catch(false),
  isUpgradeToastShown: z.boolean().catch(false),
});

export type EntitlementRecord = z.infer<typeof entitlementRecordSchema>;

export const entitlementRepo = createRecordRepo({
  name: 'entitlement',
  schema: entitlementRecordSchema,
  defaultValue: entitlementRecordSchema.parse({}),
});
