import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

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

export interface DevState {
  /** Added to the device clock. */
  clockOffsetMs: number;
  isOffline: boolean;
  locationScript: LocationScript;
  isPanelButtonVisible: boolean;
}

const INITIAL_STATE: DevState = {
  clockOffsetMs: 0,
  isOffline: false,
  locationScript: 'seoul',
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
