import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ForecastBanner } from '@/components/forecast/forecast-banner';
import { ProviderCredit } from '@/components/layout/provider-credit';
import { MorningOffer } from '@/components/notifications/morning-offer';
import { Text } from '@/components/ui/text';
import type { ForecastState } from '@/hooks/use-forecast';
import { useFormatter } from '@/hooks/use-formatter';
import { getAdvice } from '@/services/advice/advice';
import type { Forecast } from '@/services/forecast/forecast';
import { describeUpdateTime } from '@/services/forecast/update-time';
import { useNow } from '@/stores/device-store';

import { AdviceCard } from './advice-card';
import { AirQualityCard } from './air-quality-card';
import { DayTileRow } from './day-tiles';
import { NowcastCard } from './nowcast-card';
import { TipCard } from './tip-card';

interface TodayCardsProps {
  forecast: Forecast;
  state: ForecastState;
}

export function TodayCards({ forecast, state }: TodayCardsProps): ReactElement {
  const formatter = useFormatter();
  const now = useNow();
  const advice = useMemo(() => getAdvice(forecast, now), [forecast, now]);
  const hasVerdict = advice.umbrella.verdict !== null;
  const hasRunOut = advice.umbrella.rows.length === 0;
  return (
    <>
      {/* Without a verdict, the advice card has the Refresh button. */}
      <ForecastBanner state={state} hasAction={hasVerdict} />
      <AdviceCard advice={advice} isRefreshing={state.isRefreshing} onRefresh={state.refresh} />
      {!hasRunOut && <DayTileRow tiles={advice.tiles} />}
      {!hasRunOut && <NowcastCard nowcast={advice.nowcast} />}
      {advice.airQuality && <AirQualityCard airQuality={advice.airQuality} />}
      {advice.tip && <TipCard tip={advice.tip} />}
      {hasVerdict && <MorningOffer />}
      <View className="px-4 pt-2">
        {!state.failure && (
          <Text variant="caption" className="text-center">
            {describeUpdateTime(forecast, now, formatter)}
          </Text>
        )}
        <Text variant="caption" className="text-center">
          {formatter.t('common.planningNotice')}
        </Text>
        <ProviderCredit />
      </View>
    </>
  );
}
