import type { SceneComposition } from './scene';
import {
  type Layer,
  type Rect,
  SCENE_WIDTH,
  type Size,
  type Source,
  type Track,
} from './scene-format';
import { quantize } from './scene-math';
import type { SceneWeather } from './scene-weather';
import { createLinearTrack } from './tracks';
import { getDriftDurationMs } from './weather-motion';

/** Where a separate cloud travels, in either style. */
export interface DriftingCloud {
  width: number;
  /** The top edge: by default, clear of a top caption, and relative to the header crop (null: absent). */
  y: { open: number; aroundCaption: number; header: number | null };
  /** Relative to the wind; nearer clouds are faster. */
  speed: number;
  phase: number;
  /** Drawn from this cloud cover upward. */
  minCover: number;
}

interface CloudContext {
  composition: SceneComposition;
  crop: Rect;
  weather: SceneWeather;
}

/** Where a cloud's leading edge may come to in the header without touching the text. */
const HEADER_CLOUD_START_X = 860;

/** In the header a cloud forms beside the text and drifts away from it. */
function getHeaderTracks(cloud: DriftingCloud, isRtl: boolean, windSpeedKmh: number): Track[] {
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

/** Returns the layer of `cloud`, or none if the cloud cover or the composition leaves it out. */
export function buildDriftingCloudLayers(
  cloud: DriftingCloud,
  { id, source, size: [width, height] }: { id: string; source: Source; size: Size },
  { composition, crop, weather }: CloudContext,
): Layer[] {
  if (weather.cloudCover < cloud.minCover) return [];
  const layer = { id, source, opacity: 1 };

  if (composition.type === 'header') {
    if (cloud.y.header === null) return [];
    const { isRtl } = composition;
    const x = isRtl ? SCENE_WIDTH - HEADER_CLOUD_START_X - width : HEADER_CLOUD_START_X;
    const tracks = getHeaderTracks(cloud, isRtl, weather.windSpeedKmh);
    return [{ ...layer, rect: [x, crop[1] + cloud.y.header, width, height], tracks }];
  }

  const y = composition.captionPosition === 'top' ? cloud.y.aroundCaption : cloud.y.open;
  const distance = SCENE_WIDTH + width;
  const durationMs = getDriftDurationMs(distance, cloud.speed, weather.windSpeedKmh);
  const drift = createLinearTrack('translateX', {
    from: 0,
    to: distance,
    durationMs,
    phase: cloud.phase,
  });
  return [{ ...layer, rect: [-width, y, width, height], tracks: [drift] }];
}
