import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { ForecastBanner } from '@/components/forecast/forecast-banner';
import { Banner } from '@/components/ui/banner';
import type { ForecastState } from '@/hooks/use-forecast';
import { useFormatter } from '@/hooks/use-formatter';
import { useUpgradePrompt } from '@/hooks/use-upgrade-prompt';

export function UpgradeBanner(): ReactElement | null {
  const { t } = useFormatter();
  const prompt = useUpgradePrompt();
  if (!prompt) return null;
  return (
    <Banner
      testID="upgrade-prompt"
      icon={Sparkles}
      title={prompt.title}
      description={prompt.body}
      action={{ label: t('plus.prompt.action'), onPress: () => router.navigate('/paywall') }}
    />
  );
}

/** Says that the preview has old weather, or none. Empty when all is well. */
export function WeatherBanner({ state }: { state: ForecastState }): ReactElement {
  const { t } = useFormatter();
  const { forecast, failure, isRefreshing, refresh } = state;
  if (forecast || !failure) return <ForecastBanner state={state} />;
  return (
    <Banner
      testID="no-forecast-banner"
      icon={failure === 'offline' ? WifiOff : CloudAlert}
      title={t(`forecast.banner.${failure}`)}
      description={t('wallpaper.noForecast')}
      action={{ label: t('common.tryAgain'), onPress: refresh, isBusy: isRefreshing }}
    />
  );
}
