import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import type { ForecastState } from '@/hooks/use-forecast';
import { useFormatter } from '@/hooks/use-formatter';

interface ForecastUnavailableProps {
  state: ForecastState;
  picture?: ReactNode;
}

/** Shown after a failed refresh with nothing cached. */
export function ForecastUnavailable({ state, picture }: ForecastUnavailableProps): ReactElement {
  const { t } = useFormatter();
  const isServerFailure = state.failure === 'server';
  return (
    <EmptyState
      testID="forecast-unavailable"
      icon={isServerFailure ? CloudAlert : WifiOff}
      picture={picture}
      title={t('forecast.unavailable.title')}
      description={t(`forecast.unavailable.${isServerFailure ? 'server' : 'offline'}`)}
      action={{ label: t('common.tryAgain'), onPress: state.refresh, isBusy: state.isRefreshing }}
    />
  );
}
