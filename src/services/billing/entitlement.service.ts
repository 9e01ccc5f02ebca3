import { MINUTE_MS, SECOND_MS } from '@/constants/durations';
import { withTimeout } from '@/lib/timeout';
import type { Services } from '@/services/services';

import { applyClock, applyPreviewStart, applyStoreStatus, getEntitlement } from './entitlement';
import { entitlementRepo, type EntitlementRecord } from './entitlement.repo';

const STORE_TIMEOUT_MS = 10 * SECOND_MS;

type BillingServices = Pick<Services, 'billing' | 'clock'>;

export type BillingOutcome =
  | 'unlocked'
  | 'cancelled'
  | 'pending'
  | 'previewUsed'
  | 'nothingToRestore'
  | 'purchaseFailed'
  | 'restoreFailed';

/** Instants count by the minute, since each write makes the wallpaper publish again. */
function serializeRecord(record: EntitlementRecord): string {
  return JSON.stringify(record, (_key, value: unknown) =>
    typeof value === 'number' ? Math.floor(value / MINUTE_MS) : value,
  );
}

let verifications = new AbortController();

/** Keeps the verifications in flight from writing their result. */
export function abortVerifications(): void {
  verifications.abort();
  verifications = new AbortController();
}

/** Asks the store for the status. If it is unreachable, the last status stays for the grace period. */
export async function verifyEntitlement({ billing, clock }: BillingServices): Promise<void> {
  const { signal } = verifications;
  const status = await withTimeout(billing.verify(), STORE_TIMEOUT_MS).catch(() => null);
  await entitlementRepo.update((current) => {
    if (signal.aborted) return current;
    const now = clock.getNow();
    const record = status ? applyStoreStatus(current, status, now) : applyClock(current, now);
    return serializeRecord(record) === serializeRecord(current) ? current : record;
  });
}

/** Rejects if the store is unreachable. */
export function fetchPrice({ billing }: Pick<Services, 'billing'>): Promise<string> {
  return withTimeout(billing.getPrice(), STORE_TIMEOUT_MS);
}

export async function subscribeToPlus(services: BillingServices): Promise<BillingOutcome> {
  const result = await services.billing.subscribe().catch(() => null);
  if (!result) return 'purchaseFailed';
  if (result.outcome === 'pending') await verifyEntitlement(services);
  if (result.outcome !== 'purchased') return result.outcome;
  if (!result.status.isSubscribed) return 'purchaseFailed';

  const now = services.clock.getNow();
  await entitlementRepo.update((current) =>
    applyStoreStatus({ ...current, purchasedAt: now }, result.status, now),
  );
  return 'unlocked';
}

export async function startPreview({ billing, clock }: BillingServices): Promise<BillingOutcome> {
  const result = await billing.startPreview().catch(() => null);
  if (!result) return 'purchaseFailed';
  if (result.outcome !== 'purchased') return result.outcome;

  // Android starts the preview without Google Play, and then reports no subscription.
  const now = clock.getNow();
  const record = await entitlementRepo.update((current) =>
    result.status.isSubscribed
      ? applyStoreStatus(current, result.status, now)
      : applyPreviewStart(current, result.status.previewStartedAt, now),
  );
  return getEntitlement(record, now).isUnlocked ? 'unlocked' : 'previewUsed';
}

export async function restorePurchases(services: BillingServices): Promise<BillingOutcome> {
  const status = await services.billing.restore().catch(() => null);
  if (!status) return 'restoreFailed';
  const now = services.clock.getNow();
  const wasUnlocked = getEntitlement(await entitlementRepo.read(), now).isUnlocked;
  const record = await entitlementRepo.update((current) => applyStoreStatus(current, status, now));
  const { isUnlocked } = getEntitlement(record, now);
  if (isUnlocked && (status.isSubscribed || !wasUnlocked)) return 'unlocked';
  return status.isPending ? 'pending' : 'nothingToRestore';
}

export async function markUpgradeToastShown(): Promise<void> {
  await entitlementRepo.update((current) => ({ ...current, isUpgradeToastShown: true }));
}
