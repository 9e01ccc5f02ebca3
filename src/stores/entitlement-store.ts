import { getEntitlement, type Entitlement } from '@/services/billing/entitlement';
import { entitlementRepo } from '@/services/billing/entitlement.repo';

import { useNow } from './device-store';
import { createRecordStore } from './record-store';

export const useEntitlementStore = createRecordStore(entitlementRepo);

/** Follows the clock, so the preview ends on time even offline. */
export function useEntitlement(): Entitlement {
  return getEntitlement(useEntitlementStore(), useNow());
}
