import {
  type CaptionPosition,
  type CaptionStyle,
  type Rect,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './scene-format';

export interface Viewport {
  width: number;
  height: number;
}

/** A scene point (x, y) appears at (originX + x * scale, originY + y * scale). */
export interface SceneLayout {
  scale: number;
  originX: number;
  originY: number;
}

export interface CaptionLayout {
  centerX: number;
  centerY: number;
  maxTextWidth: number;
  temperatureFontSize: number;
  temperatureLineHeight: number;
  lineFontSize: number;
  lineHeight: number;
  paddingX: number;
  paddingY: number;
  cornerRadius: number;
  plateOpacity: number;
}

const CAPTION_CENTER_FRACTIONS: Record<CaptionPosition, number> = {
  top: 0.28,
  center: 0.5,
  bottom: 0.8,
};

/** Gives a contrast of 4.5:1 over any backdrop. */
const WIDE_VIEWPORT_PLATE_OPACITY = 0.62;

/** Scales `crop` to cover `viewport`, anchored at the bottom. `pan` 0 shows its left edge, 1 its right. */
export function getSceneLayout(viewport: Viewport, crop: Rect, pan = 0.5): SceneLayout {
  const [x, y, width, height] = crop;
  const scale = Math.max(viewport.width / width, viewport.height / height);
  return {
    scale,
    originX: (viewport.width - width * scale) * pan - x * scale,
    originY: viewport.height - (y + height) * scale,
  };
}

export function getCaptionLayout(
  viewport: Viewport,
  { position, plateOpacity }: Pick<CaptionStyle, 'position' | 'plateOpacity'>,
): CaptionLayout {
  const unit = Math.min(viewport.width, viewport.height / 2) / 100;
  const temperatureFontSize = (position === 'bottom' ? 12 : 20) * unit;
  // A wide viewport crops the sky, so the caption covers another area than `plateOpacity` assumes.
  const isWide = viewport.width * SCENE_HEIGHT > viewport.height * SCENE_WIDTH;
  return {
    centerX: viewport.width / 2,
    centerY: viewport.height * CAPTION_CENTER_FRACTIONS[position],
    maxTextWidth: 82 * unit,
    temperatureFontSize,
    temperatureLineHeight: 1.1 * temperatureFontSize,
    lineFontSize: 4 * unit,
    lineHeight: 5.5 * unit,
    paddingX: 5 * unit,
    paddingY: 2.5 * unit,
    cornerRadius: 5 * unit,
    plateOpacity: isWide ? Math.max(plateOpacity, WIDE_VIEWPORT_PLATE_OPACITY) : plateOpacity,
  };
}
