import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '~/shared/lib';

import type { InputProps } from '../Input';

export type InputKind = keyof typeof INPUT_KINDS;

export const INPUT_KINDS = {
  text: { maxLength: MAX_NAME_LENGTH },
  name: { autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH },
  note: {
    multiline: true,
    maxLength: MAX_NOTE_LENGTH,
    submitBehavior: 'newline',
    returnKeyType: 'default',
    textAlignVertical: 'top',
    style: { minHeight: 84, paddingTop: 12, paddingBottom: 12 },
  },
  code: { autoCapitalize: 'characters', maxLength: MAX_NAME_LENGTH },
  email: { autoCapitalize: 'none', keyboardType: 'email-address', maxLength: MAX_NAME_LENGTH },
  digits: { keyboardType: 'number-pad' },
  amount: { keyboardType: 'decimal-pad', selectTextOnFocus: true },
  quantity: { keyboardType: 'decimal-pad', selectTextOnFocus: true },
  phone: { keyboardType: 'phone-pad' },
} satisfies Record<string, InputProps>;

export const INPUT_PREFIXES: Partial<Record<InputKind, string>> = { amount: '₹', phone: '+91' };
