import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SCENERY_ARTWORK } from '@/components/icons/artwork.generated';
import { VectorIcon } from '@/components/icons/vector-icon';
import type { WidgetEntry } from '@/services/widget/widget-timeline';

export function WidgetSky({ entry }: { entry: WidgetEntry }): ReactElement {
  const gradientId = useId();
  const hills = <VectorIcon artwork={SCENERY_ARTWORK.hills} size="100%" />;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={entry.skyTopColor} />
            <Stop offset="1" stopColor={entry.skyBottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.hills}>{hills}</View>
      <View style={[styles.hills, styles.mirrored]}>{hills}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hills: { position: 'absolute', bottom: 0, width: '100%', height: 66, opacity: 0.16 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
