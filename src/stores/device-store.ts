import { create } from 'zustand';

import type { Services } from '@/services/services';

interface DeviceState {
  now: number;
  isOnline: boolean;
}

const useDeviceStore = create<DeviceState>(() => ({ now: 0, isOnline: true }));

/** Mirrors the clock and the network status in the store. Returns the function that stops it. */
export function watchDevice({ clock, network }: Pick<Services, 'clock' | 'network'>): () => void {
  const updateNow = (): void => useDeviceStore.setState({ now: clock.getNow() });
  updateNow();
  const unsubscribeClock = clock.subscribe(updateNow);
  const unsubscribeNetwork = network.subscribe((isOnline) => useDeviceStore.setState({ isOnline }));
  return () => {
    unsubscribeClock();
    unsubscribeNetwork();
  };
}

/** Returns the time, updated each minute and on return to the foreground. */
export function useNow(): number {
  return useDeviceStore((state) => state.now);
}

export function useIsOnline(): boolean {
  return useDeviceStore((state) => state.isOnline);
}
