import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { SECOND_MS } from '@/constants/durations';
import { useFormatter } from '@/hooks/use-formatter';
import { hideToast, useToastStore, type Toast } from '@/stores/toast-store';

const TOAST_DURATION_MS = 7 * SECOND_MS;
/** Reaching the action takes many swipes with a screen reader. */
const SCREEN_READER_DURATION_MS = 30 * SECOND_MS;
const TAB_BAR_CLEARANCE = 76;

const styles = StyleSheet.create({
  host: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'box-none' },
});

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const insets = useSafeAreaInsets();
  const [durationMs, setDurationMs] = useState(TOAST_DURATION_MS);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) =>
      setDurationMs(isEnabled && toast.action ? SCREEN_READER_DURATION_MS : TOAST_DURATION_MS),
    );
  }, [toast]);

  useEffect(() => {
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  const { message, action } = toast;
  return (
    <View
      testID="toast"
      className="mx-3 min-h-12 flex-row items-center rounded-xl border border-background bg-foreground"
      style={{ marginBottom: insets.bottom + TAB_BAR_CLEARANCE }}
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

/** Keeps the toast above the keyboard, which opens with Search when the last place is deleted. */
export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);
  const { language } = useFormatter();

  // A toast holds translated text, so it ends with its language.
  useEffect(() => hideToast, [language]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {toast && <ToastView toast={toast} />}
    </KeyboardAvoidingView>
  );
}
