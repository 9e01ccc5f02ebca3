import { HOUR_MS } from '@/constants/durations';
import { getMaximum } from '@/lib/numbers';
import type { Forecast, HourlyRow, NowcastStep } from '@/services/forecast/forecast';
import { getConditionsAt, getHourlyRows, getNowcastSteps } from '@/services/forecast/forecast-rows';

import { type AdviceWindow, getAdviceWindow, NOWCAST_DURATION_MS } from './advice-window';
import {
  getPrevailingType,
  getRainLevel,
  getVerdict,
  hasPrecipitationCode,
  type PrecipitationType,
  type Verdict,
} from './rain-level';
import { getRainSpells, type RainSpell } from './rain-spells';

export interface UmbrellaAdvice {
  /** Null when the forecast says nothing about the window. */
  verdict: Verdict | null;
  /** What falls in the spells behind the verdict. */
  precipitationType: PrecipitationType;
  /** The current weather code if it is a precipitation code. */
  fallingCode: number | null;
  /** The highest probability in the window. */
  maxProbability: number | null;
  /** False if any hour of the window has no data. */
  isComplete: boolean;
  spells: RainSpell[];
  window: AdviceWindow;
  /** The hourly rows of the window. */
  rows: HourlyRow[];
  /** The hourly rows from the end of the window to midnight. */
  lookaheadRows: HourlyRow[];
  /** The nowcast steps that overlap the next 2 hours. */
  steps: NowcastStep[];
}

function coversWindow(rows: readonly HourlyRow[], window: AdviceWindow): boolean {
  let coveredUntil = window.startsAt;
  for (const row of rows) {
    if (row.time > coveredUntil) return false;
    coveredUntil = row.time + HOUR_MS;
  }
  return coveredUntil >= window.endsAt;
}

/** Returns the spells that gave the verdict. */
export function getDecidingSpells({
  spells,
  verdict,
}: Pick<UmbrellaAdvice, 'spells' | 'verdict'>): RainSpell[] {
  return spells.filter((spell) => spell.level === verdict);
}

export function getUmbrellaAdvice(forecast: Forecast, now: number): UmbrellaAdvice {
  const window = getAdviceWindow(now, forecast.utcOffsets);
  const rows = getHourlyRows(forecast, now, window.endsAt);
  const steps = getNowcastSteps(forecast, now, now + NOWCAST_DURATION_MS);
  const conditions = getConditionsAt(forecast, now);
  const falling = conditions !== null && hasPrecipitationCode(conditions) ? conditions : null;

  const usableRows = rows.filter((row) => getRainLevel(row) !== 'unknown');
  const level = getVerdict(usableRows, steps);
  // Unknown is not dry: without a usable row, only a wet nowcast gives a verdict.
  const verdict = usableRows.length === 0 && level === 'none' ? null : level;

  const spells = getRainSpells(forecast, { window, rows, steps, isFallingNow: falling !== null });
  const decidingSpells = getDecidingSpells({ spells, verdict });
  const decidingRows = decidingSpells.flatMap((spell) => spell.rows);
  const isFallingDeciding = falling !== null && decidingSpells[0] === spells[0];

  return {
    verdict,
    precipitationType: getPrevailingType(
      isFallingDeciding ? [falling, ...decidingRows] : decidingRows,
    ),
    fallingCode: falling?.weatherCode ?? null,
    maxProbability: getMaximum(rows.map((row) => row.precipitationProbability)),
    isComplete: coversWindow(usableRows, window),
    spells,
    window,
    rows,
    lookaheadRows: getHourlyRows(forecast, window.endsAt, window.lookaheadEndsAt).filter(
      (row) => row.time >= window.endsAt,
    ),
    steps,
  };
}
