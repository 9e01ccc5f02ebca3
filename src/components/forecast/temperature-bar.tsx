import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Gradient } from '@/components/ui/gradient';
import { useIsRightToLeft } from '@/hooks/use-formatter';
import type { DailyRow } from '@/services/forecast/forecast';
import type { TemperatureRange } from '@/services/forecast/forecast-list';

const COLOR_BANDS = [
  { belowCelsius: -8, color: '#7c83f0' },
  { belowCelsius: 0, color: '#5aa2f2' },
  { belowCelsius: 8, color: '#52c2dc' },
  { belowCelsius: 14, color: '#5ccaa6' },
  { belowCelsius: 20, color: '#b3d056' },
  { belowCelsius: 26, color: '#f4c23d' },
  { belowCelsius: 32, color: '#f5913a' },
];
const HOTTEST_COLOR = '#e9573f';

function getTemperatureColor(celsius: number): string {
  return COLOR_BANDS.find((band) => celsius < band.belowCelsius)?.color ?? HOTTEST_COLOR;
}

interface TemperatureBarProps {
  row: DailyRow;
  weekRange: TemperatureRange;
}

/** The day's low to high, placed on the scale that the whole week shares. */
export function TemperatureBar({ row, weekRange }: TemperatureBarProps): ReactElement {
  const isRightToLeft = useIsRightToLeft();
  const { minTemperature: low, maxTemperature: high } = row;
  const trackClasses = 'h-1.5 min-w-6 flex-1 flex-row overflow-hidden rounded-full bg-muted';
  if (low === null || high === null) return <View className={trackClasses} />;

  const colors = [low, (low + high) / 2, high].map(getTemperatureColor);
  return (
    <View className={trackClasses}>
      <View style={{ flexGrow: low - weekRange.min }} />
      <View className="min-w-1.5 overflow-hidden rounded-full" style={{ flexGrow: high - low }}>
        <Gradient colors={colors} direction={isRightToLeft ? 'left' : 'right'} />
      </View>
      <View style={{ flexGrow: weekRange.max - high }} />
    </View>
  );
}
