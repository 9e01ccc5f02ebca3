import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { LayoutDirection } from 'uniwind';

import { useDevStore } from '../dev-store';
import { ClockSection, LocationSection, NetworkSection } from './device-sections';
import { NotificationSection, RefreshSection } from './notification-sections';
import { PanelButton } from './panel-controls';
import { BillingSection, WallpaperSection } from './plus-sections';

export function DeveloperPanel(): ReactElement {
  const isButtonVisible = useDevStore((state) => state.isPanelButtonVisible);
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  return (
    <>
      {isButtonVisible && (
        <Pressable
          role="button"
          aria-label="Developer panel"
          hitSlop={12}
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <Wrench size={12} color="#ffffff" />
        </Pressable>
      )}
      <Modal visible={isOpen} onRequestClose={closePanel}>
        <LayoutDirection rtl={false}>
          <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
            <PanelButton label="Close" onPress={closePanel} />
            <ClockSection />
            <RefreshSection />
            <NetworkSection />
            <LocationSection />
            <BillingSection />
            <WallpaperSection />
            <NotificationSection onTap={closePanel} />
          </ScrollView>
        </LayoutDirection>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    paddingVertical: 12,
    paddingHorizontal: 3,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#0b111966',
  },
  panel: { backgroundColor: '#0b1119' },
  content: { gap: 20, padding: 16, paddingTop: 56 },
});
