/** Returns the greatest known value, or null if every value is unknown. */
export function getMaximum(values: readonly (number | null)[]): number | null {
  let maximum: number | null = null;
  for (const value of values) {
    if (value !== null && (maximum === null || value > maximum)) maximum = value;
  }
  return maximum;
}

/** Returns the mean of the known values, or null if every value is unknown. */
export function getMean(values: readonly (number | null)[]): number | null {
  const known = values.filter((value) => value !== null);
  return known.length === 0 ? null : known.reduce((sum, value) => sum + value) / known.length;
}

/** Removes binary floating-point error, so that 9.499999999999998 compares as 9.5. */
export function roundOffFloatError(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}
