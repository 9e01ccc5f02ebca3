import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { useFormatter } from '@/hooks/use-formatter';

export function TodaySkeleton(): ReactElement {
  const { t } = useFormatter();
  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      testID="today-loading"
      className="gap-2.5"
    >
      <Card className="gap-4">
        <View className="flex-row items-center gap-3">
          <Skeleton className="size-12 rounded-xl" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-5 w-3/4" />
            <Skeleton className="h-3.5 w-1/2" />
          </View>
        </View>
        <Skeleton className="h-12" />
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-4 w-2/3" />
      </Card>
      <View className="flex-row gap-2.5">
        {['am', 'pm'].map((part) => (
          <Card key={part} className="flex-1 flex-row items-center justify-between py-3">
            <View className="gap-2">
              <Skeleton className="h-3 w-16" />
              <Skeleton className="h-5 w-12" />
            </View>
            <Skeleton className="size-10 rounded-full" />
          </Card>
        ))}
      </View>
    </View>
  );
}
