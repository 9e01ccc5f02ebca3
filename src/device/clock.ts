import { AppState } from 'react-native';

import { MINUTE_MS } from '@/constants/durations';
import type { Clock } from '@/services/clock/clock';

export const deviceClock: Clock = {
  getNow: () => Date.now(),

  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleTick(): void {
      clearTimeout(timer);
      timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    function handleTick(): void {
      scheduleTick();
      listener();
    }

    scheduleTick();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleTick();
    });
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  },
};
