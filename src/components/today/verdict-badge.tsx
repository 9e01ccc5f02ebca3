import type { ReactElement } from 'react';
import { View } from 'react-native';

import { VerdictIcon } from '@/components/icons/verdict-icon';
import type { VerdictIconId } from '@/constants/verdict-icons';
import { useColor, type ColorToken } from '@/hooks/use-color';

const BADGE_COLORS: Record<VerdictIconId, ColorToken> = {
  take: 'rain',
  maybe: 'maybe',
  none: 'dry',
  drizzle: 'drizzle',
  snow: 'snow',
  unknown: 'muted-foreground',
};

export function VerdictBadge({ id, size }: { id: VerdictIconId; size: number }): ReactElement {
  const backgroundColor = useColor(BADGE_COLORS[id]);
  return (
    <View
      testID={`verdict-${id}`}
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor }}
    >
      <VerdictIcon id={id} size={size * 0.64} color={useColor('primary-foreground')} />
    </View>
  );
}
