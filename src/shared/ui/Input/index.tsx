import { useContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useServices } from '~/shared/services';

import { IsInSheetContext } from '../Sheet/sheetContext';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/useColors';

export interface InputProps extends Omit<TextInputProps, 'className'> {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** An unframed text input in the app's font, which moves an enclosing sheet above the keyboard. */
export function Input({ variant = 'body', style, ...props }: InputProps) {
  const colors = useColors();
  const { SheetTextInput } = useServices().components;
  const Component = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  // A line height shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <Component
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoCorrect={false}
      {...props}
      style={[
        { flex: 1, minWidth: 0, minHeight: 48, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
        { fontFamily, fontSize, color: colors.foreground },
        style,
      ]}
    />
  );
}
