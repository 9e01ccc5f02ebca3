import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { SceneFrame } from '@/services/scene/scene-format';
import { getSceneLayout, type Viewport } from '@/services/scene/scene-layout';
import type { TrackPhases } from '@/services/scene/tracks';

import { LayerContent } from './layer-content';
import { LayerView } from './layer-view';

interface FrameViewProps {
  frame: SceneFrame;
  viewport: Viewport;
  phases: SharedValue<TrackPhases>;
  isVisible: boolean;
  /** Called once every image of `frame` has been decoded or has failed. */
  onReady: () => void;
}

export function FrameView({
  frame,
  viewport,
  phases,
  isVisible,
  onReady,
}: FrameViewProps): ReactElement {
  const [settledLayerIds, setSettledLayerIds] = useState<readonly string[]>([]);
  const isReady = frame.layers.every(
    (layer) => layer.source.type !== 'image' || settledLayerIds.includes(layer.id),
  );
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    if (isReady) reportReady();
  }, [isReady]);

  function markSettled(layerId: string): void {
    setSettledLayerIds((ids) => (ids.includes(layerId) ? ids : [...ids, layerId]));
  }

  const layout = getSceneLayout(viewport, frame.crop);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { opacity: isVisible ? 1 : 0 }]}>
      {frame.layers.map((layer) => (
        <LayerView key={layer.id} layer={layer} layout={layout} phases={phases}>
          <LayerContent
            layer={layer}
            palette={frame.palette}
            scale={layout.scale}
            onImageSettled={markSettled}
          />
        </LayerView>
      ))}
    </View>
  );
}
