import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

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

export type SheetTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface ServiceComponents {
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent, which needs a bounded height. Scripts are disabled. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  /** The text input for use inside a bottom sheet. */
  SheetTextInput: ComponentType<SheetTextInputProps>;
}
