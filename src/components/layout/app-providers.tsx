import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LayoutDirection, Uniwind, useUniwind } from 'uniwind';

import { useColor } from '@/hooks/use-color';
import { useIsRightToLeft } from '@/hooks/use-formatter';
import { useSettingsStore } from '@/stores/settings-store';

/** Applies the user's theme and reading direction to everything inside it. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const themeSetting = useSettingsStore((settings) => settings.theme);
  const isDark = useUniwind().theme === 'dark';
  const isRightToLeft = useIsRightToLeft();
  const background = useColor('background');
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useLayoutEffect(() => Uniwind.setTheme(themeSetting), [themeSetting]);

  return (
    // `direction` follows the language during onboarding, before the native direction is changed.
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background, direction }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LayoutDirection rtl={isRightToLeft}>
        <LocaleProvider direction={direction}>
          <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
            <SafeAreaProvider>{children}</SafeAreaProvider>
          </ThemeProvider>
        </LocaleProvider>
      </LayoutDirection>
    </GestureHandlerRootView>
  );
}
