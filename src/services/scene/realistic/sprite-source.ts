import spriteSizes from '../../../../assets/scenes/realistic/sky/sizes.json';
import type { ImageSource } from '../scene-format';

const SOURCES = new Map(
  Object.entries(spriteSizes).map(([name, [width = 0, height = 0]]): [string, ImageSource] => [
    name,
    { type: 'image', assetId: `sky/${name}`, pixelSize: [width, height] },
  ]),
);

/** `name` is a file in assets/scenes/realistic/sky/, without its extension. */
export function getSpriteSource(name: string): ImageSource {
  const source = SOURCES.get(name);
  if (!source) throw new Error(`No sky sprite has the name "${name}".`);
  return source;
}
