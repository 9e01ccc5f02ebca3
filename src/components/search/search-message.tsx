import ListX from 'lucide-react-native/icons/list-x';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useFormatter } from '@/hooks/use-formatter';
import type { SaveFailure } from '@/hooks/use-current-location';
import { MAX_PLACE_COUNT } from '@/services/places/place';

/** Says why the current location or a city was not saved. */
export function SearchMessage({ failure }: { failure: SaveFailure }): ReactElement {
  const { t } = useFormatter();

  if (failure === 'limitReached') {
    return (
      <Banner
        testID="limit-message"
        icon={ListX}
        title={t('search.limitReached.title', { limit: MAX_PLACE_COUNT })}
        description={t('search.limitReached.description')}
      />
    );
  }

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <Banner
      testID="location-message"
      icon={LocateOff}
      title={t(`search.location.${failure}.title`)}
      description={t(`search.location.${failure}.description`)}
      action={failure === 'blocked' ? settingsAction : undefined}
    />
  );
}
