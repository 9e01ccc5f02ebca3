import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsRightToLeft } from '@/hooks/use-formatter';

/** react-native-web resolves logical styles by the `dir` prop. */
export function BrowserDirection({ children }: { children: ReactNode }): ReactElement {
  return (
    <View dir={useIsRightToLeft() ? 'rtl' : 'ltr'} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
