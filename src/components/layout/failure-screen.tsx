import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { useFormatter } from '@/hooks/use-formatter';

/** Shown when storage cannot be read at launch, or a screen throws. */
export function FailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useFormatter();
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon={CloudAlert}
        title={t('common.failure.title')}
        description={t('common.failure.description')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </View>
  );
}
