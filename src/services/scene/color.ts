/** sRGB channels from 0 to 255. */
export type Rgb = readonly [red: number, green: number, blue: number];

export const WHITE: Rgb = [255, 255, 255];

/** Parses `#rrggbb`. */
export function parseColor(hex: string): Rgb {
  const value = Number.parseInt(hex.slice(1, 7), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

/** Returns `#rrggbb`, or `#rrggbbaa` when `alpha` is below 1. */
export function formatColor(color: Rgb, alpha = 1): string {
  const value = (Math.round(color[0]) << 16) | (Math.round(color[1]) << 8) | Math.round(color[2]);
  const hex = `#${value.toString(16).padStart(6, '0')}`;
  if (alpha >= 1) return hex;
  const alphaByte = Math.round(alpha * 255);
  return hex + alphaByte.toString(16).padStart(2, '0');
}

export function mixColors(from: Rgb, to: Rgb, amount: number): Rgb {
  return [
    from[0] + (to[0] - from[0]) * amount,
    from[1] + (to[1] - from[1]) * amount,
    from[2] + (to[2] - from[2]) * amount,
  ];
}

export function multiplyColors(first: Rgb, second: Rgb): Rgb {
  return [(first[0] * second[0]) / 255, (first[1] * second[1]) / 255, (first[2] * second[2]) / 255];
}

export function desaturateColor(color: Rgb, amount: number): Rgb {
  const gray = 0.3 * color[0] + 0.59 * color[1] + 0.11 * color[2];
  return mixColors(color, [gray, gray, gray], amount);
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: Rgb): number {
  return (
    0.2126 * linearizeChannel(color[0]) +
    0.7152 * linearizeChannel(color[1]) +
    0.0722 * linearizeChannel(color[2])
  );
}

function compareLuminances(first: number, second: number): number {
  const ratio = (first + 0.05) / (second + 0.05);
  return ratio > 1 ? ratio : 1 / ratio;
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(first: Rgb, second: Rgb): number {
  return compareLuminances(getLuminance(first), getLuminance(second));
}

/** WCAG's 4.5, plus a margin for 8-bit rounding. */
const TARGET_CONTRAST_RATIO = 4.6;
const OPACITY_STEP_COUNT = 25;

/** The lowest opacity of `overlay` at which `text` is readable over each of `backdrops`. */
export function getOverlayOpacity(text: Rgb, overlay: Rgb, backdrops: readonly Rgb[]): number {
  const textLuminance = getLuminance(text);
  let step = 0;
  for (const backdrop of backdrops) {
    for (; step < OPACITY_STEP_COUNT; step += 1) {
      const luminance = getLuminance(mixColors(backdrop, overlay, step / OPACITY_STEP_COUNT));
      if (compareLuminances(textLuminance, luminance) >= TARGET_CONTRAST_RATIO) break;
    }
  }
  return step / OPACITY_STEP_COUNT;
}
