import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { StoreStatus } from '@/services/billing/billing';

import {
  EMPTY_NOTIFICATION_CENTER,
  type NotificationCenterState,
} from './fakes/notification-center';

export const LOCATION_SCRIPTS = [
  'seoul',
  'berlin',
  'unlabelled',
  'denied',
  'blocked',
  'servicesOff',
  'timeout',
] as const;

export type LocationScript = (typeof LOCATION_SCRIPTS)[number];

export const BILLING_SCRIPTS = [
  'success',
  'pending',
  'cancelled',
  'failure',
  'slow',
  'unreachable',
] as const;

/** `still` is iOS. `unsupported` is an Android device without live wallpapers. */
export const WALLPAPER_SCRIPTS = ['live', 'still', 'unsupported'] as const;

export const EMPTY_STORE_STATUS: StoreStatus = {
  isSubscribed: false,
  plusExpiresAt: null,
  isPending: false,
  previewStartedAt: null,
};

export interface DevState extends NotificationCenterState {
  /** Added to the device clock. */
  clockOffsetMs: number;
  isOffline: boolean;
  locationScript: LocationScript;
  billingScript: (typeof BILLING_SCRIPTS)[number];
  /** The store account, which outlives the app's data. */
  storeStatus: StoreStatus;
  wallpaperScript: (typeof WALLPAPER_SCRIPTS)[number];
  isWallpaperActive: boolean;
  sharedStillCount: number;
  isPanelButtonVisible: boolean;
}

const INITIAL_STATE: DevState = {
  ...EMPTY_NOTIFICATION_CENTER,
  clockOffsetMs: 0,
  isOffline: false,
  locationScript: 'seoul',
  billingScript: 'success',
  storeStatus: EMPTY_STORE_STATUS,
  wallpaperScript: 'live',
  isWallpaperActive: false,
  sharedStillCount: 0,
  isPanelButtonVisible: true,
};

/** The state of every fake. It survives a reload, as the device's state would. */
export const useDevStore = create<DevState>()(
  persist(() => INITIAL_STATE, {
    name: 'skysill-dev/state',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

declare global {
  /** Lets Playwright flows drive the fakes. */
  var skysillDev: typeof useDevStore;
}

globalThis.skysillDev = useDevStore;
