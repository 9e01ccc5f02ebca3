import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { ProviderCredit } from '@/components/layout/provider-credit';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { MAX_PLACE_COUNT, type Place } from '@/services/places/place';
import { movePlace } from '@/services/places/places.service';
import { useIsOnline } from '@/stores/device-store';
import { usePlaces } from '@/stores/places-store';
import { reportSaveFailure } from '@/stores/toast-store';

import { LocationSwitch } from './location-switch';
import { PlaceRow } from './place-row';

/** About one screen of rows. The rest are mounted after the tab has opened. */
const INITIAL_ROW_COUNT = 7;

function renderRow({ item }: { item: Place }): ReactElement {
  return <PlaceRow place={item} />;
}

function storeOrder({ data, toIndex }: { data: Place[]; toIndex: number }): void {
  const place = data[toIndex];
  if (place) movePlace(place.id, toIndex).catch(reportSaveFailure);
}

export function PlacesScreen(): ReactElement {
  const { t } = useFormatter();
  const places = usePlaces();
  const rowCount = useDeferredValue(MAX_PLACE_COUNT, INITIAL_ROW_COUNT);
  const mountedPlaces = useMemo(() => places.slice(0, rowCount), [places, rowCount]);
  const isOnline = useIsOnline();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <Screen
      title={t('common.tabs.places')}
      subtitle={t('places.count', { used: places.length, limit: MAX_PLACE_COUNT })}
      action={
        <IconButton
          icon={Plus}
          color="primary-foreground"
          label={t('places.add')}
          onPress={() => router.navigate('/search')}
          testID="places-add"
          className="bg-primary"
        />
      }
    >
      <Animated.ScrollView ref={scrollRef}>
        <View className="gap-2.5 px-3 pb-1">
          {!isOnline && <Banner icon={WifiOff} title={t('forecast.banner.offline')} />}
          <LocationSwitch />
          <Sortable.Grid
            customHandle
            columns={1}
            rowGap={10}
            overDrag="vertical"
            dragActivationDelay={0}
            activeItemScale={1.02}
            scrollableRef={scrollRef}
            data={mountedPlaces}
            renderItem={renderRow}
            onDragEnd={storeOrder}
          />
          <View className="px-4 pt-2">
            <Text variant="caption" className="text-center">
              {t(places.length > 1 ? 'places.hint' : 'places.singleHint')}
            </Text>
            <ProviderCredit />
          </View>
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}
