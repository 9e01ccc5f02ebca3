import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useEntitlement } from '@/stores/entitlement-store';

/**
 * Returns a function that runs `action` with Plus. Without Plus it opens the paywall, and runs
 * `action` if the user comes back unlocked.
 */
export function useRequirePlus(): (action: () => void) => void {
  const { isUnlocked } = useEntitlement();
  const isFocused = useIsFocused();
  const pendingAction = useRef<(() => void) | null>(null);

  const settlePendingAction = useEffectEvent(() => {
    if (isUnlocked) pendingAction.current?.();
    pendingAction.current = null;
  });
  useEffect(() => {
    if (isFocused) settlePendingAction();
  }, [isFocused]);

  return (action) => {
    if (isUnlocked) return action();
    pendingAction.current = action;
    return router.navigate('/paywall');
  };
}
