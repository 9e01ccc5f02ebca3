import type { Size, SvgSource } from '../scene-format';
import type { Artwork } from './story-scene';

export function createArtSource(art: Artwork, resolution = 1): SvgSource {
  return { type: 'svg', svg: art.svg, resolution };
}

/** Wraps `markup` that is drawn in code, such as rain and stars. */
export function createSvgSource([width, height]: Size, markup: string, resolution = 1): SvgSource {
  const root = `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 ${width} ${height}' preserveAspectRatio='none'>`;
  return { type: 'svg', svg: `${root}${markup}</svg>`, resolution };
}
