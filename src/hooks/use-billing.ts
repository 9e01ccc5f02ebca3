import { useState } from 'react';

import {
  restorePurchases,
  startPreview,
  subscribeToPlus,
  type BillingOutcome,
} from '@/services/billing/entitlement.service';
import { reportSaveFailure } from '@/stores/toast-store';

import { useServices } from './use-services';

const ACTIONS = { subscribe: subscribeToPlus, preview: startPreview, restore: restorePurchases };

export type BillingAction = keyof typeof ACTIONS;

export interface BillingState {
  /** The action that waits for the store. */
  busyAction: BillingAction | null;
  runAction: (action: BillingAction) => void;
}

/** Runs one store action at a time. */
export function useBilling(onOutcome: (outcome: BillingOutcome) => void): BillingState {
  const services = useServices();
  const [busyAction, setBusyAction] = useState<BillingAction | null>(null);

  function runAction(action: BillingAction): void {
    if (busyAction) return;
    setBusyAction(action);
    void ACTIONS[action](services)
      .then(onOutcome, reportSaveFailure)
      .finally(() => setBusyAction(null));
  }

  return { busyAction, runAction };
}
