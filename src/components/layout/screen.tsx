import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';

import { BackButton } from './back-button';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A button at the end of the title row. */
  action?: ReactNode;
  /** Adds a back button. */
  onBack?: () => void;
  children: ReactNode;
}

/** A titled screen, clear of the status bar. Its children do their own scrolling. */
export function Screen({ title, subtitle, action, onBack, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-16 flex-row items-center gap-1 px-3 py-2">
        {onBack && <BackButton onPress={onBack} className="-ms-1" />}
        <View className="flex-1 px-1">
          <Text role="heading" variant={onBack ? 'headline' : 'title'} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle !== undefined && <Text variant="detail">{subtitle}</Text>}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
