/** What the store knows about this user. Instants are epoch milliseconds. */
export interface StoreStatus {
  /** True while a paid subscription is in force, the store's grace period included. */
  isSubscribed: boolean;
  /** End of a subscription that will not renew; null if it renews or the store does not say. */
  plusExpiresAt: number | null;
  /** True while a purchase waits for payment or approval. The App Store never reports it. */
  isPending: boolean;
  /** Start of the one-time preview; null if it was never started. */
  previewStartedAt: number | null;
}

export type PurchaseResult =
  | { outcome: 'purchased'; status: StoreStatus }
  | { outcome: 'pending' }
  | { outcome: 'cancelled' };

/** The app store's billing. Every method rejects when the store is unreachable or reports a failure. */
export interface Billing {
  /** Returns the monthly price, formatted by the store. */
  getPrice(): Promise<string>;
  subscribe(): Promise<PurchaseResult>;
  /**
   * Starts the preview once. A repeated call returns `purchased` with the original
   * `previewStartedAt`, which may be over 72 hours ago. On Android it works without Google Play.
   */
  startPreview(): Promise<PurchaseResult>;
  restore(): Promise<StoreStatus>;
  verify(): Promise<StoreStatus>;
  /** The store's page for managing the subscription. */
  manageUrl: string;
}
