import type { Services } from '@/services/services';

import { deviceClock } from './clock';
import { deviceLayoutDirection } from './layout-direction';
import { deviceLocation } from './location';
import { deviceNetwork } from './network';

export const deviceServices: Services = {
  clock: deviceClock,
  network: deviceNetwork,
  location: deviceLocation,
  layoutDirection: deviceLayoutDirection,
};
