import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { TimeAxis } from './time-axis';

/** A dry interval is a dash of this height, so that it does not look like missing data. */
const DASH_HEIGHT = 4;

const TONE_CLASSES = {
  strong: 'bg-rain',
  weak: 'bg-rain-muted',
  dry: 'bg-dash',
  unknown: 'border border-dashed border-control',
};

export interface Bar {
  time: number;
  /** 0 to 1. */
  fraction: number;
  tone: keyof typeof TONE_CLASSES;
}

interface BarChartProps extends Omit<ComponentProps<typeof TimeAxis>, 'times'> {
  bars: Bar[];
  /** The height of a bar whose `fraction` is 1. */
  maxHeight: number;
}

/** The enclosing card speaks the values, so the chart is hidden from screen readers. */
export function BarChart({ bars, maxHeight, ...axisProps }: BarChartProps): ReactElement {
  return (
    <View aria-hidden>
      <View className="flex-row items-end">
        {bars.map(({ time, fraction, tone }) => (
          <View
            key={time}
            className={mergeClasses('mx-px flex-1 rounded-[3px]', TONE_CLASSES[tone])}
            style={{ height: Math.max(DASH_HEIGHT, fraction * maxHeight) }}
          />
        ))}
      </View>
      <TimeAxis times={bars.map((bar) => bar.time)} {...axisProps} />
    </View>
  );
}
