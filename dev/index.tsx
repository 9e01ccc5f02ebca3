import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useSyncExternalStore, type ReactElement } from 'react';

import { Root } from '@/root';

import { BrowserDirection } from './browser-direction';
import { useDevStore } from './dev-store';
import { fakeServices } from './fake-services';
import { DeveloperPanel } from './panel/developer-panel';

function DevRoot(): ReactElement | null {
  const { onFinishHydration, hasHydrated } = useDevStore.persist;
  if (!useSyncExternalStore(onFinishHydration, hasHydrated)) return null;
  return (
    <BrowserDirection>
      <Root services={fakeServices} />
      <DeveloperPanel />
    </BrowserDirection>
  );
}

registerRootComponent(DevRoot);
