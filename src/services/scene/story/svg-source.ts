import type { Size, SvgSource } from '../scene-format';
import type { Artwork } from './story-scene';

const sourcesByArt = new Map<Artwork, SvgSource>();

/** Returns the same object for the same arguments, which spares the timeline from comparing texts. */
export function createArtSource(art: Artwork, resolution = 1): SvgSource {
  const knownSource = sourcesByArt.get(art);
  if (knownSource?.resolution === resolution) return knownSource;
  const source: SvgSource = { type: 'svg', svg: art.svg, resolution };
  sourcesByArt.set(art, source);
  return source;
}

/** Wraps `markup` that is drawn in code, such as rain and stars. */
export function createSvgSource([width, height]: Size, markup: string, resolution = 1): SvgSource {
  const root = `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 ${width} ${height}' preserveAspectRatio='none'>`;
  return { type: 'svg', svg: `${root}${markup}</svg>`, resolution };
}
