import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { formatColor, parseColor } from '@/services/scene/color';
import { applyPalette, formatCssGradient } from '@/services/scene/palette';
import type { Caption, Layer, Palette, SceneFrame, Source } from '@/services/scene/scene-format';
import { getCaptionLayout, getSceneLayout, type Viewport } from '@/services/scene/scene-layout';
import { advancePhases, getLayerPose, listTrackTimings } from '@/services/scene/tracks';

const IMAGE_DIRECTORY = 'assets/scenes/realistic';

function getCssImage(source: Source, palette: Palette): string {
  if (source.type === 'gradient') return formatCssGradient(source, palette);
  if (source.type === 'image') {
    return `url(${pathToFileURL(resolve(IMAGE_DIRECTORY, `${source.assetId}.webp`)).href})`;
  }
  return `url(data:image/svg+xml;base64,${btoa(applyPalette(source.svg, palette))})`;
}

function renderLayer(layer: Layer, palette: Palette, scale: number, elapsedMs: number): string {
  const phases = advancePhases({}, listTrackTimings([layer]), elapsedMs);
  const pose = getLayerPose(layer.id, layer.tracks, phases);
  const toPixels = (...lengths: readonly number[]): string =>
    lengths.map((length) => `${length * scale}px`).join(' ');

  const [x, y, width, height] = layer.rect;
  const [pivotX, pivotY] = layer.pivot ?? [x + width / 2, y + height / 2];
  const size = layer.tile ? toPixels(...layer.tile) : '100% 100% no-repeat';
  return `<div style="position:absolute; left:${toPixels(x)}; top:${toPixels(y)};
    width:${toPixels(width)}; height:${toPixels(height)};
    background:${getCssImage(layer.source, palette)} 0 0 / ${size};
    opacity:${layer.opacity * pose.opacity};
    transform-origin:${toPixels(pivotX - x, pivotY - y)};
    translate:${toPixels(pose.translateX, pose.translateY)};
    rotate:${pose.rotate}deg"></div>`;
}

function renderCaption({ temperature, line, style }: Caption, viewport: Viewport): string {
  const layout = getCaptionLayout(viewport, style);
  return `<div style="position:absolute; left:${layout.centerX}px; top:${layout.centerY}px;
    translate:-50% -50%; width:max-content; max-width:${layout.maxTextWidth}px; text-align:center;
    padding:${layout.paddingY}px ${layout.paddingX}px; border-radius:${layout.cornerRadius}px;
    color:${style.textColor}; background:${formatColor(parseColor(style.plateColor), layout.plateOpacity)}">
    <div style="font-weight:300; font-size:${layout.temperatureFontSize}px; line-height:${layout.temperatureLineHeight}px">${temperature}</div>
    <div style="white-space:pre-line; font-weight:500; font-size:${layout.lineFontSize}px; line-height:${layout.lineHeight}px">${line}</div>
  </div>`;
}

/** A still of `frame`, `elapsedMs` into its animation. `overlayHtml` goes on top. */
export function renderFrameHtml(
  frame: SceneFrame,
  viewport: Viewport,
  elapsedMs = 0,
  overlayHtml = '',
): string {
  const { scale, originX, originY } = getSceneLayout(viewport, frame.crop);
  const layers = frame.layers.map((layer) => renderLayer(layer, frame.palette, scale, elapsedMs));
  return `<div style="position:relative; overflow:hidden; width:${viewport.width}px; height:${viewport.height}px">
    <div style="position:absolute; left:${originX}px; top:${originY}px">${layers.join('')}</div>
    ${frame.caption ? renderCaption(frame.caption, viewport) : ''}${overlayHtml}
  </div>`;
}
