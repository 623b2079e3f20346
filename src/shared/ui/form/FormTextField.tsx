import { useController, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../TextField';
import type { BoundProps } from './BoundProps';

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: BoundProps<TextFieldProps, Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? props.error}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
