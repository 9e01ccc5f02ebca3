import { HOUR_MS } from '@/constants/durations';

import { getRainLevel, type RainLevel } from './rain-level';
import type { UmbrellaAdvice } from './umbrella';

export interface RainChanceBar {
  /** The start of the hour, which is the bar's leading edge. */
  time: number;
  probability: number | null;
  level: RainLevel;
}

/**
 * Returns one bar for each hour from the current one to the next 21:00, the trailing edge of the
 * last bar. An hour without data is `unknown`. Returns no bars if the forecast has run out.
 */
export function getRainChanceBars({ rows, window }: UmbrellaAdvice): RainChanceBar[] {
  const bars: RainChanceBar[] = [];
  for (let time = rows[0]?.time ?? window.endsAt; time < window.endsAt; time += HOUR_MS) {
    const row = rows.find((candidate) => candidate.time === time) ?? null;
    bars.push({
      time,
      probability: row?.precipitationProbability ?? null,
      level: getRainLevel(row),
    });
  }
  return bars;
}
