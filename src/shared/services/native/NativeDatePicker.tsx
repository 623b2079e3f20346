import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { convertFromLocalDate, convertToLocalDate } from '~/shared/lib';
import type { DatePickerProps } from '../core';

/** Dates are parsed and formatted in the device's zone, so the calendar day never shifts. */
export function NativeDatePicker(props: DatePickerProps) {
  return (
    <DateTimePickerModal
      mode="date"
      isVisible={props.isVisible}
      date={convertToLocalDate(props.date)}
      minimumDate={props.minimumDate ? convertToLocalDate(props.minimumDate) : undefined}
      maximumDate={props.maximumDate ? convertToLocalDate(props.maximumDate) : undefined}
      locale={props.locale}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      positiveButton={{ label: props.confirmLabel }}
      negativeButton={{ label: props.cancelLabel }}
      onConfirm={(date) => props.onConfirm(convertFromLocalDate(date))}
      onCancel={() => props.onCancel()}
    />
  );
}
