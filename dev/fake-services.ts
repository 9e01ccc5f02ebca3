import { Platform } from 'react-native';

import { deviceLayoutDirection } from '@/device/layout-direction';
import { DeviceTimePicker } from '@/device/time-picker';
import { deviceTimeZone } from '@/device/time-zone';
import type { Services } from '@/services/services';

import { fakeBilling } from './fakes/billing';
import { fakeClock } from './fakes/clock';
import { createBrowserLayoutDirection } from './fakes/layout-direction';
import { fakeLocation } from './fakes/location';
import { fakeNetwork } from './fakes/network';
import { fakeNotifications } from './fakes/notifications';
import { BrowserTimePicker } from './fakes/time-picker';
import { getFakeWallpaperHost } from './fakes/wallpaper';
import { fakeWidget } from './fakes/widget';

export const fakeServices: Services = {
  clock: fakeClock,
  timeZone: deviceTimeZone,
  network: fakeNetwork,
  location: fakeLocation,
  layoutDirection: Platform.OS === 'web' ? createBrowserLayoutDirection() : deviceLayoutDirection,
  billing: fakeBilling,
  // The choice of host is stored, and not yet loaded when this module runs.
  get wallpaper() {
    return getFakeWallpaperHost();
  },
  widget: fakeWidget,
  notifications: fakeNotifications,
  TimePicker: Platform.OS === 'web' ? BrowserTimePicker : DeviceTimePicker,
};
