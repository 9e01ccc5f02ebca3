import {
  formatColor,
  getContrastRatio,
  getOverlayOpacity,
  parseColor,
  type Rgb,
  WHITE,
} from './color';
import { getSlotColor } from './palette';
import type { ScenePicture } from './scene';
import type { CaptionPosition, CaptionStyle } from './scene-format';

export const NAVY = parseColor('#0a1730');

type CaptionColors = Omit<CaptionStyle, 'position' | 'isRtl'>;

const WHITE_TEXT = { textColor: formatColor(WHITE), plateColor: formatColor(NAVY) };
const NAVY_TEXT = { textColor: formatColor(NAVY), plateColor: formatColor(WHITE) };

/** Gives 4.5:1 over any colour, and quiets the detail of a landscape behind the text. */
const LANDSCAPE_PLATE_OPACITY = 0.68;
/** Navy's contrast with the sky, above which the scene counts as bright. */
const BRIGHT_SKY_CONTRAST_RATIO = 5;

/** White or navy text, whichever reaches 4.5:1 with the fainter plate; in open sky, usually none. */
function getSkyCaptionColors(backdrops: readonly Rgb[]): CaptionColors {
  const navyPlateOpacity = getOverlayOpacity(WHITE, NAVY, backdrops);
  const whitePlateOpacity = navyPlateOpacity === 0 ? 1 : getOverlayOpacity(NAVY, WHITE, backdrops);
  return whitePlateOpacity < navyPlateOpacity
    ? { ...NAVY_TEXT, plateOpacity: whitePlateOpacity }
    : { ...WHITE_TEXT, plateOpacity: navyPlateOpacity };
}

export function getCaptionStyle(
  position: CaptionPosition,
  isRtl: boolean,
  picture: ScenePicture,
): CaptionStyle {
  if (position === 'top')
    return { position, isRtl, ...getSkyCaptionColors(picture.topCaptionBackdrops) };
  const sky = parseColor(getSlotColor(picture.palette, 'sky-middle'));
  const isBright = getContrastRatio(NAVY, sky) > BRIGHT_SKY_CONTRAST_RATIO;
  return {
    position,
    isRtl,
    ...(isBright ? NAVY_TEXT : WHITE_TEXT),
    plateOpacity: LANDSCAPE_PLATE_OPACITY,
  };
}
