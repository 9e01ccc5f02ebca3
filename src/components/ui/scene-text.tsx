import type { ReactElement } from 'react';

import { mergeClasses } from '@/lib/class-names';

import { Text, type TextProps } from './text';

/** Keeps the letters apart from a cloud that drifts behind them. */
const SHADOW = {
  textShadowColor: '#00133359',
  textShadowOffset: { width: 0, height: 1 },
  textShadowRadius: 6,
};

/** White text over a sky, in both themes. */
export function SceneText({ className, ...props }: TextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={1.3}
      className={mergeClasses('text-white', className)}
      style={SHADOW}
      {...props}
    />
  );
}
