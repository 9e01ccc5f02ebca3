import { useEffect } from 'react';

import { SECOND_MS } from '@/constants/durations';
import { verifyEntitlement } from '@/services/billing/entitlement.service';
import { useIsOnline } from '@/stores/device-store';
import { reportSaveFailure } from '@/stores/toast-store';

import { useServices } from './use-services';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** While `isEnabled` and online, asks the store for the entitlement at once and then repeatedly. */
export function useVerification(isEnabled: boolean): void {
  const services = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isEnabled || !isOnline) return undefined;
    const pollStore = (): void => void verifyEntitlement(services).catch(reportSaveFailure);
    pollStore();
    const timer = setInterval(pollStore, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, isEnabled, isOnline]);
}
