import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/use-is-large-text';

interface NoteCardProps {
  badge: ReactNode;
  title: string;
  body: string;
  testID: string;
}

export function NoteCard({ badge, title, body, testID }: NoteCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card accessible testID={testID} className="flex-row flex-wrap items-center gap-3.5">
      {badge}
      <View className={isLargeText ? 'w-full gap-0.5' : 'flex-1 gap-0.5'}>
        <Text variant="heading">{title}</Text>
        <Text variant="detail">{body}</Text>
      </View>
    </Card>
  );
}
