import { router } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { SceneText } from '@/components/ui/scene-text';
import { useFormatter } from '@/hooks/use-formatter';
import { mergeClasses } from '@/lib/class-names';
import { isCurrentLocation, type Place } from '@/services/places/place';
import { getPlaceName } from '@/services/places/place-name';
import { usePlaces } from '@/stores/places-store';

const MAX_DOT_COUNT = 6;

function PageIndicator({ place }: { place: Place }): ReactElement | null {
  const { t } = useFormatter();
  const places = usePlaces();
  if (places.length < 2) return null;

  const used = places.findIndex(({ id }) => id === place.id) + 1;
  const label = t('places.count', { used, limit: places.length });
  if (places.length > MAX_DOT_COUNT) return <SceneText variant="caption">{label}</SceneText>;
  return (
    <View accessible aria-label={label} className="flex-row gap-1 px-1">
      {places.map(({ id }) => (
        <View
          key={id}
          className={mergeClasses(
            'h-1.5 rounded-full bg-white',
            id === place.id ? 'w-3.5' : 'w-1.5 opacity-60',
          )}
        />
      ))}
    </View>
  );
}

export function PlaceTitle({ place }: { place: Place }): ReactElement {
  const { t } = useFormatter();
  return (
    <View className="flex-row items-center gap-1.5">
      {isCurrentLocation(place) && <Icon icon={Navigation} size={16} color="white" />}
      <SceneText
        role="heading"
        variant="headline"
        numberOfLines={1}
        testID="place-name"
        className="shrink font-semibold"
      >
        {getPlaceName(place, t)}
      </SceneText>
      <PageIndicator place={place} />
      <IconButton
        icon={CirclePlus}
        color="white"
        label={t('places.add')}
        onPress={() => router.navigate('/search')}
        testID="today-add-place"
        className="-ms-2"
      />
    </View>
  );
}
