import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import type { ForecastState } from '@/hooks/use-forecast';
import { useFormatter } from '@/hooks/use-formatter';
import { isStale } from '@/services/forecast/freshness';
import { describeUpdateTime } from '@/services/forecast/update-time';
import { useNow } from '@/stores/device-store';

const ICONS = { offline: WifiOff, server: CloudAlert, stale: ClockAlert, offlineStale: WifiOff };

interface ForecastBannerProps {
  state: ForecastState;
  hasAction?: boolean;
  className?: string;
}

/** Says that the displayed forecast is a cached one, and how old it is. Empty when all is well. */
export function ForecastBanner(props: ForecastBannerProps): ReactElement | null {
  const { state, hasAction = true, className } = props;
  const formatter = useFormatter();
  const now = useNow();
  const { forecast, failure, isRefreshing, refresh } = state;
  if (!forecast) return null;

  const staleStatus = failure === 'offline' ? 'offlineStale' : 'stale';
  const status = isStale(forecast, now) ? staleStatus : failure;
  if (!status) return null;
  const action = { label: formatter.t('forecast.refresh'), onPress: refresh, isBusy: isRefreshing };
  return (
    <Banner
      testID={failure ? 'offline-banner' : 'stale-banner'}
      className={className}
      icon={ICONS[status]}
      title={formatter.t(`forecast.banner.${status}`)}
      description={describeUpdateTime(forecast, now, formatter)}
      action={hasAction ? action : undefined}
    />
  );
}
