import { deviceClock } from '@/device/clock';
import type { Clock } from '@/services/clock/clock';

import { useDevStore } from '../dev-store';

export const fakeClock: Clock = {
  getNow: () => deviceClock.getNow() + useDevStore.getState().clockOffsetMs,

  subscribe(listener) {
    const unsubscribeDevice = deviceClock.subscribe(listener);
    const unsubscribeOffset = useDevStore.subscribe((state, previous) => {
      if (state.clockOffsetMs !== previous.clockOffsetMs) listener();
    });
    return () => {
      unsubscribeDevice();
      unsubscribeOffset();
    };
  },
};
