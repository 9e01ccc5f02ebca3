import { createCache } from '@/lib/cache';

import type { Keyframe, Layer, Track, TrackProperty } from './scene-format';
import { quantize } from './scene-math';

interface TrackRange {
  from: number;
  to: number;
  durationMs: number;
  phase?: number;
}

const OSCILLATION_SEGMENT_COUNT = 12;

const getCachedKeyframes = createCache<Keyframe[]>(200);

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
  const keyframes = getCachedKeyframes(`${from} ${to}`, () =>
    Array.from({ length: OSCILLATION_SEGMENT_COUNT + 1 }, (_, index): Keyframe => {
      const offset = index / OSCILLATION_SEGMENT_COUNT;
      const amount = (1 - Math.cos(2 * Math.PI * offset)) / 2;
      return [quantize(offset, 100), quantize(from + (to - from) * amount, 100)];
    }),
  );
  return { property, durationMs: Math.round(durationMs), phase, keyframes };
}

/** The running phase of each track, by layer id and property. A missing track is at its initial phase. */
export type TrackPhases = Readonly<Record<string, number>>;

export type TrackTiming = Pick<Track, 'durationMs' | 'phase'> & { key: string };

export type LayerPose = Record<TrackProperty, number>;

function getTrackKey(layerId: string, property: TrackProperty): string {
  'worklet';
  return `${layerId}/${property}`;
}

export function listTrackTimings(layers: readonly Pick<Layer, 'id' | 'tracks'>[]): TrackTiming[] {
  return layers.flatMap(({ id, tracks }) =>
    tracks.map(({ property, durationMs, phase }) => ({
      key: getTrackKey(id, property),
      durationMs,
      phase,
    })),
  );
}

/** A track keeps its running phase when its duration changes. Tracks not in `timings` are dropped. */
export function advancePhases(
  phases: TrackPhases,
  timings: readonly TrackTiming[],
  elapsedMs: number,
): TrackPhases {
  'worklet';
  const nextPhases: Record<string, number> = {};
  for (const { key, durationMs, phase } of timings) {
    nextPhases[key] = ((phases[key] ?? phase) + elapsedMs / durationMs) % 1;
  }
  return nextPhases;
}

function evaluateKeyframes(keyframes: readonly Keyframe[], phase: number): number {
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

export function getLayerPose(
  layerId: string,
  tracks: readonly Track[],
  phases: TrackPhases,
): LayerPose {
  'worklet';
  const pose: LayerPose = { translateX: 0, translateY: 0, rotate: 0, opacity: 1 };
  for (const { property, phase, keyframes } of tracks) {
    pose[property] = evaluateKeyframes(keyframes, phases[getTrackKey(layerId, property)] ?? phase);
  }
  return pose;
}

/** Replaces the tracks of `layer` with their initial pose. Rotation has no static form and is dropped. */
export function freezeLayer(layer: Layer): Layer {
  const { translateX, translateY, opacity } = getLayerPose(layer.id, layer.tracks, {});
  const [x, y, width, height] = layer.rect;
  return {
    ...layer,
    rect: [Math.round(x + translateX), Math.round(y + translateY), width, height],
    opacity: quantize(layer.opacity * opacity, 100),
    tracks: [],
  };
}
