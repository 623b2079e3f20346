import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { SelectField, type SelectFieldProps } from '../SelectField';
import type { BoundProps } from './BoundProps';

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
