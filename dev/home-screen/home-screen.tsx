import { useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { SceneView } from '@/components/scene/scene-view';
import { WidgetPreview } from '@/components/widget/widget-preview';
import { MINUTE_MS } from '@/constants/durations';
import type { WallpaperTimeline } from '@/services/scene/scene-format';
import { decodeTimelineFrame, selectTimelineFrame } from '@/services/scene/timeline-codec';
import { getWidgetEntryAt } from '@/services/widget/widget-timeline';

import { useDevStore } from '../dev-store';
import { fakeClock } from '../fakes/clock';
import { useFakeWallpaperStore } from '../fakes/wallpaper';
import { useFakeWidgetStore } from '../fakes/widget';
import { PanelButton } from '../panel/panel-controls';

/** The end of the present minute, which is never before a timeline published within it. */
function getMinuteEnd(): number {
  return (Math.floor(fakeClock.getNow() / MINUTE_MS) + 1) * MINUTE_MS - 1;
}

function subscribeToClock(listener: () => void): () => void {
  return fakeClock.subscribe(listener);
}

function Wallpaper({ timeline, now }: { timeline: WallpaperTimeline; now: number }): ReactElement {
  const timelineFrame = selectTimelineFrame(timeline, now);
  const frame = useMemo(
    () => decodeTimelineFrame(timeline, timelineFrame),
    [timeline, timelineFrame],
  );
  const isLapsed = timelineFrame === timeline.lapseFrame;
  return (
    <View testID={isLapsed ? 'static-wallpaper' : 'live-wallpaper'} style={StyleSheet.absoluteFill}>
      <SceneView frame={frame} isAnimated />
    </View>
  );
}

/** Draws the published wallpaper and widget timelines, as a launcher would at the fake clock. */
export function HomeScreen({ onClose }: { onClose: () => void }): ReactElement {
  const now = useSyncExternalStore(subscribeToClock, getMinuteEnd);
  const isWallpaperActive = useDevStore((state) => state.isWallpaperActive);
  const wallpaperTimeline = useFakeWallpaperStore((state) => state.timeline);
  const widgetTimeline = useFakeWidgetStore((state) => state.timeline);
  const entry = widgetTimeline && getWidgetEntryAt(widgetTimeline, now);

  const timeline = isWallpaperActive ? wallpaperTimeline : null;
  const hasTopCaption = timeline?.captionStyles[0]?.position === 'top';
  return (
    <View testID="home-screen" dir="ltr" style={styles.screen}>
      {timeline && <Wallpaper timeline={timeline} now={now} />}
      <View style={[styles.widgets, hasTopCaption && styles.belowCaption]}>
        {entry && <WidgetPreview entry={entry} size="medium" />}
        {entry && <WidgetPreview entry={entry} size="small" />}
        {!entry && <Text style={styles.note}>No widget timeline is published</Text>}
        {!timeline && <Text style={styles.note}>Skysill is not the wallpaper</Text>}
      </View>
      <View style={styles.dock}>
        <PanelButton label="Back to the panel" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: '#3a4b63' },
  widgets: { flex: 1, gap: 14, paddingHorizontal: 26, paddingTop: 48 },
  belowCaption: { justifyContent: 'flex-end', paddingBottom: 14 },
  note: { color: '#ffffff', fontSize: 14 },
  dock: { alignItems: 'center', paddingBottom: 28 },
});
