import { formatColor, parseColor } from './color';
import type { GradientSource, Palette } from './scene-format';

const SLOT_PATTERN = /var\(--([a-z0-9-]+)\)/g;

export function getSlotColor(palette: Palette, slot: string): string {
  const color = palette[slot];
  if (color === undefined) throw new Error(`The palette has no slot "${slot}".`);
  return color;
}

export function listSlots(svg: string): string[] {
  return [...new Set(Array.from(svg.matchAll(SLOT_PATTERN), (match) => String(match[1])))].sort();
}

export function applyPalette(svg: string, palette: Palette): string {
  return svg.replace(SLOT_PATTERN, (_, slot: string) => getSlotColor(palette, slot));
}

export function formatCssGradient({ stops }: GradientSource, palette: Palette): string {
  const cssStops = stops.map(({ offset, slot, opacity }) => {
    const color = formatColor(parseColor(getSlotColor(palette, slot)), opacity);
    return `${color} ${(offset * 100).toFixed(2)}%`;
  });
  return `linear-gradient(to bottom, ${cssStops.join(', ')})`;
}
