import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';
import { TAKE_PROBABILITY } from '@/services/advice/rain-level';

/** A probability of precipitation as a horizontal bar. */
export function RainMeter({ probability }: { probability: number | null }): ReactElement {
  const percent = probability ?? 0;
  const isLikely = percent >= TAKE_PROBABILITY;
  return (
    <View className="h-1.5 min-w-4 flex-1 flex-row overflow-hidden rounded-full bg-muted">
      <View
        className={mergeClasses('rounded-full', isLikely ? 'bg-rain' : 'bg-rain-muted')}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
