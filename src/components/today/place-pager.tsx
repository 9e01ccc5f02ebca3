import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsRightToLeft } from '@/hooks/use-formatter';
import type { Place } from '@/services/places/place';

/** A release counts as the position that the finger would reach after this long. */
const FLING_SECONDS = 0.25;
/** A swipe shorter than this, in pages, slides back. */
const MIN_SWIPE_PAGES = 0.25;
/** How far, in pages, the first and last page follow the finger outwards. */
const OVERSCROLL_PAGES = 0.08;

interface PageProps {
  index: number;
  /** The scroll position, in pages. */
  position: SharedValue<number>;
  /** Horizontal distance from one page to the next; negative from right to left. */
  stride: number;
  children: ReactNode;
}

function Page({ index, position, stride, children }: PageProps): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * stride }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>{children}</Animated.View>;
}

interface PlacePagerProps {
  places: Place[];
  selectedIndex: number;
  onSelect: (place: Place) => void;
  renderPage: (place: Place) => ReactNode;
}

/** Mounts the selected page alone, and its neighbours only during a swipe. */
export function PlacePager(props: PlacePagerProps): ReactElement {
  const { places, selectedIndex, onSelect, renderPage } = props;
  const { width } = useWindowDimensions();
  const stride = useIsRightToLeft() ? -width : width;
  const position = useSharedValue(selectedIndex);
  const [isSwiping, setIsSwiping] = useState(false);
  const minIndex = Math.max(0, selectedIndex - 1);
  const maxIndex = Math.min(places.length - 1, selectedIndex + 1);

  useLayoutEffect(() => {
    if (!isSwiping) position.set(selectedIndex);
  }, [position, selectedIndex, isSwiping]);

  function selectIndex(index: number): void {
    const place = places[index];
    if (place) onSelect(place);
  }

  const swipeGesture = usePanGesture({
    enabled: places.length > 1,
    activeOffsetX: [-16, 16],
    failOffsetY: [-12, 12],
    onActivate: () => scheduleOnRN(setIsSwiping, true),
    onUpdate: (event) => {
      const dragged = position.get() - event.changeX / stride;
      position.set(clamp(dragged, minIndex - OVERSCROLL_PAGES, maxIndex + OVERSCROLL_PAGES));
    },
    onDeactivate: (event) => {
      const projected = position.get() - (event.velocityX * FLING_SECONDS) / stride;
      const distance = projected - selectedIndex;
      const step = Math.abs(distance) < MIN_SWIPE_PAGES ? 0 : Math.sign(distance);
      const targetIndex = clamp(selectedIndex + step, minIndex, maxIndex);
      scheduleOnRN(selectIndex, targetIndex);
      position.set(
        withTiming(targetIndex, { duration: 240 }, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    },
  });

  const isMounted = (index: number): boolean =>
    Math.abs(index - selectedIndex) <= (isSwiping ? 1 : 0);
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View className="flex-1 overflow-hidden">
        {places.map(
          (place, index) =>
            isMounted(index) && (
              <Page key={place.id} index={index} position={position} stride={stride}>
                {renderPage(place)}
              </Page>
            ),
        )}
      </View>
    </GestureDetector>
  );
}
