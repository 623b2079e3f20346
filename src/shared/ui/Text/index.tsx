import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useColors, type ColorName } from '../theme/useColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'foreground', style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
