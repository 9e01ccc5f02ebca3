import type { Services } from '@/services/services';

import { deviceBilling } from './billing';
import { deviceClock } from './clock';
import { deviceLayoutDirection } from './layout-direction';
import { deviceLocation } from './location';
import { deviceNetwork } from './network';
import { deviceNotifications } from './notifications';
import { DeviceTimePicker } from './time-picker';
import { deviceTimeZone } from './time-zone';
import { deviceWallpaper } from './wallpaper';
import { deviceWidget } from './widget';

export const deviceServices: Services = {
  clock: deviceClock,
  timeZone: deviceTimeZone,
  network: deviceNetwork,
  location: deviceLocation,
  layoutDirection: deviceLayoutDirection,
  billing: deviceBilling,
  wallpaper: deviceWallpaper,
  widget: deviceWidget,
  notifications: deviceNotifications,
  TimePicker: DeviceTimePicker,
};
