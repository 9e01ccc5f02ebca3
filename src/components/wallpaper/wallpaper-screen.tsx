import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/layout/light-status-bar';
import { ProviderCredit } from '@/components/layout/provider-credit';
import { Gradient } from '@/components/ui/gradient';
import { Text } from '@/components/ui/text';
import { useForecast } from '@/hooks/use-forecast';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { useWallpaperPreview } from '@/hooks/use-wallpaper-preview';
import { getLocalDate } from '@/lib/local-time';
import { getUtcOffsets } from '@/services/forecast/utc-offsets';
import type { Place } from '@/services/places/place';
import { readWallpaperStatus } from '@/stores/wallpaper-store';

import { LiveWallpaperAction } from './live-wallpaper-action';
import { PreviewStage } from './preview-stage';
import { StillWallpaperAction } from './still-wallpaper-action';
import { StyleSection } from './style-section';
import { TimeSlider } from './time-slider';
import { UpgradeBanner, WeatherBanner } from './wallpaper-banner';

export function WallpaperScreen({ place }: { place: Place }): ReactElement {
  const { t } = useFormatter();
  const { wallpaper } = useServices();
  const insets = useSafeAreaInsets();
  const forecastState = useForecast(place);
  const { forecast } = forecastState;
  const { timeline, instant, selectInstant, frame, sky } = useWallpaperPreview(place, forecast);
  const utcOffsets = getUtcOffsets(forecast, timeline.startsAt);

  useForegroundEffect(() => void readWallpaperStatus(wallpaper));

  const slider = (
    <TimeSlider
      timeline={timeline}
      utcOffsets={utcOffsets}
      instant={instant}
      onChange={selectInstant}
    />
  );
  return (
    <View className="flex-1 overflow-hidden bg-background" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <View className="absolute inset-x-0 top-0 h-3/4">
        <Gradient colors={[sky.top, sky.bottom]} />
        <View className="absolute inset-0 bg-black/25 dark:bg-black/50" />
      </View>
      <ScrollView
        bounces={false}
        contentContainerClassName="grow"
        showsVerticalScrollIndicator={false}
      >
        <PreviewStage place={place} frame={frame} slider={slider} />
        <View className="grow gap-1.5 rounded-t-3xl bg-background px-3 pt-2">
          {slider}
          <UpgradeBanner />
          <WeatherBanner state={forecastState} />
          <StyleSection today={getLocalDate(timeline.startsAt, utcOffsets)} />
          {!wallpaper.supportsLiveWallpaper && (
            <Text variant="caption" className="px-1 pt-1">
              {t('wallpaper.stillNote')}
            </Text>
          )}
          <ProviderCredit />
        </View>
      </ScrollView>
      <View className="bg-background px-3 py-2">
        {wallpaper.supportsLiveWallpaper ? (
          <LiveWallpaperAction host={wallpaper} />
        ) : (
          <StillWallpaperAction host={wallpaper} frame={frame} />
        )}
      </View>
    </View>
  );
}
