// oxlint-disable-next-line no-restricted-imports -- A type only: no service renders the picker.
import type { ComponentType } from 'react';

import type { Billing } from './billing/billing';
import type { Clock } from './clock/clock';
import type { TimeZone } from './clock/time-zone';
import type { LocationProvider } from './location/location-provider';
import type { NetworkStatus } from './network/network-status';
import type { NotificationHost } from './notifications/notification-host';
import type { TimePickerProps } from './notifications/time-picker';
import type { WallpaperHost } from './wallpaper/wallpaper-host';
import type { WidgetHost } from './widget/widget-host';

export interface LayoutDirectionHost {
  /** Sets the direction of native views. On a phone, a change reloads the app. */
  setRightToLeft(isRightToLeft: boolean): void;
}

/** The device boundaries. Each entry point passes its own implementations to `Root`. */
export interface Services {
  clock: Clock;
  timeZone: TimeZone;
  network: NetworkStatus;
  location: LocationProvider;
  layoutDirection: LayoutDirectionHost;
  billing: Billing;
  wallpaper: WallpaperHost;
  widget: WidgetHost;
  notifications: NotificationHost;
  TimePicker: ComponentType<TimePickerProps>;
}
