/** Exports the PNG files of the app icon, splash and store icon from the groups of brand.svg. */
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

interface BrandImage {
  name: string;
  /** Defaults to `BRAND_DIRECTORY`. */
  directory?: string;
  pixelSize: number;
  /** The ids of the groups to draw, back to front, each with its scale about the centre. */
  layers: Record<string, number>;
}

const BRAND_DIRECTORY = 'assets/brand';
/** Keeps the logo inside the 66 dp safe circle of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.68;

const IMAGES: BrandImage[] = [
  { name: 'icon', pixelSize: 1024, layers: { background: 1, rain: 1, logo: 1 } },
  { name: 'adaptive-background', pixelSize: 1024, layers: { background: 1, rain: ADAPTIVE_SCALE } },
  { name: 'adaptive-foreground', pixelSize: 1024, layers: { logo: ADAPTIVE_SCALE } },
  { name: 'adaptive-monochrome', pixelSize: 1024, layers: { glyph: ADAPTIVE_SCALE } },
  { name: 'splash', pixelSize: 1024, layers: { disc: 1, rain: 0.88, logo: 1 } },
  { name: 'notification-icon', pixelSize: 96, layers: { glyph: 1.16 } },
  {
    name: 'icon',
    directory: 'fastlane/metadata/android/en-US/images',
    pixelSize: 512,
    layers: { background: 1, rain: 1, logo: 1 },
  },
];

const source = readFileSync(`${BRAND_DIRECTORY}/brand.svg`, 'utf8');

for (const { name, directory = BRAND_DIRECTORY, pixelSize, layers } of IMAGES) {
  const elements = Object.entries(layers).map(
    ([id, scale]) =>
      `<use href="#${id}" transform="translate(512 512) scale(${scale}) translate(-512 -512)"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024"><defs>${source}</defs>${elements.join('')}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } }).render();
  writeFileSync(`${directory}/${name}.png`, image.asPng());
}
