import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/useColors';

export interface InputProps extends Omit<TextInputProps, 'className'> {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** An unframed text input in the app's font. */
export function Input({ variant = 'body', style, ...props }: InputProps) {
  const colors = useColors();
  const [isTyping, setIsTyping] = useState(false);
  // A line height shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      selectionColor={colors.accent}
      selectionHandleColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoCorrect={false}
      {...props}
      // Android also selects the text at the first layout change while focused. In an input whose
      // width follows its text, the next digit would then replace the typed ones.
      selectTextOnFocus={props.selectTextOnFocus && !isTyping}
      onChangeText={(text) => {
        setIsTyping(true);
        props.onChangeText?.(text);
      }}
      onBlur={(event) => {
        setIsTyping(false);
        props.onBlur?.(event);
      }}
      style={[
        { flex: 1, minWidth: 0, minHeight: 48, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
        { fontFamily, fontSize, color: colors.foreground },
        style,
      ]}
    />
  );
}
