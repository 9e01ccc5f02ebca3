import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/class-names';

import { TimeAxis } from './time-axis';

/** A dry interval is a dash of this height, so that it does not look like missing data. */
const DASH_HEIGHT = 4;
/** Up to this count a bar is wide enough for its label. */
const MAX_LABELLED_BAR_COUNT = 7;
const LABEL_HEIGHT = 16;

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
  label?: string;
}

interface BarChartProps extends Omit<ComponentProps<typeof TimeAxis>, 'times'> {
  bars: Bar[];
  /** The height of a bar whose `fraction` is 1. */
  maxHeight: number;
}

/** The enclosing card speaks the values, so the chart is hidden from screen readers. */
export function BarChart({ bars, maxHeight, ...axisProps }: BarChartProps): ReactElement {
  const hasLabels = bars.length <= MAX_LABELLED_BAR_COUNT && bars.some((bar) => bar.label);
  const maxBarHeight = hasLabels ? maxHeight - LABEL_HEIGHT : maxHeight;
  return (
    <View aria-hidden>
      <View className="flex-row items-end">
        {bars.map(({ time, fraction, tone, label }) => (
          <View key={time} className="flex-1 items-center px-px">
            {hasLabels && (
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.15}
                className="text-[12px] leading-[16px] font-medium"
              >
                {label}
              </Text>
            )}
            <View
              className={mergeClasses(
                'w-full rounded-[3px]',
                hasLabels && 'max-w-9',
                TONE_CLASSES[tone],
              )}
              style={{ height: Math.max(DASH_HEIGHT, fraction * maxBarHeight) }}
            />
          </View>
        ))}
      </View>
      <TimeAxis times={bars.map((bar) => bar.time)} {...axisProps} />
    </View>
  );
}
