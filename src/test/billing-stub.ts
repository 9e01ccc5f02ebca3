import type { Billing, StoreStatus } from '@/services/billing/billing';

export function buildStoreStatus(overrides: Partial<StoreStatus> = {}): StoreStatus {
  return {
    isSubscribed: false,
    plusExpiresAt: null,
    isPending: false,
    previewStartedAt: null,
    ...overrides,
  };
}

/** A store that is unreachable, except for the methods in `overrides`. */
export function buildBilling(overrides: Partial<Billing> = {}): Billing {
  const reject = () => Promise.reject(new Error('The store is unreachable'));
  return {
    getPrice: reject,
    subscribe: reject,
    startPreview: reject,
    restore: reject,
    verify: reject,
    manageUrl: '',
    ...overrides,
  };
}
