import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';

import { SearchMessage } from '@/components/search/search-message';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCurrentLocation, type SaveFailure } from '@/hooks/use-current-location';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLocationPermission } from '@/hooks/use-location-permission';
import { isCurrentLocation } from '@/services/places/place';
import { deletePlaceWithUndo } from '@/stores/place-actions';
import { usePlaces } from '@/stores/places-store';
import { reportSaveFailure } from '@/stores/toast-store';

/** Without the permission, which can expire, the current location stays where it last was. */
function RevokedPermissionMessage(): ReactElement | null {
  return useHasLocationPermission() ? null : <SearchMessage failure="blocked" />;
}

export function LocationSwitch(): ReactElement {
  const { t } = useFormatter();
  const currentLocation = usePlaces().find(isCurrentLocation);
  const [failure, setFailure] = useState<SaveFailure>();
  const { isLocating, locate } = useCurrentLocation({ onFailure: setFailure });

  function toggleLocation(): void {
    setFailure(undefined);
    if (currentLocation) deletePlaceWithUndo(currentLocation).catch(reportSaveFailure);
    else if (!isLocating) locate();
  }

  function openSearch(): void {
    setFailure(undefined);
    router.navigate('/search');
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Navigation}
          label={t('common.useMyLocation')}
          description={t(isLocating ? 'common.locating' : 'places.locationDescription')}
          isOn={isLocating || currentLocation !== undefined}
          onChange={toggleLocation}
          testID="location-switch"
        />
      </ListGroup>
      {currentLocation && <RevokedPermissionMessage />}
      {failure && <SearchMessage failure={failure} />}
      {failure && failure !== 'limitReached' && (
        <Button variant="secondary" label={t('onboarding.searchCity')} onPress={openSearch} />
      )}
    </>
  );
}
