import type { Keyframe, Track, TrackProperty } from './scene-format';
import { quantize } from './scene-math';

type TrackRange = { from: number; to: number; durationMs: number; phase?: number };

const OSCILLATION_SEGMENT_COUNT = 12;

/** Moves at constant speed from `from` to `to`, then starts again. */
export function createLinearTrack(
  property: TrackProperty,
  { from, to, durationMs, phase = 0 }: TrackRange,
): Track {
  const keyframes: Keyframe[] = [
    [0, from],
    [1, to],
  ];
  return { property, durationMs: Math.round(durationMs), phase, keyframes };
}

/** Eases from `from` at phase 0 to `to` at phase 0.5, and back. */
export function createOscillatingTrack(
  property: TrackProperty,
  { from, to, durationMs, phase = 0 }: TrackRange,
): Track {
  const keyframes = Array.from({ length: OSCILLATION_SEGMENT_COUNT + 1 }, (_, index): Keyframe => {
    const offset = index / OSCILLATION_SEGMENT_COUNT;
    const amount = (1 - Math.cos(2 * Math.PI * offset)) / 2;
    return [quantize(offset, 100), quantize(from + (to - from) * amount, 100)];
  });
  return { property, durationMs: Math.round(durationMs), phase, keyframes };
}

export function advancePhase(phase: number, elapsedMs: number, durationMs: number): number {
  'worklet';
  return (phase + elapsedMs / durationMs) % 1;
}

export function evaluateKeyframes(keyframes: readonly Keyframe[], phase: number): number {
  'worklet';
  let previousOffset = 0;
  let previousValue = 0;
  for (const [offset, value] of keyframes) {
    if (offset > phase) {
      const amount = (phase - previousOffset) / (offset - previousOffset);
      return previousValue + (value - previousValue) * amount;
    }
    previousOffset = offset;
    previousValue = value;
  }
  return previousValue;
}
