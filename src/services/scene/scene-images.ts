/**
 * The Metro asset module of a WebP file in assets/scenes/realistic/. `assetId` is its path there,
 * without the extension. Only Metro provides `require.context`, so Node tools and tests cannot call this.
 */
export function getSceneImage(assetId: string): number {
  const images = require.context('../../../assets/scenes/realistic', true, /\.webp$/);
  return images<number>(`./${assetId}.webp`);
}
