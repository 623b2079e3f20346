import { commonMessages, useLanguage, useTranslation } from '~/shared/i18n';
import type { CalendarDate } from '~/shared/lib';
import { useServices } from '~/shared/services';

import { useToday } from '../hooks/useToday';

export interface DatePickerProps {
  isOpen: boolean;
  onClose: () => void;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** The platform's date dialog. */
export function DatePicker({ isOpen, onClose, value, onChange, ...bounds }: DatePickerProps) {
  const t = useTranslation(commonMessages);
  const language = useLanguage();
  const today = useToday();
  const { components } = useServices();
  return (
    <components.DatePicker
      {...bounds}
      isVisible={isOpen}
      date={value || today}
      locale={`${language}-IN-u-nu-latn`}
      confirmLabel={t('done')}
      cancelLabel={t('cancel')}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        onChange(date);
      }}
    />
  );
}
