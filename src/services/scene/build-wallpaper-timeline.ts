import { DAY_MS, HOUR_MS } from '@/constants/durations';
import type { Formatter } from '@/lib/formatter';
import { getLocalDate } from '@/lib/local-time';
import type { Forecast } from '@/services/forecast/forecast';
import { getUtcOffsets } from '@/services/forecast/utc-offsets';
import type { Coordinates } from '@/services/places/place';

import { buildSceneFrame } from './build-scene-frame';
import { listFrameInstants } from './frame-schedule';
import type { Scene } from './scene';
import { DEFAULT_SCENE } from './scene-catalog';
import { getSceneConditions } from './scene-conditions';
import type { CaptionPosition, SceneFrame, WallpaperTimeline } from './scene-format';
import { DAY_LEVEL } from './sky-position';
import { encodeTimeline } from './timeline-codec';
import { freezeLayer } from './tracks';

export interface WallpaperTimelineInput {
  /** The scene for a local date (YYYY-MM-DD) at the place. */
  getSceneForDate: (date: string) => Scene;
  place: Coordinates | null;
  forecast: Forecast | null;
  now: number;
  captionPosition: CaptionPosition | null;
  formatter: Formatter;
  /** When the entitlement lapses, or null if it never does. */
  lapsesAt: number | null;
}

/** A still, sunlit picture that claims no time of day or weather. */
function buildLapseFrame(scene: Scene, startsAt: number): SceneFrame {
  const { crop, palette, layers } = scene.buildPicture(
    {
      ...getSceneConditions({ place: null, forecast: null, now: startsAt }, null),
      sun: { level: DAY_LEVEL, isMorning: true, arcProgress: 0.25, arcHeight: 0.9 },
    },
    { type: 'full', captionPosition: null },
  );
  return { startsAt, crop, palette, layers: layers.map(freezeLayer), caption: null };
}

/** Frames from `now` to the end of the forecast, then one weather-free day that repeats. */
export function buildWallpaperTimeline(input: WallpaperTimelineInput): WallpaperTimeline {
  const { place, forecast, now, captionPosition, formatter, lapsesAt } = input;
  const utcOffsets = getUtcOffsets(forecast, now);
  const lastRow = forecast?.hourly.at(-1);
  const loopStartsAt = Math.max(now, lastRow ? lastRow.time + HOUR_MS : now);

  const scenesByDate = new Map<string, Scene>();
  function getSceneAt(instant: number): Scene {
    // The repeating day keeps one scene, since it cannot follow the calendar.
    const date = getLocalDate(Math.min(instant, loopStartsAt), utcOffsets);
    const scene = scenesByDate.get(date) ?? input.getSceneForDate(date);
    scenesByDate.set(date, scene);
    return scene;
  }

  function buildFrames(startsAt: number, endsAt: number, source: Forecast | null): SceneFrame[] {
    const moment = { place, forecast: source, now: startsAt };
    const composition = { type: 'full', captionPosition: source && captionPosition } as const;
    return listFrameInstants(moment, endsAt, startsAt === now).map((instant) =>
      buildSceneFrame({
        ...moment,
        now: instant,
        scene: getSceneAt(instant),
        composition,
        formatter,
      }),
    );
  }

  const frames = [
    ...(loopStartsAt > now ? buildFrames(now, loopStartsAt, forecast) : []),
    ...buildFrames(loopStartsAt, loopStartsAt + DAY_MS, null),
  ];
  // A Story scene that is already in the timeline adds no artwork to it.
  const lapseScene =
    [...scenesByDate.values()].find(({ style }) => style === 'story') ?? DEFAULT_SCENE;
  return encodeTimeline(
    frames,
    loopStartsAt,
    lapsesAt === null ? null : buildLapseFrame(lapseScene, lapsesAt),
  );
}
