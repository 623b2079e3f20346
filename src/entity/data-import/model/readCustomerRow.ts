import { MAX_NOTE_LENGTH, parseGstin, parsePhone } from '~/shared/lib';

import { isScientificNotation, parseBalance, removeNumberFormat } from './parseCells';
import type { RowReader } from './RowReader';

export type CustomerRow = ReturnType<typeof readCustomerRow>;

export function readCustomerRow(reader: RowReader) {
  reader.requireValue('name');
  const phoneCode = isScientificNotation(reader.getText('phone'))
    ? 'shortenedPhone'
    : 'invalidPhone';
  const gstin = reader.readValue('gstin', parseGstin, 'invalidGstin');
  return {
    name: reader.readText('name') ?? '',
    phone: reader.readValue('phone', (text) => parsePhone(removeNumberFormat(text)), phoneCode),
    village: reader.readText('village'),
    openingBalancePaise: reader.readValue('balance', parseBalance, 'invalidAmount') ?? 0,
    gstin,
    stateCode: gstin?.slice(0, 2) ?? null,
    address: reader.readText('address', MAX_NOTE_LENGTH),
  };
}
