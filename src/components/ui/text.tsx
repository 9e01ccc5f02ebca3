import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

// React Native mirrors `text-left` in a right-to-left layout, whatever the script of the text.
const textVariants = cva('text-left text-foreground', {
  variants: {
    variant: {
      title: 'text-[28px] leading-[34px] font-bold',
      headline: 'text-[22px] leading-[27px] font-bold',
      heading: 'text-[16px] leading-[22px] font-semibold',
      body: 'text-[16px] leading-[22px]',
      detail: 'text-[15px] leading-[20px] text-muted-foreground',
      caption: 'text-[13px] leading-[18px] text-muted-foreground',
    },
  },
  defaultVariants: { variant: 'body' },
});

const MAX_FONT_SCALE = 2;

export type TextProps = NativeTextProps & VariantProps<typeof textVariants>;

export function Text({ variant, className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      className={mergeClasses(textVariants({ variant }), className)}
      {...props}
    />
  );
}
