import { type Rect, SCENE_WIDTH, type Size, type Track } from './scene-format';
import { quantize } from './scene-math';
import { createLinearTrack } from './tracks';

/** Where a cloud's leading edge may come to in the header without touching the text. */
export const HEADER_CLOUD_START_X = 860;

/** The time to drift `distance` units. Clouds keep moving slowly in still air. */
export function getDriftDurationMs(distance: number, speed: number, windSpeedKmh: number): number {
  const unitsPerSecond = speed * (5 + 0.8 * windSpeedKmh);
  return (1000 * distance) / unitsPerSecond;
}

/** In the header a cloud forms beside the text and drifts away from it. */
export function getHeaderTracks(
  cloud: { speed: number; phase: number },
  isRtl: boolean,
  windSpeedKmh: number,
): Track[] {
  const distance = SCENE_WIDTH - HEADER_CLOUD_START_X;
  const drift = createLinearTrack('translateX', {
    from: 0,
    to: isRtl ? -distance : distance,
    durationMs: getDriftDurationMs(distance, cloud.speed, windSpeedKmh),
    phase: quantize(0.12 + (cloud.phase - 0.3) * 0.8, 100),
  });
  const keyframes = [
    [0, 0],
    [0.1, 1],
    [1, 1],
  ] as const;
  return [drift, { ...drift, property: 'opacity', keyframes }];
}

/** Horizontal movement per unit of fall. Realistic has a rain sprite for each value. */
export function getSlant(windSpeedKmh: number): number {
  if (windSpeedKmh >= 40) return 0.45;
  return windSpeedKmh >= 20 ? 0.24 : 0.08;
}

/** Scrolls by one tile per loop, at `speed` units a second. */
export function createScrollTrack(
  property: Track['property'],
  tileLength: number,
  speed: number,
): Track {
  return createLinearTrack(property, {
    from: 0,
    to: tileLength,
    durationMs: (1000 * tileLength) / speed,
  });
}

/** `crop`, extended by one tile toward where the particles come from. */
export function getScrollRect([x, y, width, height]: Rect, tile: Size): Rect {
  return [x - tile[0], y - tile[1], width + tile[0], height + tile[1]];
}
