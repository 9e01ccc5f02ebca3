import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import type { DailyRow, Forecast } from '@/services/forecast/forecast';
import { describePolarState, getSunTimes } from '@/services/forecast/sun-times';

export function DayDetails({ forecast, row }: { forecast: Forecast; row: DailyRow }): ReactElement {
  const formatter = useFormatter();
  const sunTimes = getSunTimes(forecast, row.date);
  const polarState = describePolarState(sunTimes, formatter);
  const formatSunTime = (instant: number | null): string | null =>
    instant === null ? null : formatter.formatTime(instant, forecast.utcOffsets);
  const details = [
    { key: 'daylight', icon: Sunrise, value: polarState },
    { key: 'sunrise', icon: Sunrise, value: formatSunTime(sunTimes.sunrise) },
    { key: 'sunset', icon: Sunset, value: formatSunTime(sunTimes.sunset) },
    { key: 'uv', icon: Sun, value: formatter.formatInteger(row.maxUvIndex) },
    { key: 'wind', icon: Wind, value: formatter.formatWindSpeed(row.maxWindSpeedKmh) },
  ] as const;

  return (
    <View
      testID="day-details"
      className="mx-3 mb-3 flex-row flex-wrap gap-y-3 rounded-lg bg-background p-3"
    >
      {details
        .filter(({ value }) => value !== null)
        .map(({ key, icon, value }) => (
          <View key={key} accessible className="min-w-1/2 flex-row items-center gap-2.5 pe-2">
            <Icon icon={icon} />
            <View className="shrink">
              <Text variant="caption">{formatter.t(`forecast.details.${key}`)}</Text>
              <Text variant="heading" className="text-[15px]">
                {value}
              </Text>
            </View>
          </View>
        ))}
    </View>
  );
}
