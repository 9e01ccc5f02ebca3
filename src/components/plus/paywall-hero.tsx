import { useIsFocused } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SceneView } from '@/components/scene/scene-view';
import { SceneText } from '@/components/ui/scene-text';
import { useFormatter, useIsRightToLeft } from '@/hooks/use-formatter';
import { getInstantAt, MINUTES_PER_HOUR } from '@/lib/local-time';
import { getUtcOffsets } from '@/services/forecast/utc-offsets';
import { buildSceneFrame } from '@/services/scene/build-scene-frame';
import type { Scene } from '@/services/scene/scene';

/** Any date will do: without a place, every day has the same sun. */
const SHOWCASE_DATE = '2026-06-01';
/** Golden light. */
const SHOWCASE_MINUTES = 18.5 * MINUTES_PER_HOUR;

/** `scene` in its best light, whatever the hour and weather. Fills its parent. */
export function PaywallScene({ scene }: { scene: Scene }): ReactElement {
  const formatter = useFormatter();
  const isRtl = useIsRightToLeft();
  const frame = useMemo(() => {
    const utcOffsets = getUtcOffsets(null, Date.parse(SHOWCASE_DATE));
    return buildSceneFrame({
      scene,
      place: null,
      forecast: null,
      now: getInstantAt(SHOWCASE_DATE, SHOWCASE_MINUTES, utcOffsets),
      formatter,
      composition: { type: 'header', isRtl },
    });
  }, [scene, formatter, isRtl]);
  return <SceneView frame={frame} isAnimated={useIsFocused()} />;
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
