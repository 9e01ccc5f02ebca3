import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

interface WidgetTextProps extends TextProps {
  size: number;
  weight?: TextStyle['fontWeight'];
}

const LINE_HEIGHT_RATIO = 1.2;

/** Text in the picture of a widget, which follows neither the app's theme nor its font scale. */
export function WidgetText({ size, weight, style, ...props }: WidgetTextProps): ReactElement {
  const font = { fontSize: size, fontWeight: weight, lineHeight: size * LINE_HEIGHT_RATIO };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, font, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { color: '#ffffff', flexShrink: 1 } });
