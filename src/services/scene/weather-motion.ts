import type { Rect, Size, Track } from './scene-format';
import { createLinearTrack, createOscillatingTrack } from './tracks';

/** The time to drift `distance` units. Clouds keep moving slowly in still air. */
export function getDriftDurationMs(distance: number, speed: number, windSpeedKmh: number): number {
  const unitsPerSecond = speed * (5 + 0.8 * windSpeedKmh);
  return (1000 * distance) / unitsPerSecond;
}

/** Horizontal movement per unit of fall. Realistic has a rain sprite for each value. */
export function getSlant(windSpeedKmh: number): number {
  if (windSpeedKmh >= 40) return 0.45;
  return windSpeedKmh >= 20 ? 0.24 : 0.08;
}

/** Scrolls by one tile per loop, at `speed` units a second. */
function createScrollTrack(property: Track['property'], tileLength: number, speed: number): Track {
  return createLinearTrack(property, {
    from: 0,
    to: tileLength,
    durationMs: (1000 * tileLength) / speed,
  });
}

export function createRainTracks(tile: Size, fallSpeed: number, slant: number): Track[] {
  return [
    createScrollTrack('translateX', tile[0], slant * fallSpeed),
    createScrollTrack('translateY', tile[1], fallSpeed),
  ];
}

/** Flakes sway in still air, and are carried along in a wind. */
export function createSnowTracks(
  tile: Size,
  fallSpeed: number,
  windSpeedKmh: number,
  sway: { distance: number; durationMs: number },
): Track[] {
  const sideways =
    windSpeedKmh < 20
      ? createOscillatingTrack('translateX', {
          from: 0,
          to: sway.distance,
          durationMs: sway.durationMs,
        })
      : createScrollTrack('translateX', tile[0], 2.4 * getSlant(windSpeedKmh) * fallSpeed);
  return [sideways, createScrollTrack('translateY', tile[1], fallSpeed)];
}

/** `crop`, extended by one tile toward where the particles come from. */
export function getScrollRect([x, y, width, height]: Rect, tile: Size): Rect {
  return [x - tile[0], y - tile[1], width + tile[0], height + tile[1]];
}
