import { formatColor, getOverlayOpacity, parseColor, type Rgb, WHITE } from './color';
import type { CaptionPosition, CaptionStyle } from './scene-format';

export const NAVY = parseColor('#0a1730');

function createStyle(
  textColor: Rgb,
  plateColor: Rgb,
  backdrops: readonly Rgb[],
): Omit<CaptionStyle, 'position' | 'isRtl'> {
  return {
    textColor: formatColor(textColor),
    plateColor: formatColor(plateColor),
    plateOpacity: getOverlayOpacity(textColor, plateColor, backdrops),
  };
}

/** Over the landscape anything can lie behind the text, white included. */
const LANDSCAPE_STYLE = createStyle(WHITE, NAVY, [WHITE]);

/** White or navy text, whichever reaches 4.5:1 with the fainter plate; in open sky, usually none. */
export function getCaptionStyle(
  position: CaptionPosition,
  isRtl: boolean,
  topBackdrops: readonly Rgb[],
): CaptionStyle {
  if (position !== 'top') return { position, isRtl, ...LANDSCAPE_STYLE };
  const light = createStyle(WHITE, NAVY, topBackdrops);
  if (light.plateOpacity === 0) return { position, isRtl, ...light };
  const dark = createStyle(NAVY, WHITE, topBackdrops);
  return { position, isRtl, ...(dark.plateOpacity < light.plateOpacity ? dark : light) };
}
