import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useForecast } from '@/hooks/use-forecast';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { getHourlyRowAt } from '@/services/forecast/forecast-rows';
import { describeMorning } from '@/services/notifications/morning-plan';
import { getNextInstantAt } from '@/services/notifications/notification-plan';
import type { Place } from '@/services/places/place';
import { getPlaceName } from '@/services/places/place-name';
import { useNow } from '@/stores/device-store';

interface MorningPreviewProps {
  place: Place;
  minutes: number;
}

/** A picture of the next morning notification, from the forecast as it stands. */
export function MorningPreview({ place, minutes }: MorningPreviewProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { timeZone } = useServices();
  const { forecast } = useForecast(place);
  const now = useNow();
  const deliversAt = getNextInstantAt(minutes, now, timeZone.getUtcOffsets(now));
  const { title, body } =
    forecast && getHourlyRowAt(forecast, deliversAt)
      ? describeMorning(forecast, deliversAt, formatter)
      : { title: t('widget.noForecast.headline'), body: t('notifications.settings.noPreview') };

  return (
    <View className="gap-2 bg-primary-muted p-3">
      <Text variant="caption" className="px-1 font-semibold text-primary">
        {t('notifications.settings.preview')}
      </Text>
      <Card accessible testID="morning-preview" className="flex-row gap-3 rounded-2xl border-0 p-3">
        <Image
          source={require('../../../assets/brand/splash.png')}
          style={{ width: 40, height: 40 }}
        />
        <View className="flex-1">
          <View className="flex-row justify-between gap-3">
            <Text variant="caption" numberOfLines={1} className="shrink">
              {getPlaceName(place, t)}
            </Text>
            <Text variant="caption">{formatter.formatClockTime(minutes)}</Text>
          </View>
          <Text variant="heading">{title}</Text>
          <Text variant="detail">{body}</Text>
        </View>
      </Card>
    </View>
  );
}
