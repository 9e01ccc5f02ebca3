import { DAY_MS } from '@/constants/durations';
import type { WeatherIconId } from '@/constants/weather-icons';
import { getConditionsAt } from '@/services/forecast/forecast-rows';
import { getWeatherIconId } from '@/services/forecast/weather-code';
import { formatColor, mixColors } from '@/services/scene/color';
import { listFrameInstants } from '@/services/scene/frame-schedule';
import { getSunState, type SceneMoment } from '@/services/scene/scene-conditions';
import { getSceneWeather } from '@/services/scene/scene-weather';
import { getLighting } from '@/services/scene/sky-lighting';

const COLOR_STEP_COUNT = 72;
const ICON_COUNT = 6;

/** The next 24 hours, as the slider shows them. */
export interface PreviewTimeline {
  startsAt: number;
  /** When the wallpaper's frames start, ascending from `startsAt`. */
  frameInstants: number[];
  /** The sky at even steps, both ends included. */
  skyColors: string[];
  /** The weather in the middle of equal parts; null where the forecast has none. */
  iconIds: (WeatherIconId | null)[];
}

function getSkyColor(moment: SceneMoment): string {
  const weather = getSceneWeather(moment.forecast, moment.now);
  const { skyMiddle, skyLow } = getLighting(getSunState(moment), weather);
  return formatColor(mixColors(skyMiddle, skyLow, 0.5));
}

function getIconId({ forecast, now }: SceneMoment): WeatherIconId | null {
  const conditions = forecast && getConditionsAt(forecast, now);
  return conditions && getWeatherIconId(conditions.weatherCode, conditions.isDay);
}

export function buildPreviewTimeline(moment: SceneMoment): PreviewTimeline {
  const getMomentAt = (fraction: number): SceneMoment => ({
    ...moment,
    now: moment.now + fraction * DAY_MS,
  });
  return {
    startsAt: moment.now,
    frameInstants: listFrameInstants(moment, moment.now + DAY_MS, true),
    skyColors: Array.from({ length: COLOR_STEP_COUNT + 1 }, (_, index) =>
      getSkyColor(getMomentAt(index / COLOR_STEP_COUNT)),
    ),
    iconIds: Array.from({ length: ICON_COUNT }, (_, index) =>
      getIconId(getMomentAt((index + 0.5) / ICON_COUNT)),
    ),
  };
}

/** The start of the frame nearest to `instant`. */
export function snapToFrame({ frameInstants }: PreviewTimeline, instant: number): number {
  return frameInstants.reduce((nearest, candidate) =>
    Math.abs(candidate - instant) < Math.abs(nearest - instant) ? candidate : nearest,
  );
}
