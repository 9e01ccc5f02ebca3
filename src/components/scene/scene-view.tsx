import { memo, type ReactElement, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { getSlotColor } from '@/services/scene/palette';
import type { SceneFrame } from '@/services/scene/scene-format';
import type { Viewport } from '@/services/scene/scene-layout';

import { CaptionView } from './caption-view';
import { FrameView } from './frame-view';
import { useTrackPhases } from './use-track-phases';

interface SceneViewProps {
  frame: SceneFrame;
  /** False while the scene is off screen. Reduce Motion and the background also pause it. */
  isAnimated: boolean;
  /** Called when a frame with other images than the last has been drawn in full. */
  onReady?: () => void;
}

/** Frames with the same key need no further image decoded. */
function getImageKey({ layers }: SceneFrame): string {
  return layers
    .map(({ id, source }) => (source.type === 'image' ? `${id}:${source.assetId} ` : ''))
    .join('');
}

/**
 * Fills its parent with `frame`. Images decode asynchronously, so a frame that needs new ones is
 * mounted invisibly, and the previous frame stays until it is complete.
 */
export const SceneView = memo(function SceneView({
  frame,
  isAnimated,
  onReady,
}: SceneViewProps): ReactElement {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [visibleFrame, setVisibleFrame] = useState<SceneFrame | null>(null);

  const imageKey = getImageKey(frame);
  const isDrawable =
    imageKey === '' || (visibleFrame !== null && getImageKey(visibleFrame) === imageKey);
  if (isDrawable && visibleFrame !== frame) setVisibleFrame(frame);

  const mountedFrames = useMemo(
    () => (isDrawable || visibleFrame === null ? [frame] : [frame, visibleFrame]),
    [frame, isDrawable, visibleFrame],
  );
  const phases = useTrackPhases((visibleFrame ?? frame).layers, isAnimated);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0)
      setViewport({ width: layout.width, height: layout.height });
  }

  function showFrame(readyFrame: SceneFrame): void {
    setVisibleFrame(readyFrame);
    onReady?.();
  }

  return (
    <View
      testID="scene"
      onLayout={handleLayout}
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: getSlotColor(frame.palette, 'sky-top'),
          direction: 'ltr',
          overflow: 'hidden',
          pointerEvents: 'none',
        },
      ]}
    >
      {viewport &&
        mountedFrames.map((mountedFrame) => (
          <FrameView
            key={getImageKey(mountedFrame)}
            frame={mountedFrame}
            viewport={viewport}
            phases={phases}
            isVisible={mountedFrame === visibleFrame}
            onReady={() => showFrame(mountedFrame)}
          />
        ))}
      {viewport && visibleFrame?.caption && (
        <CaptionView caption={visibleFrame.caption} viewport={viewport} />
      )}
    </View>
  );
});
