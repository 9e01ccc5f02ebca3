import { useEffect } from 'react';

import { verifyEntitlement } from '@/services/billing/entitlement.service';
import { useIsOnline } from '@/stores/device-store';
import { reportSaveFailure } from '@/stores/toast-store';

import { useServices } from './use-services';

/** While `isEnabled`, asks the store for the entitlement at once and on each reconnection. */
export function useVerification(isEnabled: boolean): void {
  const services = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isEnabled && isOnline) verifyEntitlement(services).catch(reportSaveFailure);
  }, [services, isEnabled, isOnline]);
}
