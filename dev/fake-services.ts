import { Platform } from 'react-native';

import { deviceLayoutDirection } from '@/device/layout-direction';
import type { Services } from '@/services/services';

import { fakeBilling } from './fakes/billing';
import { fakeClock } from './fakes/clock';
import { createBrowserLayoutDirection } from './fakes/layout-direction';
import { fakeLocation } from './fakes/location';
import { fakeNetwork } from './fakes/network';
import { getFakeWallpaperHost } from './fakes/wallpaper';
import { fakeWidget } from './fakes/widget';

export const fakeServices: Services = {
  clock: fakeClock,
  network: fakeNetwork,
  location: fakeLocation,
  layoutDirection: Platform.OS === 'web' ? createBrowserLayoutDirection() : deviceLayoutDirection,
  billing: fakeBilling,
  // The choice of host is stored, and not yet loaded when this module runs.
  get wallpaper() {
    return getFakeWallpaperHost();
  },
  widget: fakeWidget,
};
