import type { Services } from '@/services/services';

import { deviceBilling } from './billing';
import { deviceClock } from './clock';
import { deviceLayoutDirection } from './layout-direction';
import { deviceLocation } from './location';
import { deviceNetwork } from './network';
import { deviceWallpaperHost } from './wallpaper';
import { deviceWidget } from './widget';

export const deviceServices: Services = {
  clock: deviceClock,
  network: deviceNetwork,
  location: deviceLocation,
  layoutDirection: deviceLayoutDirection,
  billing: deviceBilling,
  wallpaper: deviceWallpaperHost,
  widget: deviceWidget,
};
