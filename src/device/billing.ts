import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Billing } from '@/services/billing/billing';

const APP_STORE_MANAGE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_MANAGE_URL =
  'https://play.google.com/store/account/subscriptions?sku=skysill_plus_monthly&package=app.skysill';

type NativeBilling = Record<Exclude<keyof Billing, 'manageUrl'>, () => Promise<unknown>>;

/** Swift leaves out the key of an instant that is nil. */
const optionalInstantSchema = z.number().nullable().default(null);

const storeStatusSchema = z.object({
  isSubscribed: z.boolean(),
  plusExpiresAt: optionalInstantSchema,
  isPending: z.boolean(),
  previewStartedAt: optionalInstantSchema,
});

const purchaseResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('purchased'), status: storeStatusSchema }),
  z.object({ outcome: z.literal('pending') }),
  z.object({ outcome: z.literal('cancelled') }),
]);

const priceSchema = z.string().min(1);

function getNativeBilling(): NativeBilling {
  return requireNativeModule<NativeBilling>('SkysillBilling');
}

/** Play Billing or StoreKit 2, through modules/skysill-billing. */
export const deviceBilling: Billing = {
  getPrice: async () => priceSchema.parse(await getNativeBilling().getPrice()),
  subscribe: async () => purchaseResultSchema.parse(await getNativeBilling().subscribe()),
  startPreview: async () => purchaseResultSchema.parse(await getNativeBilling().startPreview()),
  restore: async () => storeStatusSchema.parse(await getNativeBilling().restore()),
  verify: async () => storeStatusSchema.parse(await getNativeBilling().verify()),
  manageUrl: Platform.OS === 'ios' ? APP_STORE_MANAGE_URL : PLAY_MANAGE_URL,
};
