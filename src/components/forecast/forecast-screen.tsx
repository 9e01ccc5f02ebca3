import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ScenePicture } from '@/components/layout/scene-picture';
import { Screen } from '@/components/layout/screen';
import { ListGroup } from '@/components/ui/list-group';
import { Skeleton } from '@/components/ui/skeleton';
import { useForecast } from '@/hooks/use-forecast';
import { useFormatter } from '@/hooks/use-formatter';
import { describeUpdateTime } from '@/services/forecast/update-time';
import type { Place } from '@/services/places/place';
import { getPlaceName } from '@/services/places/place-name';
import { useNow } from '@/stores/device-store';

import { ForecastBanner } from './forecast-banner';
import { ForecastList } from './forecast-list';
import { ForecastUnavailable } from './forecast-unavailable';

const SKELETON_ROW_COUNT = 9;

function ForecastSkeleton(): ReactElement {
  const { t } = useFormatter();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} className="gap-10 px-3">
      <Skeleton className="h-11 rounded-xl" />
      <ListGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} className="h-12 flex-row items-center gap-4 px-3">
            <Skeleton className="h-3.5 w-11" />
            <Skeleton className="size-7 rounded-full" />
            <Skeleton className="h-3.5 w-7" />
            <Skeleton className="h-1.5 flex-1" />
            <Skeleton className="h-3 w-20" />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

export function ForecastScreen({ place }: { place: Place }): ReactElement {
  const formatter = useFormatter();
  const now = useNow();
  const state = useForecast(place);
  const { forecast, failure } = state;
  const title = formatter.t('common.tabs.forecast');
  const placeName = getPlaceName(place, formatter.t);

  if (!forecast) {
    return (
      <Screen title={title} subtitle={placeName}>
        {failure ? (
          <ScrollView>
            <ForecastUnavailable state={state} picture={<ScenePicture />} />
          </ScrollView>
        ) : (
          <ForecastSkeleton />
        )}
      </Screen>
    );
  }

  // After a failure the banner gives the update time.
  const subtitle = failure
    ? placeName
    : `${placeName} · ${describeUpdateTime(forecast, now, formatter)}`;
  return (
    <Screen title={title} subtitle={subtitle}>
      <ForecastBanner state={state} className="mx-3 mb-2" />
      <ForecastList
        key={place.id}
        forecast={forecast}
        isRefreshing={state.isRefreshing}
        onRefresh={state.refresh}
      />
    </Screen>
  );
}
