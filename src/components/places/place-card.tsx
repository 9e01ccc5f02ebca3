import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { VerdictIcon } from '@/components/icons/verdict-icon';
import { WeatherIcon } from '@/components/icons/weather-icon';
import { Gradient } from '@/components/ui/gradient';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useForecast } from '@/hooks/use-forecast';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { isCurrentLocation, type Place } from '@/services/places/place';
import { getPlaceName } from '@/services/places/place-name';
import { describePlace } from '@/services/places/place-summary';
import { getSkyColors } from '@/services/scene/sky-colors';
import { useNow } from '@/stores/device-store';

interface PlaceCardProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  place: Place;
  /** The drag handle, or the pin of the current location. */
  accessory: ReactNode;
  onPress: () => void;
}

export function PlaceCard({ place, accessory, ...pressableProps }: PlaceCardProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { forecast, failure } = useForecast(place);
  const sky = getSkyColors(place, forecast, now);
  const name = getPlaceName(place, t);
  const summary = forecast && describePlace(forecast, now, formatter);
  const status = summary?.verdict ?? t(failure ? 'places.noForecast' : 'common.loading');
  const region = place.admin1 === name ? null : place.admin1;

  return (
    <View className="flex-row overflow-hidden rounded-xl">
      <Gradient colors={[sky.top, sky.bottom]} />
      <Pressable
        {...pressableProps}
        role="button"
        aria-label={summary ? t('places.rowLabel', { name, ...summary }) : `${name}. ${status}`}
        testID="place-row"
        className="flex-1 gap-1.5 py-3 ps-4 active:opacity-70"
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          <View className={isLargeText ? 'w-full' : 'flex-1'}>
            <View className="flex-row items-center gap-1.5">
              {isCurrentLocation(place) && <Icon icon={Navigation} size={15} color="white" />}
              <Text variant="heading" className="shrink text-[19px] leading-[24px] text-white">
                {name}
              </Text>
            </View>
            <Text variant="caption" className="text-white">
              {[summary?.time, region].filter(Boolean).join(' · ')}
            </Text>
          </View>
          {summary && <WeatherIcon id={summary.weatherIconId} size={38} />}
          <Text
            maxFontSizeMultiplier={1.2}
            className="min-w-14 text-right text-[36px] leading-[42px] font-light text-white"
          >
            {summary?.temperature}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          {summary && <VerdictIcon id={summary.verdictIconId} size={18} color="white" />}
          <Text variant="detail" className="flex-1 font-medium text-white">
            {status}
          </Text>
        </View>
      </Pressable>
      {accessory}
      <View className="pointer-events-none absolute inset-0 rounded-xl border border-white/15" />
    </View>
  );
}
