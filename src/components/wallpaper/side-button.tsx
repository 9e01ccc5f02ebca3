import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { SceneText } from '@/components/ui/scene-text';
import { mergeClasses } from '@/lib/class-names';

/** The dark of the light theme's text. The white disc under it is the same in both themes. */
const SELECTED_ICON_COLOR = '#111a26';

interface SideButtonProps extends Omit<PressableProps, 'children'> {
  renderIcon: (color: string) => ReactElement;
  label: string;
  isSelected?: boolean;
}

/** A round, labelled button on the sky beside the preview. */
export function SideButton(props: SideButtonProps): ReactElement {
  const { renderIcon, label, isSelected = false, ...pressableProps } = props;
  return (
    <Pressable
      role="button"
      className="min-h-20 items-center gap-1 px-1 active:opacity-60"
      {...pressableProps}
    >
      <View
        aria-hidden
        className={mergeClasses(
          'size-11 items-center justify-center rounded-full',
          isSelected ? 'bg-white' : 'bg-white/15',
        )}
      >
        {renderIcon(isSelected ? SELECTED_ICON_COLOR : 'white')}
      </View>
      <SceneText
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="text-center text-[12px] leading-[15px] font-medium"
      >
        {label}
      </SceneText>
    </Pressable>
  );
}
