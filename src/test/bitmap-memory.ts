import type { Layer, SceneFrame } from '@/services/scene/scene-format';

const BYTES_PER_PIXEL = 4;

function getPixelCount({ source, rect, tile }: Layer): number {
  if (source.type !== 'svg') return 0;
  // React Native holds a bitmap for every tile, where Android's wallpaper repeats one.
  const [, , width, height] = rect;
  const [tileWidth, tileHeight] = tile ?? [width, height];
  const tileCount = Math.ceil(width / tileWidth) * Math.ceil(height / tileHeight);
  return tileCount * tileWidth * tileHeight * source.resolution ** 2;
}

/** The bitmap memory of `frame` at 1080 x 2400, in the renderer that needs more. */
export function getBitmapMegabytes({ layers }: SceneFrame): number {
  const imagePixelCounts = new Map<string, number>();
  let pixelCount = 0;
  for (const layer of layers) {
    pixelCount += getPixelCount(layer);
    if (layer.source.type === 'image') {
      const [width, height] = layer.source.pixelSize;
      imagePixelCounts.set(layer.source.assetId, width * height);
    }
  }
  for (const imagePixelCount of imagePixelCounts.values()) pixelCount += imagePixelCount;
  return (pixelCount * BYTES_PER_PIXEL) / 1e6;
}
