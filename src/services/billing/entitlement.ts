import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';

import type { StoreStatus } from './billing';
import type { EntitlementRecord } from './entitlement.repo';

const PREVIEW_DURATION_MS = 72 * HOUR_MS;
const GRACE_DURATION_MS = 3 * DAY_MS;
/** The store's queries can lag this far behind a purchase. */
const PURCHASE_LAG_MS = MINUTE_MS;

export type Entitlement = { isPreviewUsed: boolean; isPending: boolean } & (
  | {
      status: 'preview' | 'plus';
      isUnlocked: true;
      /** When Plus ends unless the store confirms it again. */
      lapsesAt: number;
      /** The end of the preview, or of a subscription that will not renew. */
      endsAt: number | null;
    }
  | { status: 'free'; isUnlocked: false }
  | {
      status: 'expired';
      isUnlocked: false;
      reason: 'previewEnded' | 'subscriptionEnded' | 'unverified';
    }
);

/** Notes the time. If the clock was set back, the preview and the grace period move back with it. */
export function applyClock(record: EntitlementRecord, now: number): EntitlementRecord {
  const rollbackMs = Math.max(0, (record.lastSeenAt ?? now) - now);
  const shiftInstant = (instant: number | null): number | null =>
    instant === null ? null : instant - rollbackMs;
  return {
    ...record,
    previewStartedAt: shiftInstant(record.previewStartedAt),
    lastVerifiedAt: shiftInstant(record.lastVerifiedAt),
    lastSeenAt: now,
  };
}

/** Notes the time and the preview's start. A preview that has started never starts again. */
export function applyPreviewStart(
  record: EntitlementRecord,
  startedAt: number | null,
  now: number,
): EntitlementRecord {
  const current = applyClock(record, now);
  // The App Store dates the preview by its own clock, which can be ahead of the device's.
  const clampedStartedAt = startedAt === null ? null : Math.min(startedAt, now);
  return { ...current, previewStartedAt: current.previewStartedAt ?? clampedStartedAt };
}

/** Merges the store's answer into `record`. */
export function applyStoreStatus(
  record: EntitlementRecord,
  status: StoreStatus,
  now: number,
): EntitlementRecord {
  const isJustPurchased =
    record.purchasedAt !== null && Math.abs(now - record.purchasedAt) < PURCHASE_LAG_MS;
  const isSubscribed = status.isSubscribed || isJustPurchased;
  return {
    ...applyPreviewStart(record, status.previewStartedAt, now),
    isSubscribed,
    plusExpiresAt: status.plusExpiresAt,
    isPending: status.isPending,
    lastVerifiedAt: now,
    wasSubscribed: record.wasSubscribed || isSubscribed,
    isUpgradeToastShown: record.isUpgradeToastShown && !isSubscribed,
  };
}

export function getEntitlement(storedRecord: EntitlementRecord, now: number): Entitlement {
  const record = applyClock(storedRecord, now);
  const { previewStartedAt, plusExpiresAt, lastVerifiedAt } = record;
  const flags = { isPreviewUsed: previewStartedAt !== null, isPending: record.isPending };

  const isPaidFor = record.isSubscribed && now < (plusExpiresAt ?? Infinity);
  const graceEndsAt = (lastVerifiedAt ?? -Infinity) + GRACE_DURATION_MS;
  const previewEndsAt = (previewStartedAt ?? -Infinity) + PREVIEW_DURATION_MS;

  if (isPaidFor && now < graceEndsAt) {
    const lapsesAt = Math.max(previewEndsAt, Math.min(graceEndsAt, plusExpiresAt ?? Infinity));
    return { ...flags, status: 'plus', isUnlocked: true, lapsesAt, endsAt: plusExpiresAt };
  }
  if (now < previewEndsAt) {
    const endsAt = previewEndsAt;
    return { ...flags, status: 'preview', isUnlocked: true, lapsesAt: endsAt, endsAt };
  }

  const expired = { ...flags, status: 'expired', isUnlocked: false } as const;
  if (isPaidFor) return { ...expired, reason: 'unverified' };
  if (record.wasSubscribed) return { ...expired, reason: 'subscriptionEnded' };
  if (flags.isPreviewUsed) return { ...expired, reason: 'previewEnded' };
  return { ...flags, status: 'free', isUnlocked: false };
}
