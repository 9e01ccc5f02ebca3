import { isRightToLeft } from '@/constants/languages';
import type { Formatter } from '@/lib/formatter';
import { useDisplayStore } from '@/stores/display-store';

/** Returns the translator and the number formats for the user's language, units and clock. */
export function useFormatter(): Formatter {
  return useDisplayStore((state) => state.formatter);
}

export function useIsRightToLeft(): boolean {
  return useDisplayStore((state) => isRightToLeft(state.options.language));
}
