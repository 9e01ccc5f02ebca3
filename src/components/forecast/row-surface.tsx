import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

interface RowSurfaceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, so that the rows of a recycled list look like one card. */
export function RowSurface({ isFirst, isLast, children }: RowSurfaceProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'mx-3 overflow-hidden border-x border-border bg-card',
        isFirst && 'rounded-t-xl border-t',
        isLast && 'rounded-b-xl border-b',
      )}
    >
      {!isFirst && <View className="mx-3 h-px bg-border" />}
      {children}
    </View>
  );
}
