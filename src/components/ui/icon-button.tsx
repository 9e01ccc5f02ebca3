import type { ComponentProps, ReactElement } from 'react';
import { Pressable } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { Icon } from './icon';

interface IconButtonProps extends ComponentProps<typeof Icon> {
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  className?: string;
  testID?: string;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { label, onPress, className, testID, ...iconProps } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      testID={testID}
      className={mergeClasses(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        className,
      )}
    >
      <Icon size={22} color="foreground" {...iconProps} />
    </Pressable>
  );
}
