import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `effect` on a mount in the foreground, and each time the app returns there. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    // iOS mounts the screens when it launches the app for a background task.
    if (AppState.currentState !== 'background') runEffect();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runEffect();
    });
    return () => subscription.remove();
  }, []);
}
