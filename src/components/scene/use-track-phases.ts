import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import type { Layer } from '@/services/scene/scene-format';
import { advancePhases, listTrackTimings, type TrackPhases } from '@/services/scene/tracks';

function useIsMotionReduced(): boolean {
  // Reanimated reads the setting synchronously, but only at launch.
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

function useIsInBackground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState === 'background';
}

/** Advances the phase of every track in `layers` on the UI thread, with no React commit. */
export function useTrackPhases(
  layers: readonly Layer[],
  isAnimated: boolean,
): SharedValue<TrackPhases> {
  const phases = useSharedValue<TrackPhases>({});
  const timings = useMemo(() => listTrackTimings(layers), [layers]);
  const advance = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      phases.set(advancePhases(phases.get(), timings, timeSincePreviousFrame ?? 0));
    },
    [phases, timings],
  );
  const frameCallback = useFrameCallback(advance, false);

  const isMotionReduced = useIsMotionReduced();
  const isInBackground = useIsInBackground();
  const isRunning = isAnimated && !isMotionReduced && !isInBackground && timings.length > 0;
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);
  useEffect(() => {
    if (isMotionReduced) phases.set({});
  }, [isMotionReduced, phases]);
  return phases;
}
