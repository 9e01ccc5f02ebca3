import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatColor, parseColor } from '@/services/scene/color';
import type { Caption } from '@/services/scene/scene-format';
import { getCaptionLayout, type Viewport } from '@/services/scene/scene-layout';

interface CaptionViewProps {
  caption: Caption;
  viewport: Viewport;
}

/** Part of the picture: it scales with the viewport, not with the font setting. */
export function CaptionView({ caption, viewport }: CaptionViewProps): ReactElement {
  const { style } = caption;
  const layout = getCaptionLayout(viewport, style);
  return (
    <View
      style={{
        position: 'absolute',
        top: layout.centerY - viewport.height / 2,
        ...viewport,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <View
        accessible
        testID="scene-caption"
        style={{
          maxWidth: layout.maxTextWidth + 2 * layout.paddingX,
          paddingHorizontal: layout.paddingX,
          paddingVertical: layout.paddingY,
          borderRadius: layout.cornerRadius,
          backgroundColor: formatColor(parseColor(style.plateColor), layout.plateOpacity),
        }}
      >
        <Text
          allowFontScaling={false}
          className="text-center font-light"
          style={{
            color: style.textColor,
            fontSize: layout.temperatureFontSize,
            lineHeight: layout.temperatureLineHeight,
          }}
        >
          {caption.temperature}
        </Text>
        <Text
          allowFontScaling={false}
          numberOfLines={2}
          className="text-center font-medium"
          style={{
            color: style.textColor,
            fontSize: layout.lineFontSize,
            lineHeight: layout.lineHeight,
            writingDirection: style.isRtl ? 'rtl' : 'ltr',
          }}
        >
          {caption.line}
        </Text>
      </View>
    </View>
  );
}
