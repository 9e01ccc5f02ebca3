/** The Metro asset module of each image source, by `assetId`. Node tools must not import this file. */
const IMAGES: Record<string, number> = {};

export function getSceneImage(assetId: string): number {
  const image = IMAGES[assetId];
  if (image === undefined) throw new Error(`No scene image has the assetId "${assetId}".`);
  return image;
}
