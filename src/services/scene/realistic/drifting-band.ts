import { type Layer, SCENE_WIDTH, type Size } from '../scene-format';
import { createLinearTrack } from '../tracks';
import { getDriftDurationMs } from '../weather-motion';
import { getSpriteSource } from './sprite-source';

export interface DriftingBand {
  id: string;
  spriteName: string;
  y: number;
  tile: Size;
  opacity: number;
  /** Relative to the wind; nearer bands are faster. */
  speed: number;
  phase: number;
}

/** A sprite that repeats across the canvas and drifts with the wind. */
export function buildBandLayer(
  { id, spriteName, y, tile, opacity, speed, phase }: DriftingBand,
  windSpeedKmh: number,
): Layer {
  const [width, height] = tile;
  const durationMs = getDriftDurationMs(width, speed, windSpeedKmh);
  return {
    id,
    source: getSpriteSource(spriteName),
    rect: [-width, y, width + SCENE_WIDTH, height],
    tile,
    opacity,
    tracks: [createLinearTrack('translateX', { from: 0, to: width, durationMs, phase })],
  };
}
