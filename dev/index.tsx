import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useSyncExternalStore, type ReactElement } from 'react';

import { Root } from '@/root';

import { useDevStore } from './dev-store';
import { fakeServices } from './fake-services';
import { DeveloperPanel } from './panel/developer-panel';

function DevRoot(): ReactElement | null {
  const { onFinishHydration, hasHydrated } = useDevStore.persist;
  if (!useSyncExternalStore(onFinishHydration, hasHydrated)) return null;
  return (
    <>
      <Root services={fakeServices} />
      <DeveloperPanel />
    </>
  );
}

registerRootComponent(DevRoot);
