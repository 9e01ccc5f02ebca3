import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const VARIANTS = {
  primary: { surface: 'bg-primary', text: 'text-primary-foreground', color: 'primary-foreground' },
  secondary: { surface: 'bg-primary-muted', text: 'text-primary', color: 'primary' },
  plain: { surface: '', text: 'text-primary', color: 'primary' },
  destructive: {
    surface: 'bg-destructive',
    text: 'text-primary-foreground',
    color: 'primary-foreground',
  },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
  testID?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isBusy = false, isDisabled = false } = props;
  const { surface, text, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      testID={props.testID}
      className={mergeClasses(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-5 py-2.5 active:opacity-70',
        surface,
        isDisabled && 'opacity-50',
        props.className,
      )}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant="heading" className={mergeClasses('shrink text-center', text)}>
        {label}
      </Text>
    </Pressable>
  );
}
