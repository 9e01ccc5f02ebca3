import { router } from 'expo-router';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/ui/icon';
import { useFormatter } from '@/hooks/use-formatter';
import { isCurrentLocation, type Place } from '@/services/places/place';
import { movePlace, selectPlace } from '@/services/places/places.service';
import { deletePlaceWithUndo } from '@/stores/place-actions';
import { usePlaces } from '@/stores/places-store';
import { reportSaveFailure } from '@/stores/toast-store';

import { PlaceCard } from './place-card';
import { SwipeToDelete } from './swipe-to-delete';

function DragHandle({ isPinned }: { isPinned: boolean }): ReactElement {
  return (
    <Sortable.Handle mode={isPinned ? 'fixed-order' : 'draggable'}>
      <View testID="place-handle" className="w-11 grow items-center justify-center opacity-80">
        <Icon icon={isPinned ? Pin : GripVertical} size={isPinned ? 16 : 20} color="white" />
      </View>
    </Sortable.Handle>
  );
}

function isMovable(place: Place | undefined): boolean {
  return place !== undefined && !isCurrentLocation(place);
}

/** A place with its gestures, and the same actions for screen readers. */
export function PlaceRow({ place }: { place: Place }): ReactElement {
  const { t } = useFormatter();
  const places = usePlaces();
  const index = places.findIndex(({ id }) => id === place.id);
  const isPinned = isCurrentLocation(place);

  const openPlace = (): Promise<void> =>
    selectPlace(place.id).then(() => router.navigate('/today'));
  const deleteAction = {
    name: 'delete',
    label: t('places.delete'),
    run: () => deletePlaceWithUndo(place),
  };
  const moveActions = [
    { name: 'moveUp', label: t('places.moveUp'), targetIndex: index - 1 },
    { name: 'moveDown', label: t('places.moveDown'), targetIndex: index + 1 },
  ]
    .filter(({ targetIndex }) => isMovable(places[targetIndex]))
    .map(({ name, label, targetIndex }) => ({
      name,
      label,
      run: () => movePlace(place.id, targetIndex),
    }));
  const actions = isPinned ? [deleteAction] : [...moveActions, deleteAction];

  return (
    <SwipeToDelete onDelete={() => deleteAction.run().catch(reportSaveFailure)}>
      <PlaceCard
        place={place}
        accessory={
          places.length > 1 ? <DragHandle isPinned={isPinned} /> : <View className="w-4" />
        }
        onPress={() => void openPlace().catch(reportSaveFailure)}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = actions.find(({ name }) => name === nativeEvent.actionName);
          action?.run().catch(reportSaveFailure);
        }}
      />
    </SwipeToDelete>
  );
}
