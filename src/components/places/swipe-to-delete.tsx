import { impactAsync } from 'expo-haptics';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter, useIsRightToLeft } from '@/hooks/use-formatter';

const DELETE_DISTANCE = 96;

function DeleteBackground(): ReactElement {
  const { t } = useFormatter();
  return (
    <View
      aria-hidden
      testID="delete-background"
      className="w-full flex-row items-center justify-end gap-2 rounded-xl bg-destructive px-5"
    >
      <Text variant="heading" className="text-primary-foreground">
        {t('places.delete')}
      </Text>
      <Icon icon={Trash} color="primary-foreground" />
    </View>
  );
}

interface SwipeToDeleteProps {
  /** The row slides back if it is still mounted when this settles. */
  onDelete: () => Promise<void>;
  children: ReactNode;
}

/** A swipe against the reading direction deletes the row. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isRightToLeft = useIsRightToLeft();
  const renderBackground = (): ReactElement => <DeleteBackground />;

  function deleteRow(): void {
    void impactAsync();
    void onDelete().then(() => swipeableRef.current?.close());
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      leftThreshold={DELETE_DISTANCE}
      rightThreshold={DELETE_DISTANCE}
      renderLeftActions={isRightToLeft ? renderBackground : undefined}
      renderRightActions={isRightToLeft ? undefined : renderBackground}
      onSwipeableOpen={deleteRow}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
