import type { Rgb } from './color';
import type { SceneConditions } from './scene-conditions';
import type { CaptionPosition, Layer, Palette, Rect } from './scene-format';

export type SceneStyle = 'story' | 'realistic';

/** What the picture is composed for: a whole screen, or the top of Today with white text on it. */
export type SceneComposition =
  | { type: 'full'; captionPosition: CaptionPosition | null }
  | { type: 'header'; isRtl: boolean };

export interface ScenePicture {
  crop: Rect;
  palette: Palette;
  layers: readonly Layer[];
  /** The lightest and darkest colours that can pass behind a caption in `TOP_CAPTION_BAND`. */
  topCaptionBackdrops: readonly Rgb[];
}

export interface Scene {
  id: string;
  style: SceneStyle;
  /** Pure: a timeline calls it once for each distinct set of conditions. */
  buildPicture: (conditions: SceneConditions, composition: SceneComposition) => ScenePicture;
}

/** The rows that a top caption of two lines covers on a phone. */
export const TOP_CAPTION_BAND = { top: 470, bottom: 880 } as const;

/** The rows of the canvas that Today's header shows. */
export const HEADER_CROP_HEIGHT = 1480;

/** The share of the header crop, from its top start corner, that Today's text may cover. */
export const HEADER_TEXT_AREA = { width: 0.6, height: 0.52 } as const;
