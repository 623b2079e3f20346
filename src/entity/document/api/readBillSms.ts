import type { BillRecord } from '~/shared/api';
import { getLanguage } from '~/shared/i18n/core';
import { formatMoney } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { createDocumentText } from '../model/createDocumentText';
import { readPrintSettings } from './printSettings';
import { readBillSettlement } from './readBillSettlement';

/** Returns the text of the SMS for `bill`, in the language of the printed bill. */
export async function readBillSms(store: ShopStore, bill: BillRecord): Promise<string> {
  const { language } = await readPrintSettings(store);
  const { duePaise, cancellationDate } = await readBillSettlement(store, bill);
  const { t, formatDate } = createDocumentText(language ?? getLanguage());
  const summary = t('sms', {
    shopName: bill.seller.name,
    number: bill.number,
    date: formatDate(bill.date),
    total: formatMoney(bill.totalPaise),
  });
  if (cancellationDate) return `${summary} ${t('smsCancelled')}`;
  return duePaise > 0 ? `${summary} ${t('smsDue', { due: formatMoney(duePaise) })}` : summary;
}
