import { useIsFocused } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SceneView } from '@/components/scene/scene-view';
import { useFormatter, useIsRightToLeft } from '@/hooks/use-formatter';
import type { Forecast } from '@/services/forecast/forecast';
import type { Place } from '@/services/places/place';
import { buildSceneFrame } from '@/services/scene/build-scene-frame';
import type { Scene } from '@/services/scene/scene';
import { useNow } from '@/stores/device-store';

/** The scene continues behind the rounded corners of the panel below it. */
const PANEL_OVERLAP = 12;

interface HeaderSceneProps {
  scene: Scene;
  place: Place | null;
  forecast: Forecast | null;
  /** From the top of the screen to the panel. */
  height: number;
}

/** The live scene at the top of a screen, behind its content. */
export function HeaderScene({ scene, place, forecast, height }: HeaderSceneProps): ReactElement {
  const formatter = useFormatter();
  const isRtl = useIsRightToLeft();
  const now = useNow();
  const frame = useMemo(
    () =>
      buildSceneFrame({
        scene,
        place,
        forecast,
        now,
        formatter,
        composition: { type: 'header', isRtl },
      }),
    [scene, place, forecast, now, formatter, isRtl],
  );
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 top-0"
      style={{ height: height + PANEL_OVERLAP }}
    >
      <SceneView frame={frame} isAnimated={useIsFocused()} />
    </View>
  );
}
