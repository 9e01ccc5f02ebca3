import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { ForecastUnavailable } from '@/components/forecast/forecast-unavailable';
import { useForecast } from '@/hooks/use-forecast';
import type { Place } from '@/services/places/place';

import { CurrentConditions } from './current-conditions';
import { PlaceTitle } from './place-title';
import { TodayCards } from './today-cards';
import { TodaySkeleton } from './today-skeleton';

/** One place: transparent over the scene for `headerHeight`, then a panel of cards. */
export function TodayPage({
  place,
  headerHeight,
}: {
  place: Place;
  headerHeight: number;
}): ReactElement {
  const state = useForecast(place);
  const { forecast, failure, isRefreshing, refresh } = state;
  return (
    <ScrollView
      testID="today-page"
      contentContainerClassName="grow"
      showsVerticalScrollIndicator={false}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor="white" />
      }
    >
      <View className="px-5 pb-4" style={{ minHeight: headerHeight }}>
        <PlaceTitle place={place} />
        {forecast && <CurrentConditions forecast={forecast} />}
      </View>
      <View className="grow gap-2.5 rounded-t-2xl bg-background px-3 pt-3 pb-1">
        {forecast && <TodayCards forecast={forecast} state={state} />}
        {!forecast && (failure ? <ForecastUnavailable state={state} /> : <TodaySkeleton />)}
      </View>
    </ScrollView>
  );
}
