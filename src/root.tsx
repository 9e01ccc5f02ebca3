import '../global.css';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/services';

const routes = require.context('../app');

// The splash screen stays until the stored settings and places are loaded.
void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
