import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/screen';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/spinner';
import { useCurrentLocation, type SaveFailure } from '@/hooks/use-current-location';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlaceSearch } from '@/hooks/use-place-search';
import { useServices } from '@/hooks/use-services';
import type { PlaceResult } from '@/services/api/generated/types.gen';
import { isCurrentLocation } from '@/services/places/place';
import { createPlace, savePlace } from '@/services/places/places.service';
import { usePlaces } from '@/stores/places-store';
import { reportSaveFailure } from '@/stores/toast-store';

import { SearchField } from './search-field';
import { SearchMessage } from './search-message';
import { SearchResults } from './search-results';

interface SearchScreenProps {
  /** The failure that led the user here. */
  initialFailure?: SaveFailure;
  onBack: () => void;
  onSaved?: () => void;
}

export function SearchScreen({ initialFailure, onBack, onSaved }: SearchScreenProps): ReactElement {
  const { t, language } = useFormatter();
  const { clock } = useServices();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState(initialFailure);
  const { state, retry } = usePlaceSearch(text);
  const { isLocating, locate } = useCurrentLocation({ onSaved, onFailure: setFailure });
  const hasCurrentLocation = usePlaces().some(isCurrentLocation);

  function saveResult(result: PlaceResult): void {
    savePlace(createPlace(result, language, clock.getNow()))
      .then((outcome) => (outcome === 'saved' ? onSaved?.() : setFailure(outcome)))
      .catch(reportSaveFailure);
  }

  function changeText(newText: string): void {
    setText(newText);
    setFailure(undefined);
  }

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <Screen title={t('search.title')} onBack={onBack}>
        <SearchField text={text} isLoading={state.status === 'loading'} onChangeText={changeText} />
        {failure && (
          <View className="px-3 pt-3">
            <SearchMessage failure={failure} />
          </View>
        )}
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <View className="gap-3 p-3" style={{ paddingBottom: insets.bottom + 12 }}>
            {state.status === 'tooShort' && !hasCurrentLocation && (
              <ListGroup>
                <ListRow
                  testID="search-location"
                  icon={Navigation}
                  label={t(isLocating ? 'common.locating' : 'common.useMyLocation')}
                  accessory={isLocating ? <Spinner /> : undefined}
                  disabled={isLocating}
                  onPress={locate}
                />
              </ListGroup>
            )}
            <SearchResults state={state} onSelect={saveResult} onRetry={retry} />
          </View>
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}
