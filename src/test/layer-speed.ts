import type { Layer, TrackProperty } from '@/services/scene/scene-format';

/** The fastest change of `property` per second. */
function getMaxRate({ tracks }: Layer, property: TrackProperty): number {
  const track = tracks.find((candidate) => candidate.property === property);
  if (!track) return 0;
  const rates = track.keyframes.flatMap(([offset, value], index) => {
    const next = track.keyframes[index + 1];
    return next ? [Math.abs(next[1] - value) / (next[0] - offset)] : [];
  });
  return (1000 * Math.max(...rates)) / track.durationMs;
}

/** The speed by which FramePacing.kt selects the frame rate, in scene units a second. */
export function getMaxSpeed(layer: Layer): number {
  const [x, y, width, height] = layer.rect;
  const [pivotX, pivotY] = layer.pivot ?? [x + width / 2, y + height / 2];
  const radius = Math.hypot(
    Math.max(Math.abs(x - pivotX), Math.abs(x + width - pivotX)),
    Math.max(Math.abs(y - pivotY), Math.abs(y + height - pivotY)),
  );
  const translationSpeed = Math.hypot(
    getMaxRate(layer, 'translateX'),
    getMaxRate(layer, 'translateY'),
  );
  return translationSpeed + (getMaxRate(layer, 'rotate') * Math.PI * radius) / 180;
}
