import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/**
 * Returns a function that closes the calling screen. A second tap, or a call that arrives after the
 * user has left, does nothing, so it never closes another screen.
 */
export function useGoBack(): () => void {
  const isOpen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isOpen.current = true;
      return () => {
        isOpen.current = false;
      };
    }, []),
  );

  return () => {
    if (!isOpen.current) return;
    isOpen.current = false;
    // A screen that a link opened directly has none below it.
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
