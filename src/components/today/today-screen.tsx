import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderScene } from '@/components/layout/header-scene';
import { LightStatusBar } from '@/components/layout/light-status-bar';
import { useActiveScene } from '@/hooks/use-active-scene';
import { useUpgradeToast } from '@/hooks/use-upgrade-prompt';
import type { Place } from '@/services/places/place';
import { selectPlace } from '@/services/places/places.service';
import { useNow } from '@/stores/device-store';
import { useForecastEntry } from '@/stores/forecast-store';
import { usePlaces } from '@/stores/places-store';
import { reportSaveFailure } from '@/stores/toast-store';

import { PlacePager } from './place-pager';
import { TodayPage } from './today-page';
import { useHeaderLayout } from './use-header-layout';

export function TodayScreen({ place }: { place: Place }): ReactElement {
  const places = usePlaces();
  const { forecast } = useForecastEntry(place);
  const scene = useActiveScene(forecast, useNow());
  useUpgradeToast();
  const insets = useSafeAreaInsets();
  const { sceneHeight } = useHeaderLayout();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <HeaderScene scene={scene} place={place} forecast={forecast} height={sceneHeight} />
      <PlacePager
        places={places}
        selectedIndex={places.indexOf(place)}
        onSelect={({ id }) => void selectPlace(id).catch(reportSaveFailure)}
        renderPage={(pagePlace) => (
          <TodayPage place={pagePlace} headerHeight={sceneHeight - insets.top} />
        )}
      />
    </View>
  );
}
