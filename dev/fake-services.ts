import { Platform } from 'react-native';

import { deviceLayoutDirection } from '@/device/layout-direction';
import type { Services } from '@/services/services';

import { fakeClock } from './fakes/clock';
import { createBrowserLayoutDirection } from './fakes/layout-direction';
import { fakeLocation } from './fakes/location';
import { fakeNetwork } from './fakes/network';

export const fakeServices: Services = {
  clock: fakeClock,
  network: fakeNetwork,
  location: fakeLocation,
  layoutDirection: Platform.OS === 'web' ? createBrowserLayoutDirection() : deviceLayoutDirection,
};
