import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';

const TARGET_SEGMENT_COUNT = 4.2;
/** A time such as "11:30 AM" needs twice the room. */
const LONG_LABEL_SEGMENT_COUNT = 2;
const MAX_SHORT_LABEL_LENGTH = 6;
/** A label nearer to an end than this fraction of the axis would collide with the label there. */
const MIN_END_DISTANCE = 0.21;

function AxisLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="caption" maxFontSizeMultiplier={1.15} className="text-[12px] tabular-nums">
      {label}
    </Text>
  );
}

interface TimeAxisProps {
  /** The start of each bar. */
  times: number[];
  /** The end of the last bar. */
  endsAt: number;
  formatLabel: (instant: number) => string;
}

/** Labels a row of equal bars. Each label is centred on the edge at which its time begins. */
export function TimeAxis({ times, endsAt, formatLabel }: TimeAxisProps): ReactElement {
  const { t } = useFormatter();
  const hasLongLabels = formatLabel(endsAt).length > MAX_SHORT_LABEL_LENGTH;
  const segmentCount = hasLongLabels ? LONG_LABEL_SEGMENT_COUNT : TARGET_SEGMENT_COUNT;
  // A shorter step would drop the first label and leave the rest unevenly spaced.
  const minStep = Math.ceil(times.length * MIN_END_DISTANCE);
  const step = Math.max(minStep, Math.round(times.length / segmentCount));
  const ticks = times
    .map((time, index) => ({ time, index, fraction: index / times.length }))
    .filter(
      ({ index, fraction }) =>
        index % step === 0 && Math.min(fraction, 1 - fraction) >= MIN_END_DISTANCE,
    );

  return (
    <View className="mt-1 flex-row justify-between">
      <AxisLabel label={t('common.now')} />
      {ticks.map(({ time, fraction }) => (
        <View
          key={time}
          className="absolute -ms-12 w-24 items-center"
          style={{ insetInlineStart: `${fraction * 100}%` }}
        >
          <AxisLabel label={formatLabel(time)} />
        </View>
      ))}
      <AxisLabel label={formatLabel(endsAt)} />
    </View>
  );
}
