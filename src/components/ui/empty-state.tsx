import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  testID?: string;
}

/** Stands in for content that is missing: what happened, and what to do next. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, title, description, action, testID } = props;
  return (
    <View testID={testID} aria-live="polite" className="items-center gap-2 px-6 py-8">
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-primary-muted">
        <Icon icon={icon} size={28} color="primary" />
      </View>
      <Text role="heading" variant="heading" className="text-center text-[18px] leading-[24px]">
        {title}
      </Text>
      <Text variant="detail" className="max-w-80 text-center">
        {description}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-40" />}
    </View>
  );
}
