import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

/** A blank shape where content will appear. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={mergeClasses('rounded-md bg-muted', className)} />;
}
