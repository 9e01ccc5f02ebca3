import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HourLabel } from '@/components/forecast/hour-label';
import { RainChance } from '@/components/forecast/rain-chance';
import { RainMeter } from '@/components/forecast/rain-meter';
import { WeatherIcon } from '@/components/icons/weather-icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { mergeClasses } from '@/lib/class-names';
import type { ExplainedHour } from '@/services/advice/umbrella-explanation';

export function ExplanationHourRow({ hour }: { hour: ExplainedHour }): ReactElement {
  const { t } = useFormatter();
  const { label: time, condition, chance, amount, isDeciding } = hour;
  const label = t('today.explanation.hourLabel', { time, condition, chance, amount });
  return (
    <View
      accessible
      aria-label={label}
      testID={isDeciding ? 'deciding-hour' : undefined}
      className={mergeClasses('px-4 py-2', isDeciding && 'bg-primary-muted')}
    >
      {isDeciding && (
        <Text variant="caption" className="font-semibold text-primary">
          {t('today.explanation.decidingHour')}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <HourLabel time={time} />
        <WeatherIcon id={hour.iconId} size={26} />
        <RainMeter probability={hour.probability} />
        <RainChance probability={hour.probability} className="min-w-9 text-right" />
        <Text variant="caption" className="min-w-15 text-right tabular-nums">
          {amount}
        </Text>
      </View>
    </View>
  );
}
