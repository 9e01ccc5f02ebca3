import { selectionAsync } from 'expo-haptics';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { mergeClasses } from '@/lib/class-names';

interface PictureFrameProps {
  isSelected: boolean;
  children: ReactNode;
}

/** A small picture, with a ring while it is selected. */
export function PictureFrame({ isSelected, children }: PictureFrameProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'rounded-[14px] border-2 p-0.5',
        isSelected ? 'border-primary' : 'border-transparent',
      )}
    >
      <View className="h-15 flex-row overflow-hidden rounded-[10px] bg-muted">{children}</View>
    </View>
  );
}

interface PictureOptionProps extends PictureFrameProps {
  /** Spoken by screen readers. */
  label: string;
  /** Shown under the picture. */
  caption?: string;
  isLocked?: boolean;
  onPress: () => void;
  testID: string;
}

/** One choice in a row of pictures. */
export function PictureOption(props: PictureOptionProps): ReactElement {
  const { label, isLocked = false, onPress, testID, children, caption, isSelected } = props;
  const { t } = useFormatter();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t('wallpaper.lockedLabel', { label }) : label}
      testID={testID}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      className="flex-1 active:opacity-70"
    >
      <PictureFrame isSelected={isSelected}>
        {children}
        {isLocked && (
          <View testID="lock" className="absolute end-1 top-1 rounded-full bg-black/60 p-1.5">
            <Icon icon={Lock} size={12} color="white" />
          </View>
        )}
      </PictureFrame>
      {caption !== undefined && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.3}
          className={mergeClasses(
            'text-center font-medium',
            isSelected && 'font-semibold text-foreground',
          )}
        >
          {caption}
        </Text>
      )}
    </Pressable>
  );
}
