import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutDirection } from 'uniwind';

import { MediumLayout, MessageLayout, SmallLayout } from '@/components/widget/widget-layouts';
import { WidgetSky } from '@/components/widget/widget-sky';
import type { WidgetEntry } from '@/services/widget/widget-timeline';

interface WidgetPreviewProps {
  entry: WidgetEntry;
  size: 'small' | 'medium';
}

/** A picture of the home-screen widget, at its size on a phone 390 points wide. */
export function WidgetPreview({ entry, size }: WidgetPreviewProps): ReactElement {
  const WeatherLayout = size === 'small' ? SmallLayout : MediumLayout;
  return (
    <View
      accessible
      role="img"
      aria-label={entry.spokenDescription}
      testID={`widget-${size}`}
      style={[styles.frame, styles[size]]}
    >
      <WidgetSky entry={entry} />
      <LayoutDirection rtl={entry.isRightToLeft}>
        <View style={styles.content}>
          {entry.weather === null ? (
            <MessageLayout entry={entry} />
          ) : (
            <WeatherLayout entry={entry} weather={entry.weather} />
          )}
        </View>
      </LayoutDirection>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 158, borderRadius: 22, overflow: 'hidden' },
  small: { width: 158 },
  medium: { width: 338, maxWidth: '100%' },
  content: { flex: 1, padding: 12 },
});
