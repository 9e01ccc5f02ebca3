import { useIsFocused } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SceneView } from '@/components/scene/scene-view';
import { SceneText } from '@/components/ui/scene-text';
import { useFormatter, useIsRightToLeft } from '@/hooks/use-formatter';
import { getInstantAt, MINUTES_PER_HOUR } from '@/lib/local-time';
import { getUtcOffsets } from '@/services/forecast/utc-offsets';
import { buildSceneFrame } from '@/services/scene/build-scene-frame';
import { HEADER_TEXT_AREA, type Scene } from '@/services/scene/scene';
import { SCENE_HEIGHT, type Rect, type SceneFrame } from '@/services/scene/scene-format';
import { getSceneLayout, type Viewport } from '@/services/scene/scene-layout';

/** Any date will do: without a place, every day has the same sun. */
const SHOWCASE_DATE = '2026-06-01';
/** Golden light. */
const SHOWCASE_MINUTES = 18.5 * MINUTES_PER_HOUR;
/** From the status bar to the skyline, in points. */
const TITLE_HEIGHT = 88;

/** Lowers a header crop until only `skyHeight` points of sky remain, to show more of the land. */
function lowerCrop(crop: Rect, viewport: Viewport, skyHeight: number): Rect {
  const [x, y, width, height] = crop;
  const { scale, originY } = getSceneLayout(viewport, crop);
  const skylineY = originY + (y + HEADER_TEXT_AREA.height * height) * scale;
  const shift = Math.max(0, skylineY - skyHeight) / scale;
  return [x, Math.min(y + shift, SCENE_HEIGHT - height), width, height];
}

/** `scene` in its best light, whatever the hour and weather. */
export function PaywallScene({ scene, height }: { scene: Scene; height: number }): ReactElement {
  const formatter = useFormatter();
  const isRtl = useIsRightToLeft();
  const { width } = useWindowDimensions();
  const skyHeight = useSafeAreaInsets().top + TITLE_HEIGHT;
  const frame = useMemo((): SceneFrame => {
    const utcOffsets = getUtcOffsets(null, Date.parse(SHOWCASE_DATE));
    const header = buildSceneFrame({
      scene,
      place: null,
      forecast: null,
      now: getInstantAt(SHOWCASE_DATE, SHOWCASE_MINUTES, utcOffsets),
      formatter,
      composition: { type: 'header', isRtl },
    });
    return { ...header, crop: lowerCrop(header.crop, { width, height }, skyHeight) };
  }, [scene, formatter, isRtl, width, height, skyHeight]);
  return (
    <View aria-hidden className="absolute inset-x-0 top-0" style={{ height }}>
      <SceneView frame={frame} isAnimated={useIsFocused()} />
    </View>
  );
}

export function PaywallTitle(): ReactElement {
  const { t } = useFormatter();
  return (
    <View className="w-2/3 gap-0.5 ps-5 pt-2">
      <SceneText role="heading" variant="title">
        {t('plus.name')}
      </SceneText>
      <SceneText variant="detail" className="font-medium">
        {t('plus.headline')}
      </SceneText>
    </View>
  );
}
