import { buildWallpaperTimeline } from '@/services/scene/build-wallpaper-timeline';
import { DEFAULT_SCENE, SCENES } from '@/services/scene/scene-catalog';
import type { WallpaperTimeline } from '@/services/scene/scene-format';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

/** A week with every weather effect and another scene each day. PublishedTimelineTest.kt reads it. */
export function buildSampleTimeline(): WallpaperTimeline {
  const now = getTestInstant('09:00');
  const forecast = buildForecast({
    now,
    hours: {
      '11-13': { weatherCode: 45 },
      '14-23': { weatherCode: 65, precipitationProbability: 90, windSpeedKmh: 50 },
      '32-40': { weatherCode: 95, precipitationProbability: 90 },
      '54-80': { weatherCode: 75, temperature: -4, snowDepthCm: 12 },
      '100-120': { weatherCode: 3, cloudCoverPercent: 100 },
    },
  });
  return buildWallpaperTimeline({
    getSceneForDate: (date) => SCENES[Number(date.slice(-2)) % SCENES.length] ?? DEFAULT_SCENE,
    place: { latitude: 48.21, longitude: 16.37 },
    forecast,
    now,
    captionPosition: 'bottom',
    formatter: buildFormatter(),
    lapsesAt: getTestInstant('09:00', 30),
  });
}
