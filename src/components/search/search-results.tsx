import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScenePicture } from '@/components/layout/scene-picture';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';
import { useFormatter } from '@/hooks/use-formatter';
import type { SearchState } from '@/hooks/use-place-search';
import type { PlaceResult } from '@/services/api/generated/types.gen';
import { MAX_QUERY_LENGTH } from '@/services/places/search-query';
import { usePlaces } from '@/stores/places-store';

const STATE_ICONS = {
  tooShort: Globe,
  tooLong: SearchX,
  found: SearchX,
  offline: WifiOff,
  server: CloudAlert,
};

interface SearchResultsProps {
  state: SearchState;
  onSelect: (result: PlaceResult) => void;
  onRetry: () => void;
}

/** Returns the international name, region and country, each only if it adds something. */
function describeResult({ localName, name, admin1, country }: PlaceResult): string {
  const parts = new Set([name, admin1, country]);
  return [...parts].filter((part) => part !== null && part !== localName).join(' · ');
}

function ResultsSkeleton(): ReactElement {
  return (
    <ListGroup>
      {['w-32', 'w-24', 'w-36'].map((widthClass) => (
        <View key={widthClass} className="h-15 flex-row items-center gap-3 px-4">
          <Skeleton className="size-5 rounded-full" />
          <View className="gap-2">
            <Skeleton className={`h-3.5 ${widthClass}`} />
            <Skeleton className="h-2.5 w-48" />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

export function SearchResults({ state, onSelect, onRetry }: SearchResultsProps): ReactElement {
  const { t } = useFormatter();
  const savedIds = new Set(usePlaces().map((place) => place.id));

  if (state.status === 'loading') return <ResultsSkeleton />;

  if (state.status === 'found' && state.results.length > 0) {
    return (
      <ListGroup footer={t('search.credit')}>
        {state.results.map((result) => {
          const isSaved = savedIds.has(String(result.id));
          return (
            <ListRow
              key={result.id}
              testID="search-result"
              icon={MapPin}
              label={result.localName}
              description={describeResult(result) || undefined}
              value={isSaved ? t('search.saved') : undefined}
              accessory={<Icon icon={isSaved ? Check : Plus} size={18} />}
              onPress={() => onSelect(result)}
            />
          );
        })}
      </ListGroup>
    );
  }

  const messageKey = state.status === 'found' ? 'noResults' : state.status;
  const isRetryable = state.status === 'offline' || state.status === 'server';
  return (
    <EmptyState
      testID={`search-${messageKey}`}
      icon={STATE_ICONS[state.status]}
      picture={<ScenePicture />}
      title={t(`search.${messageKey}.title`)}
      description={t(`search.${messageKey}.description`, { limit: MAX_QUERY_LENGTH })}
      action={isRetryable ? { label: t('common.tryAgain'), onPress: onRetry } : undefined}
    />
  );
}
