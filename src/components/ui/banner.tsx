import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  className?: string;
  testID?: string;
}

/** One status row with its recovery action, which moves below the text when it is too wide. */
export function Banner(props: BannerProps): ReactElement {
  const { icon, title, description, action, className, testID } = props;
  return (
    <View
      role="alert"
      testID={testID}
      className={mergeClasses(
        'min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-3 rounded-xl bg-warning-muted px-4',
        className,
      )}
    >
      <Icon icon={icon} color="warning" />
      <View accessible className="min-w-1/2 flex-1 py-2">
        <Text variant="detail" className="font-semibold text-foreground">
          {title}
        </Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {action && (
        <Pressable
          role="button"
          disabled={action.isBusy}
          onPress={action.onPress}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          {action.isBusy ? (
            <Spinner color="warning" />
          ) : (
            <Text variant="detail" className="text-right font-semibold text-warning">
              {action.label}
            </Text>
          )}
        </Pressable>
      )}
    </View>
  );
}
