import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Field, type FieldProps } from '../Field';
import { FieldFrame } from '../Field/FieldFrame';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { INPUT_KINDS, INPUT_PREFIXES, type InputKind } from './inputKinds';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'variant'> {
  /** Selects the keyboard, capitalization, length limit and prefix. */
  kind?: InputKind;
  suffix?: string;
  /** For the one key number of a screen or sheet. */
  isLarge?: boolean;
}

/** The return key focuses the next field, unless `onSubmitEditing` is given. */
export function TextField({
  label,
  error,
  hint,
  isOptional,
  className,
  kind = 'text',
  suffix,
  isLarge = false,
  ...input
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const variant = isLarge ? 'display' : 'body';
  const prefix = INPUT_PREFIXES[kind];
  return (
    <Field label={label} error={error} hint={hint} isOptional={isOptional} className={className}>
      <FieldFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        {prefix && (
          <Text aria-hidden variant={variant} color={isLarge ? 'foreground' : 'secondary'}>
            {prefix}
          </Text>
        )}
        <Input
          aria-label={label}
          variant={variant}
          returnKeyType={input.onSubmitEditing ? 'done' : 'next'}
          submitBehavior={input.onSubmitEditing ? 'blurAndSubmit' : 'submit'}
          onSubmitEditing={() => KeyboardController.setFocusTo('next')}
          {...INPUT_KINDS[kind]}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
      </FieldFrame>
    </Field>
  );
}
