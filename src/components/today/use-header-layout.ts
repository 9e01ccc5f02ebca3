import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCENE_HEIGHT_FRACTION = 0.45;
/** A shorter window gets a smaller temperature, so that the verdict stays in view. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 740;
const TEXT_HEIGHTS = { full: 172, compact: 116 };
/** A scene is scaled to the width, so its skyline stands this fraction of the width above the panel. */
const SKYLINE_HEIGHT_FRACTION = 0.42;

/** Sizes the top of Today so that its text stays over open sky on a short or wide screen too. */
export function useHeaderLayout(): { isCompact: boolean; sceneHeight: number } {
  const { width, height } = useWindowDimensions();
  const isCompact = height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const textBottom = useSafeAreaInsets().top + TEXT_HEIGHTS[isCompact ? 'compact' : 'full'];
  const minHeight = textBottom + width * SKYLINE_HEIGHT_FRACTION;
  return {
    isCompact,
    sceneHeight: Math.round(Math.max(height * SCENE_HEIGHT_FRACTION, minHeight)),
  };
}
