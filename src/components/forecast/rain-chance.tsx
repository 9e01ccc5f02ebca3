import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { mergeClasses } from '@/lib/class-names';
import { TAKE_PROBABILITY } from '@/services/advice/rain-level';

interface RainChanceProps extends TextProps {
  probability: number | null;
  isMuted?: boolean;
}

/** A probability of precipitation, emphasised when it calls for an umbrella. */
export function RainChance(props: RainChanceProps): ReactElement {
  const { probability, isMuted = false, className, ...textProps } = props;
  const { formatPercent } = useFormatter();
  const isLikely = (probability ?? 0) >= TAKE_PROBABILITY;
  return (
    <Text
      variant="caption"
      className={mergeClasses(
        'tabular-nums',
        className,
        isLikely && 'font-bold text-rain',
        isMuted && 'font-medium text-muted-foreground',
      )}
      {...textProps}
    >
      {formatPercent(probability)}
    </Text>
  );
}
