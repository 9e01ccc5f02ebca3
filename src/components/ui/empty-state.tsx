import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  /** Drawn above the icon, which overlaps its lower edge. */
  picture?: ReactNode;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  testID?: string;
}

/** Stands in for content that is missing: what happened, and what to do next. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, picture, title, description, action, testID } = props;
  return (
    <View testID={testID} aria-live="polite" className="items-center gap-2 px-6 py-8">
      {picture !== undefined && <View className="-mb-8">{picture}</View>}
      <View className="size-16 items-center justify-center rounded-full border-4 border-background bg-primary-muted">
        <Icon icon={icon} size={26} color="primary" />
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
