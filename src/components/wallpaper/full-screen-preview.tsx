import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SceneView } from '@/components/scene/scene-view';
import { IconButton } from '@/components/ui/icon-button';
import { useFormatter } from '@/hooks/use-formatter';
import type { SceneFrame } from '@/services/scene/scene-format';

interface FullScreenPreviewProps {
  frame: SceneFrame;
  isOpen: boolean;
  onClose: () => void;
  /** Floats where a home screen has its dock. */
  children: ReactNode;
}

export function FullScreenPreview(props: FullScreenPreviewProps): ReactElement {
  const { frame, isOpen, onClose, children } = props;
  const { t } = useFormatter();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isOpen}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View
          testID="full-screen-preview"
          onAccessibilityEscape={onClose}
          className="flex-1 justify-between px-3"
          style={{ paddingTop: insets.top + 4, paddingBottom: insets.bottom + 8 }}
        >
          <SceneView frame={frame} isAnimated />
          <IconButton
            icon={X}
            color="white"
            label={t('common.close')}
            onPress={onClose}
            testID="close-full-screen"
            className="self-end bg-black/40"
          />
          <View className="rounded-full bg-card px-3">{children}</View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
