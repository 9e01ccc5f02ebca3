import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsRightToLeft } from '@/hooks/use-formatter';

/** react-native-web resolves logical styles by the `dir` prop, which a phone ignores. */
export function BrowserDirection({ children }: { children: ReactNode }): ReactElement {
  const webProps = { dir: useIsRightToLeft() ? 'rtl' : 'ltr' };
  return (
    <View style={{ flex: 1 }} {...webProps}>
      {children}
    </View>
  );
}
