import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { useIsLargeText } from '@/hooks/use-is-large-text';
import { mergeClasses } from '@/lib/class-names';

import { Icon } from './icon';
import { Text } from './text';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  icon?: LucideIcon;
  label: string;
  description?: string;
  value?: string;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { icon, label, description, value, accessory, isDestructive, ...pressableProps } = props;
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      className="min-h-13 flex-row items-center gap-3 px-4 py-2.5 active:bg-muted"
      {...pressableProps}
    >
      {icon && !isLargeText && (
        <Icon icon={icon} color={isDestructive ? 'destructive' : 'primary'} />
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text className={mergeClasses('shrink', isDestructive && 'text-destructive')}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="detail" className="shrink">
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {accessory === undefined ? <Icon icon={ChevronRight} size={18} isDirectional /> : accessory}
    </Pressable>
  );
}
