import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import type { BoundProps } from './BoundProps';

export function FormSwitchRow<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Input, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
