import { useState } from 'react';

import { useFormatter } from '~/shared/i18n';
import type { CalendarDate } from '~/shared/lib';
import { Chip, DatePicker, useToday } from '~/shared/ui';

interface PaymentDateChipProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function PaymentDateChip({ value, onChange }: PaymentDateChipProps) {
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasMenu
        label={formatRelativeDate(value, today)}
        isSelected={value !== today}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={value}
        onChange={onChange}
        maximumDate={today}
      />
    </>
  );
}
