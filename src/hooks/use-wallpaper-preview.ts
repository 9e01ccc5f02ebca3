import { useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import type { Forecast } from '@/services/forecast/forecast';
import type { Place } from '@/services/places/place';
import { buildSceneFrame } from '@/services/scene/build-scene-frame';
import type { SceneFrame } from '@/services/scene/scene-format';
import { getSkyColors, type SkyColors } from '@/services/scene/sky-colors';
import {
  buildPreviewTimeline,
  snapToFrame,
  type PreviewTimeline,
} from '@/services/wallpaper/preview-timeline';
import { useNow } from '@/stores/device-store';
import { useWallpaperStore } from '@/stores/wallpaper-store';

import { useActiveScene } from './use-active-scene';
import { useFormatter } from './use-formatter';

interface WallpaperPreview {
  timeline: PreviewTimeline;
  instant: number;
  selectInstant: (instant: number) => void;
  /** Follows `instant` at low priority, so that drawing never holds up the slider. */
  frame: SceneFrame;
  sky: SkyColors;
}

/** The wallpaper at an instant of the next 24 hours. It returns to now when the screen is left. */
export function useWallpaperPreview(place: Place, forecast: Forecast | null): WallpaperPreview {
  const formatter = useFormatter();
  const now = useNow();
  const captionPosition = useWallpaperStore((settings) => settings.textPosition);
  const timeline = useMemo(
    () => buildPreviewTimeline({ place, forecast, now }),
    [place, forecast, now],
  );

  const [selectedInstant, setSelectedInstant] = useState<number | null>(null);
  useFocusEffect(useCallback(() => () => setSelectedInstant(null), []));
  const instant = snapToFrame(timeline, selectedInstant ?? now);

  const drawnInstant = useDeferredValue(instant);
  const scene = useActiveScene(forecast, drawnInstant);
  const frame = useMemo(
    () =>
      buildSceneFrame({
        scene,
        place,
        forecast,
        now: drawnInstant,
        formatter,
        composition: { type: 'full', captionPosition },
      }),
    [scene, place, forecast, drawnInstant, formatter, captionPosition],
  );
  const sky = useMemo(
    () => getSkyColors(place, forecast, drawnInstant),
    [place, forecast, drawnInstant],
  );

  return { timeline, instant, selectInstant: setSelectedInstant, frame, sky };
}
