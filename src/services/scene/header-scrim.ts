import { getOverlayOpacity, mixColors, parseColor, type Rgb, WHITE } from './color';
import { HEADER_TEXT_AREA } from './scene';
import type { GradientSource, Layer, Rect } from './scene-format';

/** The palette slot that holds `getScrimColor`. */
export const SCRIM_SLOT = 'sky-deep';

const SCRIM_HEIGHT_FRACTION = 0.8;
const TEXT_END_OFFSET = HEADER_TEXT_AREA.height / SCRIM_HEIGHT_FRACTION;
const DEEP_FILTER = parseColor('#000a30');

const SCRIM_SOURCE: GradientSource = {
  type: 'gradient',
  stops: [
    { offset: 0, slot: SCRIM_SLOT, opacity: 1 },
    { offset: TEXT_END_OFFSET, slot: SCRIM_SLOT, opacity: 1 },
    { offset: TEXT_END_OFFSET + 0.05, slot: SCRIM_SLOT, opacity: 0.88 },
    { offset: 0.9, slot: SCRIM_SLOT, opacity: 0.16 },
    { offset: 1, slot: SCRIM_SLOT, opacity: 0 },
  ],
};

/** A darker shade of the sky's own colour, so that the scrim reads as sky. */
export function getScrimColor(skyTop: Rgb): Rgb {
  const deepColor = mixColors(skyTop, DEEP_FILTER, 0.4);
  return [deepColor[0] * 0.6, deepColor[1] * 0.9, deepColor[2]];
}

/**
 * Deepens the top of a header `crop` until white text reaches 4.5:1 over each of `backdrops`. It
 * goes above the sky and below the sun and the separate clouds, which stay bright.
 */
export function buildHeaderScrim(crop: Rect, scrimColor: Rgb, backdrops: readonly Rgb[]): Layer {
  const [x, y, width, height] = crop;
  return {
    id: 'header-scrim',
    source: SCRIM_SOURCE,
    rect: [x, y, width, height * SCRIM_HEIGHT_FRACTION],
    opacity: getOverlayOpacity(WHITE, scrimColor, backdrops),
    tracks: [],
  };
}
