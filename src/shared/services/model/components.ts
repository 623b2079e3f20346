import type { ComponentType } from 'react';

/** Dates are `YYYY-MM-DD`. The bounds are inclusive. */
export interface DatePickerProps {
  isVisible: boolean;
  date: string;
  minimumDate?: string;
  maximumDate?: string;
  /** A BCP 47 tag. Android's dialog follows the system's locale instead. */
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

export interface HtmlPreviewProps {
  html: string;
  /** The document is laid out at this width in CSS pixels, then scaled to the parent's width. */
  contentWidth: number;
  accessibilityLabel: string;
}

export interface ServiceComponents {
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent, which needs a bounded height. Scripts are disabled. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
