import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useFormatter } from '@/hooks/use-formatter';

import { IconButton } from './icon-button';
import { Text } from './text';

const DISMISS_DISTANCE = 80;
const SLIDE = { duration: 220 };

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

function SheetPanel({ title, onClose, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useFormatter();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offsetY = useSharedValue(height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE)), [offsetY]);

  const dismissGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => offsetY.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, SLIDE));
    },
  });

  return (
    <Animated.View style={[{ maxHeight: height - insets.top - 24 }, slideStyle]}>
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        className="shrink rounded-t-3xl bg-background"
      >
        <GestureDetector gesture={dismissGesture}>
          <View className="ps-5 pe-2 pt-2 pb-1">
            <View className="h-1 w-9 self-center rounded-full bg-control opacity-50" />
            <View className="flex-row items-center gap-2">
              <Text role="heading" variant="heading" className="flex-1 text-[19px] leading-[24px]">
                {title}
              </Text>
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={onClose}
                testID="sheet-close"
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView>
          <View className="gap-3 px-3" style={{ paddingBottom: insets.bottom + 16 }}>
            {children}
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

/** A bottom sheet. It closes on its button, the backdrop, a downward drag and Android's back. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement {
  const { onClose } = panelProps;
  const isFocused = useIsFocused();

  // A tap on a notification or the widget can leave the screen that owns the sheet.
  useEffect(() => {
    if (isOpen && !isFocused) onClose();
  }, [isOpen, isFocused, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isOpen}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1, justifyContent: 'flex-end' }}>
        <Pressable
          aria-hidden
          accessible={false}
          className="absolute inset-0 bg-black/50"
          onPress={onClose}
        />
        <SheetPanel {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
