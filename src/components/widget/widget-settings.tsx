import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { PickerRow } from '@/components/ui/picker-row';
import { useForecast } from '@/hooks/use-forecast';
import { useFormatter } from '@/hooks/use-formatter';
import type { Place } from '@/services/places/place';
import { getPlaceName } from '@/services/places/place-name';
import { findPlaceOrFirst } from '@/services/places/places.service';
import { buildWidgetEntry } from '@/services/widget/build-widget-timeline';
import { useNow } from '@/stores/device-store';
import { usePlaces } from '@/stores/places-store';
import { changeSettings } from '@/stores/settings-actions';
import { useSettingsStore } from '@/stores/settings-store';

import { WidgetPreview } from './widget-preview';

function PlacePreview({ place }: { place: Place }): ReactElement {
  const formatter = useFormatter();
  const { forecast } = useForecast(place);
  const now = useNow();
  const entry = useMemo(() => {
    const placeName = getPlaceName(place, formatter.t);
    return buildWidgetEntry({ place, placeName, forecast, formatter, now });
  }, [place, forecast, formatter, now]);
  return (
    <View className="items-center p-3">
      <WidgetPreview entry={entry} size="medium" />
    </View>
  );
}

export function WidgetSettings(): ReactElement | null {
  const { t } = useFormatter();
  const places = usePlaces();
  const storedPlaceId = useSettingsStore((settings) => settings.widgetPlaceId);
  const widgetPlace = findPlaceOrFirst(places, storedPlaceId);
  if (!widgetPlace) return null;
  return (
    <ListGroup title={t('widget.settings.title')} footer={t('widget.settings.footer')}>
      <PlacePreview place={widgetPlace} />
      <PickerRow
        icon={MapPin}
        label={t('widget.settings.place')}
        options={places.map((place) => ({ value: place.id, label: getPlaceName(place, t) }))}
        value={widgetPlace.id}
        onChange={(widgetPlaceId) => changeSettings({ widgetPlaceId })}
        testID="settings-widget-place"
        optionTestID="widget-place-option"
      />
    </ListGroup>
  );
}
