import type { Forecast } from '@/services/forecast/forecast';
import type { Coordinates } from '@/services/places/place';

import { formatColor, getOverlayOpacity, mixColors, type Rgb, WHITE } from './color';
import { getScrimColor } from './header-scrim';
import { getSunState } from './scene-conditions';
import { getSceneWeather } from './scene-weather';
import { getLighting } from './sky-lighting';

/** The two ends of a vertical gradient, as `#rrggbb`. */
export interface SkyColors {
  top: string;
  bottom: string;
}

/** The sky at `place`, deepened so that white text reaches 4.5:1 anywhere on it. */
export function getSkyColors(
  place: Coordinates | null,
  forecast: Forecast | null,
  now: number,
): SkyColors {
  const weather = getSceneWeather(forecast, now);
  const { skyTop, skyMiddle, skyLow } = getLighting(getSunState({ place, forecast, now }), weather);
  const scrim = getScrimColor(skyTop);
  const bottom = mixColors(skyMiddle, skyLow, 0.35);
  const opacity = getOverlayOpacity(WHITE, scrim, [skyTop, bottom]);
  const deepen = (color: Rgb): string => formatColor(mixColors(color, scrim, opacity));
  return { top: deepen(skyTop), bottom: deepen(bottom) };
}
