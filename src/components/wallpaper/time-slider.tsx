import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/text';
import { DAY_MS, HOUR_MS } from '@/constants/durations';
import { useFormatter, useIsRightToLeft } from '@/hooks/use-formatter';
import { mergeClasses } from '@/lib/class-names';
import { MINUTES_PER_HOUR, type UtcOffsets } from '@/lib/local-time';
import { snapToFrame, type PreviewTimeline } from '@/services/wallpaper/preview-timeline';

import { TimeTrack } from './time-track';

const THUMB_SIZE = 28;
const LONGEST_TIME_MINUTES = 10 * MINUTES_PER_HOUR;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** As wide as the longest time, so that the track keeps its length during a drag. */
function TimeLabel({ text }: { text: string }): ReactElement {
  const { formatClockTime } = useFormatter();
  const className = 'text-right font-semibold text-foreground tabular-nums';
  return (
    <View aria-hidden className="px-1">
      <Text variant="detail" maxFontSizeMultiplier={1.3} className={`${className} h-0 opacity-0`}>
        {formatClockTime(LONGEST_TIME_MINUTES)}
      </Text>
      <Text
        variant="detail"
        maxFontSizeMultiplier={1.3}
        className={className}
        testID="preview-time"
      >
        {text}
      </Text>
    </View>
  );
}

interface TimeSliderProps {
  timeline: PreviewTimeline;
  utcOffsets: UtcOffsets;
  instant: number;
  /** Receives the start of a frame. */
  onChange: (instant: number) => void;
}

/** Moves through the next 24 hours. The thumb follows the finger on the UI thread. */
export function TimeSlider(props: TimeSliderProps): ReactElement {
  const { timeline, utcOffsets, instant, onChange } = props;
  const { t, formatTime } = useFormatter();
  const isRightToLeft = useIsRightToLeft();
  const [travel, setTravel] = useState(1);
  const dragFraction = useSharedValue<number | null>(null);
  const fraction = (instant - timeline.startsAt) / DAY_MS;
  const isNow = instant === timeline.startsAt;
  const timeText = formatTime(instant, utcOffsets);

  function getFractionAt(x: number): number {
    'worklet';
    const fromLeft = clamp((x - THUMB_SIZE / 2) / travel, 0, 1);
    return isRightToLeft ? 1 - fromLeft : fromLeft;
  }

  function selectFraction(selectedFraction: number): void {
    onChange(snapToFrame(timeline, timeline.startsAt + selectedFraction * DAY_MS));
  }

  function stepByHour({ nativeEvent }: AccessibilityActionEvent): void {
    const stepMs = nativeEvent.actionName === 'increment' ? HOUR_MS : -HOUR_MS;
    onChange(snapToFrame(timeline, instant + stepMs));
  }

  const dragGesture = usePanGesture({
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onUpdate: (event) => {
      dragFraction.set(getFractionAt(event.x));
      scheduleOnRN(selectFraction, getFractionAt(event.x));
    },
    onFinalize: () => dragFraction.set(null),
  });
  const tapGesture = useTapGesture({
    onActivate: (event) => scheduleOnRN(selectFraction, getFractionAt(event.x)),
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  const thumbStyle = useAnimatedStyle(() => {
    const offset = (dragFraction.get() ?? fraction) * travel;
    return { transform: [{ translateX: isRightToLeft ? -offset : offset }] };
  });

  return (
    <View className="flex-row items-center gap-1">
      <Pressable
        role="button"
        disabled={isNow}
        onPress={() => onChange(timeline.startsAt)}
        testID="time-now"
        className="min-h-11 min-w-11 justify-center px-1 active:opacity-60"
      >
        <Text
          variant="detail"
          maxFontSizeMultiplier={1.3}
          className={mergeClasses('font-semibold', !isNow && 'text-primary')}
        >
          {t('common.now')}
        </Text>
      </Pressable>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={t('wallpaper.timeLabel')}
          aria-valuetext={timeText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepByHour}
          onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB_SIZE)}
          testID="time-slider"
          className="h-11 flex-1 justify-center"
        >
          <TimeTrack timeline={timeline} />
          <View className="pointer-events-none absolute inset-0 flex-row items-center">
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        </View>
      </GestureDetector>
      <TimeLabel text={timeText} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: '#ffffff',
    boxShadow: '0 1px 5px #00133380',
    outlineColor: '#ffffff',
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
});
