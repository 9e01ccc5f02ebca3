import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useBackgroundRefresh } from '@/hooks/use-background-refresh';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { useIsRightToLeft } from '@/hooks/use-formatter';
import { useNotificationTaps } from '@/hooks/use-notification-taps';
import { usePlaceUpdates } from '@/hooks/use-place-updates';
import { useServices } from '@/hooks/use-services';
import { updateDisplayOptions } from '@/stores/display-store';
import { usePlacesStore } from '@/stores/places-store';
import { useSettingsStore } from '@/stores/settings-store';

import { ToastHost } from './toast-host';

/** Offers onboarding while no place is saved, and the rest of the app once one is. */
export function AppNavigator(): ReactElement {
  const { layoutDirection } = useServices();
  const isRightToLeft = useIsRightToLeft();
  const hasPlaces = usePlacesStore((state) => state.places.length > 0);
  const isOnLanguageStep = useSettingsStore((settings) => settings.onboardingStep === 'language');
  const isChoosingLanguage = !hasPlaces && isOnLanguageStep;

  // A change of direction reloads the app, so it waits until the language is confirmed.
  useEffect(() => {
    if (!isChoosingLanguage) layoutDirection.setRightToLeft(isRightToLeft);
  }, [layoutDirection, isRightToLeft, isChoosingLanguage]);

  useForegroundEffect(updateDisplayOptions);
  usePlaceUpdates();
  useBackgroundRefresh();
  useNotificationTaps();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Protected guard={!hasPlaces} redirectTo="(tabs)">
          <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={hasPlaces} redirectTo="onboarding">
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="search" />
          <Stack.Screen name="about" />
          <Stack.Screen name="privacy" />
          <Stack.Screen name="terms" />
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
