import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColor, type ColorToken } from '@/hooks/use-color';
import { useIsRightToLeft } from '@/hooks/use-formatter';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  /** A theme token, or `white` over a scene. */
  color?: ColorToken | 'white';
  /** Mirrors an icon that points along the reading direction. */
  isDirectional?: boolean;
}

export function Icon(props: IconProps): ReactElement {
  const { icon: Glyph, size = 20, color = 'muted-foreground', isDirectional = false } = props;
  const themeColor = useColor(color === 'white' ? 'foreground' : color);
  const isMirrored = useIsRightToLeft() && isDirectional;
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph size={size} color={color === 'white' ? color : themeColor} />
    </View>
  );
}
