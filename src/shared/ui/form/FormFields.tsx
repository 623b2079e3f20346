import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import { SelectField, type SelectFieldProps } from '../SelectField';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { TextField, type TextFieldProps } from '../TextField';

type BoundProps<Props, Input extends FieldValues, Output, Name = FieldPath<Input>> = Omit<
  Props,
  'value' | 'onChange'
> & { control: Control<Input, unknown, Output>; name: Name };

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

export function FormSelectField<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  control,
  name,
  onChange,
  ...props
}: BoundProps<SelectFieldProps<FieldPathValue<Input, Name>>, Input, Output, Name> & {
  onChange?: (value: FieldPathValue<Input, Name>) => void;
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onChange?.(value);
      }}
    />
  );
}

export function FormSwitchRow<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Input, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
