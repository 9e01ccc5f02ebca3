import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/class-names';
import { useDisplayStore } from '@/stores/display-store';

/** The first column of an hourly row, wide enough for "오전 10시" on a 12-hour clock. */
export function HourLabel({ time }: { time: string }): ReactElement {
  const uses24HourClock = useDisplayStore((state) => state.options.uses24HourClock);
  return (
    <Text
      className={mergeClasses(
        'text-[15px] tabular-nums',
        uses24HourClock ? 'min-w-13' : 'min-w-17',
      )}
    >
      {time}
    </Text>
  );
}
