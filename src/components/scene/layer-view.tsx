import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Layer } from '@/services/scene/scene-format';
import type { SceneLayout } from '@/services/scene/scene-layout';
import { getLayerPose, type TrackPhases } from '@/services/scene/tracks';

interface LayerViewProps {
  layer: Layer;
  layout: SceneLayout;
  phases: SharedValue<TrackPhases>;
  children: ReactNode;
}

function getBoxStyle({ rect, tile }: Layer, { scale, originX, originY }: SceneLayout): ViewStyle {
  const [x, y, width, height] = rect;
  return {
    position: 'absolute',
    left: originX + x * scale,
    top: originY + y * scale,
    width: width * scale,
    height: height * scale,
    overflow: tile ? 'hidden' : 'visible',
  };
}

function MovingLayerView({ layer, layout, phases, children }: LayerViewProps): ReactElement {
  // Only these fields are copied to the UI thread; the source may be a long text.
  const { id, opacity, tracks, rect, pivot } = layer;
  const { scale } = layout;
  // A view rotates about its centre, so the pivot is expressed relative to that.
  const pivotX = pivot ? pivot[0] - rect[0] - rect[2] / 2 : 0;
  const pivotY = pivot ? pivot[1] - rect[1] - rect[3] / 2 : 0;

  const animatedStyle = useAnimatedStyle(() => {
    const pose = getLayerPose(id, tracks, phases.get());
    return {
      opacity: opacity * pose.opacity,
      transform: [
        { translateX: (pose.translateX + pivotX) * scale },
        { translateY: (pose.translateY + pivotY) * scale },
        { rotate: `${pose.rotate}deg` },
        { translateX: -pivotX * scale },
        { translateY: -pivotY * scale },
      ],
    };
  });
  return (
    <Animated.View testID={`scene-layer-${id}`} style={[getBoxStyle(layer, layout), animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/** Places `children` at the rectangle of `layer`, and moves them along its tracks. */
export function LayerView(props: LayerViewProps): ReactElement {
  const { layer, layout, children } = props;
  if (layer.tracks.length > 0) return <MovingLayerView {...props} />;
  return (
    <View
      testID={`scene-layer-${layer.id}`}
      style={[getBoxStyle(layer, layout), { opacity: layer.opacity }]}
    >
      {children}
    </View>
  );
}
