import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WeatherIcon } from '@/components/icons/weather-icon';
import { SceneText } from '@/components/ui/scene-text';
import { useFormatter } from '@/hooks/use-formatter';
import { mergeClasses } from '@/lib/class-names';
import { getLocalDate } from '@/lib/local-time';
import type { Forecast } from '@/services/forecast/forecast';
import { getConditionsAt, getDailyRow } from '@/services/forecast/forecast-rows';
import { describeCondition, getWeatherIconId } from '@/services/forecast/weather-code';
import { useNow } from '@/stores/device-store';

import { useHeaderLayout } from './use-header-layout';

/** Empty once the forecast has run out, so that old weather never shows as current. */
export function CurrentConditions({ forecast }: { forecast: Forecast }): ReactElement | null {
  const formatter = useFormatter();
  const { t, formatTemperature } = formatter;
  const now = useNow();
  const { isCompact } = useHeaderLayout();
  const conditions = getConditionsAt(forecast, now);
  if (!conditions) return null;

  const day = getDailyRow(forecast, getLocalDate(now, forecast.utcOffsets));
  return (
    <View accessible className="items-start">
      <View className={isCompact ? 'flex-row flex-wrap items-center gap-x-2.5' : 'items-start'}>
        <SceneText
          testID="current-temperature"
          maxFontSizeMultiplier={1}
          className={mergeClasses(
            '-mt-2 font-light tracking-[-2px]',
            isCompact ? 'text-[52px] leading-[58px]' : 'text-[84px] leading-[92px]',
          )}
        >
          {formatTemperature(conditions.temperature)}
        </SceneText>
        <View className="-mt-1 max-w-full flex-row items-center gap-1.5">
          <WeatherIcon id={getWeatherIconId(conditions.weatherCode, conditions.isDay)} size={24} />
          <SceneText variant="heading" className="shrink">
            {describeCondition(conditions.weatherCode, formatter)}
          </SceneText>
        </View>
      </View>
      <SceneText variant="detail" className="text-[14px] font-medium">
        {t('today.temperatureSummary', {
          feelsLike: formatTemperature(conditions.apparentTemperature),
          low: formatTemperature(day?.minTemperature ?? null),
          high: formatTemperature(day?.maxTemperature ?? null),
        })}
      </SceneText>
    </View>
  );
}
