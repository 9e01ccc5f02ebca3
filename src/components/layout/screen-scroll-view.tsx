import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The scrolling body of a `Screen`: a column of groups, clear of the home bar. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView>
      <View className="gap-5 px-3 pt-1" style={{ paddingBottom: insets.bottom + 16 }}>
        {children}
      </View>
    </ScrollView>
  );
}
