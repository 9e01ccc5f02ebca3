export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(from: number, to: number, amount: number): number {
  return from + (to - from) * amount;
}

/** How far `value` lies from `from` (0) to `to` (1), clamped. */
export function getFraction(value: number, from: number, to: number): number {
  return clamp((value - from) / (to - from), 0, 1);
}

/** The remainder of `value / divisor`, never negative. */
export function floorMod(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** Rounds to the nearest multiple of `1 / stepsPerUnit`, so that similar frames share their data. */
export function quantize(value: number, stepsPerUnit: number): number {
  return Math.round(value * stepsPerUnit) / stepsPerUnit;
}
