import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from '../core';

/** Dates are parsed and formatted in the device's zone, so the calendar day never shifts. */
export function NativeDatePicker(props: DatePickerProps) {
  return (
    <DateTimePickerModal
      mode="date"
      isVisible={props.isVisible}
      date={parseISO(props.date)}
      minimumDate={props.minimumDate ? parseISO(props.minimumDate) : undefined}
      maximumDate={props.maximumDate ? parseISO(props.maximumDate) : undefined}
      locale={props.locale}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      positiveButton={{ label: props.confirmLabel }}
      negativeButton={{ label: props.cancelLabel }}
      onConfirm={(date) => props.onConfirm(lightFormat(date, 'yyyy-MM-dd'))}
      onCancel={() => props.onCancel()}
    />
  );
}
