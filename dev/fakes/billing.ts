import { MINUTE_MS } from '@/constants/durations';
import type { Billing, PurchaseResult, StoreStatus } from '@/services/billing/billing';

import { useDevStore } from '../dev-store';
import { fakeClock } from './clock';

export function changeStoreStatus(changes: Partial<StoreStatus>): StoreStatus {
  const storeStatus = { ...useDevStore.getState().storeStatus, ...changes };
  useDevStore.setState({ storeStatus });
  return storeStatus;
}

async function connectToStore(): Promise<void> {
  const { billingScript, isOffline } = useDevStore.getState();
  if (isOffline || billingScript === 'unreachable') throw new Error('The store is unreachable');
  if (billingScript === 'slow') await new Promise((resolve) => setTimeout(resolve, MINUTE_MS));
}

async function queryStatus(): Promise<StoreStatus> {
  await connectToStore();
  return useDevStore.getState().storeStatus;
}

async function subscribe(): Promise<PurchaseResult> {
  await connectToStore();
  const { billingScript } = useDevStore.getState();
  if (billingScript === 'failure') throw new Error('billingScript is "failure"');
  if (billingScript === 'cancelled') return { outcome: 'cancelled' };
  if (billingScript === 'pending') {
    changeStoreStatus({ isPending: true });
    return { outcome: 'pending' };
  }
  const status = changeStoreStatus({ isSubscribed: true, isPending: false, plusExpiresAt: null });
  return { outcome: 'purchased', status };
}

/** As on Android, the preview needs no connection. */
async function startPreview(): Promise<PurchaseResult> {
  const previewStartedAt =
    useDevStore.getState().storeStatus.previewStartedAt ?? fakeClock.getNow();
  return { outcome: 'purchased', status: changeStoreStatus({ previewStartedAt }) };
}

export const fakeBilling: Billing = {
  getPrice: () => connectToStore().then(() => '€2.99'),
  subscribe,
  startPreview,
  restore: queryStatus,
  verify: queryStatus,
  manageUrl: 'https://example.com/subscriptions',
};
