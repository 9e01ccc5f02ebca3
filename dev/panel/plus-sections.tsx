import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import { DAY_MS } from '@/constants/durations';
import type { StoreStatus } from '@/services/billing/billing';
import { entitlementRepo } from '@/services/billing/entitlement.repo';
import { verifyEntitlement } from '@/services/billing/entitlement.service';

import { BILLING_SCRIPTS, EMPTY_STORE_STATUS, useDevStore, WALLPAPER_SCRIPTS } from '../dev-store';
import { fakeServices } from '../fake-services';
import { changeStoreStatus } from '../fakes/billing';
import { HomeScreen } from '../home-screen/home-screen';
import { PanelButton, PanelSection } from './panel-controls';

function changeAccount(changes: Partial<StoreStatus>): void {
  changeStoreStatus({ isPending: false, plusExpiresAt: null, ...changes });
  void verifyEntitlement(fakeServices);
}

function resetAccount(): void {
  changeStoreStatus(EMPTY_STORE_STATUS);
  void entitlementRepo.clear();
}

export function BillingSection(): ReactElement {
  const selectedScript = useDevStore((state) => state.billingScript);
  const isSubscribed = useDevStore((state) => state.storeStatus.isSubscribed);
  return (
    <>
      <PanelSection title="Store's answer">
        {BILLING_SCRIPTS.map((billingScript) => (
          <PanelButton
            key={billingScript}
            label={billingScript}
            isSelected={billingScript === selectedScript}
            onPress={() => useDevStore.setState({ billingScript })}
          />
        ))}
      </PanelSection>
      <PanelSection title="Store account">
        <PanelButton
          label="Subscribed"
          isSelected={isSubscribed}
          onPress={() => changeAccount({ isSubscribed: true })}
        />
        <PanelButton
          label="Ends in a day"
          onPress={() =>
            changeAccount({
              isSubscribed: true,
              plusExpiresAt: fakeServices.clock.getNow() + DAY_MS,
            })
          }
        />
        <PanelButton label="Refund" onPress={() => changeAccount({ isSubscribed: false })} />
        <PanelButton label="New account" onPress={resetAccount} />
      </PanelSection>
    </>
  );
}

export function WallpaperSection(): ReactElement {
  const { wallpaperScript: selectedScript, isWallpaperActive, sharedStillCount } = useDevStore();
  const [isHomeScreenOpen, setIsHomeScreenOpen] = useState(false);
  const closeHomeScreen = (): void => setIsHomeScreenOpen(false);
  return (
    <PanelSection
      title={`Wallpaper host (reload after a change). Stills shared: ${sharedStillCount}`}
    >
      {WALLPAPER_SCRIPTS.map((wallpaperScript) => (
        <PanelButton
          key={wallpaperScript}
          label={wallpaperScript}
          isSelected={wallpaperScript === selectedScript}
          onPress={() => useDevStore.setState({ wallpaperScript })}
        />
      ))}
      <PanelButton
        label="Skysill is the wallpaper"
        isSelected={isWallpaperActive}
        onPress={() => useDevStore.setState({ isWallpaperActive: !isWallpaperActive })}
      />
      <PanelButton label="Home screen" onPress={() => setIsHomeScreenOpen(true)} />
      <Modal visible={isHomeScreenOpen} onRequestClose={closeHomeScreen}>
        <HomeScreen onClose={closeHomeScreen} />
      </Modal>
    </PanelSection>
  );
}
