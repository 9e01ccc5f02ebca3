import { type DayPart, getDayParts } from '@/services/forecast/day-parts';
import type { Forecast } from '@/services/forecast/forecast';

import { getAdviceWindow, getWindowDate } from './advice-window';

export interface DayTile extends DayPart {
  /** True once the tile's window is over; it is then dimmed. */
  hasPassed: boolean;
}

export interface DayTiles {
  date: string;
  /** True from 21:00, when the tiles show tomorrow. */
  isTomorrow: boolean;
  am: DayTile;
  pm: DayTile;
}

export function getDayTiles(forecast: Forecast, now: number): DayTiles {
  const window = getAdviceWindow(now, forecast.utcOffsets);
  const date = getWindowDate(window);
  const { am, pm } = getDayParts(forecast, date);
  return {
    date,
    isTomorrow: window.isTomorrow,
    am: { ...am, hasPassed: now >= am.endsAt },
    pm: { ...pm, hasPassed: now >= pm.endsAt },
  };
}
