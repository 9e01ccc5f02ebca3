import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { describeNowcast, type Nowcast, type NowcastLevel } from '@/services/advice/nowcast';
import { hasAmount } from '@/services/advice/rain-level';
import { NOWCAST_STEP_MS } from '@/services/forecast/forecast-rows';

import { BarChart, type Bar } from './bar-chart';

const BAR_SHAPES: Record<NowcastLevel, Omit<Bar, 'time'>> = {
  unknown: { fraction: 0, tone: 'unknown' },
  dry: { fraction: 0, tone: 'dry' },
  trace: { fraction: 0.25, tone: 'weak' },
  light: { fraction: 0.45, tone: 'strong' },
  moderate: { fraction: 0.7, tone: 'strong' },
  heavy: { fraction: 1, tone: 'strong' },
};

export function NowcastCard({ nowcast }: { nowcast: Nowcast }): ReactElement {
  const formatter = useFormatter();
  const lastBar = nowcast.bars.at(-1);
  const sentence = describeNowcast(nowcast, formatter);
  const formatTime = (instant: number): string => formatter.formatTime(instant, nowcast.utcOffsets);
  const spokenAmounts = nowcast.bars
    .filter(hasAmount)
    .map((bar) => `${formatTime(bar.time)}, ${formatter.formatPrecipitation(bar.precipitationMm)}`);
  return (
    <Card
      accessible
      aria-label={[sentence, ...spokenAmounts].join('. ')}
      testID="nowcast"
      className="gap-3 pb-3"
    >
      <Text variant="heading">{sentence}</Text>
      {lastBar && nowcast.kind !== 'unknown' && (
        <BarChart
          bars={nowcast.bars.map(({ time, level }) => ({ time, ...BAR_SHAPES[level] }))}
          maxHeight={32}
          endsAt={lastBar.time + NOWCAST_STEP_MS}
          formatLabel={formatTime}
        />
      )}
    </Card>
  );
}
