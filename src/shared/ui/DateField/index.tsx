import { useState } from 'react';

import { useFormatter } from '~/shared/i18n';

import { DatePicker, type DatePickerProps } from '../DatePicker';
import type { FieldProps } from '../Field';
import { PickerField } from '../Field/PickerField';

interface DateFieldProps extends FieldProps, Omit<DatePickerProps, 'isOpen' | 'onClose'> {
  placeholder?: string;
}

export function DateField({ value, onChange, minimumDate, maximumDate, ...field }: DateFieldProps) {
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        text={value ? formatDate(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={value}
        onChange={onChange}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
      />
    </>
  );
}
