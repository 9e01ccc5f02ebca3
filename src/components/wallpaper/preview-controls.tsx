import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OptionList } from '@/components/ui/option-list';
import { Sheet } from '@/components/ui/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { describeTimeLeft } from '@/services/billing/entitlement-text';
import type { Place } from '@/services/places/place';
import { getPlaceName } from '@/services/places/place-name';
import { CAPTION_POSITIONS } from '@/services/scene/scene-format';
import { useNow } from '@/stores/device-store';
import { useEntitlement } from '@/stores/entitlement-store';
import { usePlaces } from '@/stores/places-store';
import { changeWallpaperSettings, useWallpaperStore } from '@/stores/wallpaper-store';

import { SideButton } from './side-button';
import { TextPositionIcon } from './text-position-icon';

export const TextPositionControl = memo(function TextPositionControl(): ReactElement {
  const { t } = useFormatter();
  const selectedPosition = useWallpaperStore((settings) => settings.textPosition);
  return (
    <View
      role="radiogroup"
      aria-label={t('wallpaper.textPosition')}
      className="flex-1 justify-evenly"
    >
      {CAPTION_POSITIONS.map((textPosition) => (
        <SideButton
          key={textPosition}
          role="radio"
          aria-checked={textPosition === selectedPosition}
          isSelected={textPosition === selectedPosition}
          renderIcon={(color) => <TextPositionIcon position={textPosition} color={color} />}
          label={t(`wallpaper.positions.${textPosition}`)}
          testID={`text-position-${textPosition}`}
          onPress={() => {
            void selectionAsync();
            changeWallpaperSettings({ textPosition });
          }}
        />
      ))}
    </View>
  );
});

/** Shows the wallpaper's place, and opens a sheet with the saved ones. */
export const PlaceButton = memo(function PlaceButton({ place }: { place: Place }): ReactElement {
  const { t } = useFormatter();
  const places = usePlaces();
  const [isOpen, setIsOpen] = useState(false);
  const placeName = getPlaceName(place, t);
  return (
    <>
      <SideButton
        renderIcon={(color) => <MapPin size={20} color={color} />}
        label={placeName}
        aria-label={t('wallpaper.placeLabel', { place: placeName })}
        onPress={() => setIsOpen(true)}
        testID="wallpaper-place"
      />
      <Sheet title={t('wallpaper.place')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList
          options={places.map((option) => ({ value: option.id, label: getPlaceName(option, t) }))}
          value={place.id}
          testID="wallpaper-place-option"
          onChange={(placeId) => {
            setIsOpen(false);
            changeWallpaperSettings({ placeId });
          }}
        />
      </Sheet>
    </>
  );
});

/** Opens the paywall. During the preview its label is the time left. */
export function PlusButton(): ReactElement {
  const { t } = useFormatter();
  const entitlement = useEntitlement();
  const now = useNow();
  const statusLabel = t(entitlement.isUnlocked ? 'plus.status.plus' : 'plus.status.free');
  return (
    <SideButton
      renderIcon={(color) => <Sparkles size={20} color={color} />}
      label={
        entitlement.status === 'preview'
          ? describeTimeLeft(entitlement.lapsesAt - now, t)
          : statusLabel
      }
      onPress={() => router.navigate('/paywall')}
      testID="wallpaper-plus"
    />
  );
}
