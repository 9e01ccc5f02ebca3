import type { Translate } from '@/i18n/translator';

import type { Place } from './place';

/** Returns the name to display; a current location without a label gets a generic one. */
export function getPlaceName(place: Place, t: Translate): string {
  return place.localName || t('places.currentLocation');
}
