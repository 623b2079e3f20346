import { useState } from 'react';
import { createPortal } from 'react-dom';

import type { DatePickerProps } from '~/shared/services';

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

function DateDialog(props: DatePickerProps) {
  const [date, setDate] = useState(props.date);
  return (
    <dialog
      ref={showModal}
      aria-label="Date picker"
      onCancel={() => props.onCancel()}
      style={{ borderRadius: 16, padding: 20, font: '18px system-ui' }}>
      <form
        style={{ display: 'grid', gap: 16 }}
        onSubmit={(event) => {
          event.preventDefault();
          props.onConfirm(date);
        }}>
        <input
          type="date"
          aria-label="Date"
          required
          value={date}
          min={props.minimumDate}
          max={props.maximumDate}
          onChange={(event) => setDate(event.target.value)}
        />
        <button type="submit">{props.confirmLabel}</button>
        <button type="button" onClick={() => props.onCancel()}>
          {props.cancelLabel}
        </button>
      </form>
    </dialog>
  );
}

export function BrowserDatePicker(props: DatePickerProps) {
  return props.isVisible ? createPortal(<DateDialog {...props} />, document.body) : null;
}
