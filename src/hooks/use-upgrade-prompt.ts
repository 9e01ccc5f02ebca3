import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { describeUpgradePrompt, type UpgradePrompt } from '@/services/billing/entitlement-text';
import { markUpgradeToastShown } from '@/services/billing/entitlement.service';
import { useEntitlement, useEntitlementStore } from '@/stores/entitlement-store';
import {
  hideToast,
  reportSaveFailure,
  showToast,
  useToastStore,
  type Toast,
} from '@/stores/toast-store';
import { useIsWallpaperActive, useWallpaperStore } from '@/stores/wallpaper-store';

import { useFormatter } from './use-formatter';
import { useVerification } from './use-verification';

export function useUpgradePrompt(): UpgradePrompt | null {
  const { t } = useFormatter();
  const entitlement = useEntitlement();
  useVerification(entitlement.status === 'expired' && entitlement.reason === 'unverified');
  return describeUpgradePrompt(entitlement, useIsWallpaperActive(), t);
}

/** Says once, on the calling screen, that Plus has ended, if that changed the scene or wallpaper. */
export function useUpgradeToast(): void {
  const { t } = useFormatter();
  const entitlement = useEntitlement();
  const isFocused = useIsFocused();
  const isShown = useEntitlementStore((record) => record.isUpgradeToastShown);
  const isAffected = useWallpaperStore(({ style, isSet }) => style !== 'story' || isSet);
  const toastRef = useRef<Toast>(null);
  // An unverified subscription is usually confirmed a moment after launch.
  const endReason =
    entitlement.status === 'expired' && entitlement.reason !== 'unverified'
      ? entitlement.reason
      : null;

  useEffect(() => {
    if (endReason === null || isShown || !isAffected || !isFocused) return;
    toastRef.current = {
      message: t(`plus.status.${endReason}`),
      action: { label: t('plus.prompt.action'), onPress: () => router.navigate('/paywall') },
    };
    showToast(toastRef.current);
    markUpgradeToastShown().catch(reportSaveFailure);
  }, [endReason, isShown, isAffected, isFocused, t]);

  // Wallpaper and Settings say the same themselves, and the toast would cover their controls.
  useEffect(() => {
    if (!isFocused && useToastStore.getState().toast === toastRef.current) hideToast();
  }, [isFocused]);
}
