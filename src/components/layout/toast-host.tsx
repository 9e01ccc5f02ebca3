import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { SECOND_MS } from '@/constants/durations';
import { hideToast, useToastStore } from '@/stores/toast-store';

const TOAST_DURATION_MS = 7 * SECOND_MS;
const TAB_BAR_CLEARANCE = 76;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      testID="toast"
      className="absolute inset-x-3 min-h-12 flex-row items-center rounded-xl bg-foreground"
      style={{ bottom: insets.bottom + TAB_BAR_CLEARANCE }}
    >
      <Text variant="detail" className="flex-1 px-4 py-3 text-background">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          testID="toast-action"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          className="min-h-12 justify-center px-4 active:opacity-60"
        >
          <Text variant="detail" className="font-bold text-background underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
