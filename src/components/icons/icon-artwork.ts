export interface IconPath {
  d: string;
  /** `#rrggbb`, or `currentColor` in a single-colour icon. */
  color: string;
  /** Present on a line with round caps and joins; absent on a filled shape. */
  strokeWidth?: number;
}

/** An icon flattened to paths, back to front, on a square grid. */
export interface IconArtwork {
  gridSize: number;
  paths: IconPath[];
}
