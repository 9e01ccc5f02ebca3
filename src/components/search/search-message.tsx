import ListX from 'lucide-react-native/icons/list-x';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Linking } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useFormatter } from '@/hooks/use-formatter';
import type { SaveFailure } from '@/hooks/use-current-location';
import { MAX_PLACE_COUNT } from '@/services/places/place';

/** Says why the current location or a city was not saved. */
export function SearchMessage({ failure }: { failure: SaveFailure }): ReactElement {
  const { t } = useFormatter();
  const title =
    failure === 'limitReached'
      ? t('search.limitReached.title', { limit: MAX_PLACE_COUNT })
      : t(`search.location.${failure}.title`);

  // Unlike a browser, a phone does not speak a view with the alert role when it appears.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  if (failure === 'limitReached') {
    return (
      <Banner
        testID="limit-message"
        icon={ListX}
        title={title}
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
      title={title}
      description={t(`search.location.${failure}.description`)}
      action={failure === 'blocked' ? settingsAction : undefined}
    />
  );
}
