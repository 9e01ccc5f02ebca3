import { NAVY } from './caption-style';
import { getOverlayOpacity, mixColors, type Rgb, WHITE } from './color';
import { getScrimColor, SCRIM_SLOT } from './header-scrim';
import { TOP_CAPTION_BAND } from './scene';
import { type GradientSource, type Layer, SCENE_WIDTH } from './scene-format';
import { quantize } from './scene-math';

/** The palette slot that holds `getPaleScrimColor`. */
export const PALE_SCRIM_SLOT = 'sky-pale';

/** No layer or one, and the colours behind the caption once it is drawn. */
export interface CaptionScrim {
  layers: Layer[];
  backdrops: readonly Rgb[];
}

const SCRIM_HEIGHT = 1300;
/** White text is kept unless navy text needs this much less scrim. */
const WHITE_TEXT_PREFERENCE = 0.12;

function createScrimSource(slot: string, topOpacity: number): GradientSource {
  const stops = [
    { offset: 0, opacity: topOpacity },
    { offset: quantize(TOP_CAPTION_BAND.top / SCRIM_HEIGHT, 100), opacity: 1 },
    { offset: quantize(TOP_CAPTION_BAND.bottom / SCRIM_HEIGHT, 100), opacity: 1 },
    { offset: 1, opacity: 0 },
  ];
  return { type: 'gradient', stops: stops.map((stop) => ({ ...stop, slot })) };
}

const DEEP_SOURCE = createScrimSource(SCRIM_SLOT, 1);
const PALE_SOURCE = createScrimSource(PALE_SCRIM_SLOT, 0.3);

export function getPaleScrimColor(skyMiddle: Rgb): Rgb {
  return mixColors(skyMiddle, WHITE, 0.6);
}

/**
 * Deepens or lightens the whole upper sky, whichever changes it less, until a top caption is readable
 * over `backdrops` without a plate.
 */
export function buildCaptionScrim(
  backdrops: readonly Rgb[],
  sky: { skyTop: Rgb; skyMiddle: Rgb },
): CaptionScrim {
  const deepColor = getScrimColor(sky.skyTop);
  const deepOpacity = getOverlayOpacity(WHITE, deepColor, backdrops);
  if (deepOpacity === 0) return { layers: [], backdrops };
  const paleColor = getPaleScrimColor(sky.skyMiddle);
  const paleOpacity = getOverlayOpacity(NAVY, paleColor, backdrops);
  if (paleOpacity === 0) return { layers: [], backdrops };

  const { source, color, opacity } =
    deepOpacity <= paleOpacity + WHITE_TEXT_PREFERENCE
      ? { source: DEEP_SOURCE, color: deepColor, opacity: deepOpacity }
      : { source: PALE_SOURCE, color: paleColor, opacity: paleOpacity };
  return {
    layers: [
      { id: 'caption-scrim', source, rect: [0, 0, SCENE_WIDTH, SCRIM_HEIGHT], opacity, tracks: [] },
    ],
    backdrops: backdrops.map((backdrop) => mixColors(backdrop, color, opacity)),
  };
}
