import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export type BoundProps<Props, Input extends FieldValues, Output, Name = FieldPath<Input>> = Omit<
  Props,
  'value' | 'onChange'
> & { control: Control<Input, unknown, Output>; name: Name };
