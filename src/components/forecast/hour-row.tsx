import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WeatherIcon } from '@/components/icons/weather-icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import type { HourlyRow } from '@/services/forecast/forecast';
import { describeCondition, getWeatherIconId } from '@/services/forecast/weather-code';

import { HourLabel } from './hour-label';
import { RainChance } from './rain-chance';
import { RainMeter } from './rain-meter';

export function HourRow({ row, time }: { row: HourlyRow; time: string }): ReactElement {
  const formatter = useFormatter();
  const temperature = formatter.formatTemperature(row.temperature);
  const wind = formatter.formatWindSpeed(row.windSpeedKmh);
  const label = formatter.t('forecast.hourLabel', {
    time,
    temperature,
    wind,
    condition: describeCondition(row.weatherCode, formatter),
    chance: formatter.formatPercent(row.precipitationProbability),
  });
  return (
    <View
      accessible
      aria-label={label}
      testID="hour-row"
      className="min-h-12 flex-row flex-wrap items-center gap-x-3 px-3 py-2"
    >
      <View className="flex-row items-center gap-2">
        <HourLabel time={time} />
        <WeatherIcon id={getWeatherIconId(row.weatherCode, row.isDay)} size={30} />
        <Text variant="heading" className="min-w-9 text-right tabular-nums">
          {temperature}
        </Text>
      </View>
      <View className="grow flex-row items-center gap-1">
        <RainMeter probability={row.precipitationProbability} />
        <RainChance probability={row.precipitationProbability} className="min-w-9 text-right" />
        <Text variant="caption" className="min-w-15 ps-1.5 text-right tabular-nums">
          {wind}
        </Text>
      </View>
    </View>
  );
}
