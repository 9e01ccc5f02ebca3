import type { Track } from './scene-format';

/**
 * The opacity of a bolt and its flash: two soft pulses 0.7 s apart in every 9 s. Phase 0 is the
 * first peak, so a still shows the bolt, steadily.
 */
export const LIGHTNING_TRACK: Track = {
  property: 'opacity',
  durationMs: 9000,
  phase: 0,
  keyframes: [
    [0, 1],
    [0.05, 0.25],
    [0.08, 0.8],
    [0.18, 0],
    [0.985, 0],
    [1, 1],
  ],
};
