import { useWindowDimensions } from 'react-native';

/** The narrowest window, in points at the default font size, that fits text beside other content. */
const MIN_ROW_WIDTH = 300;

/** True when the font is so large for the window that a row must stack to keep its words whole. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
