import { useState } from 'react';

import type { FieldProps } from '../Field';
import { PickerField } from '../Field/PickerField';
import type { Option } from '../model/option';
import { OptionSheet } from '../OptionSheet';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField {...field} text={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
