import { formatTimelineTitle, sumRemainingPaise, type Account } from '~/entity/ledger/core';
import type { ShopRecord } from '~/shared/api';
import { createFormatter, createTranslator, type Language } from '~/shared/i18n/core';
import { formatMoney } from '~/shared/lib';

import { messages } from '../locales';

const MAX_DEBIT_LINE_COUNT = 8;

interface Reminder {
  shop: Pick<ShopRecord, 'name' | 'upiId'>;
  customerName: string;
  account: Account;
}

/** Returns the reminder text. Its lines add up to the outstanding. */
export function formatReminder(
  { shop, customerName, account }: Reminder,
  language: Language
): string {
  const t = createTranslator(messages, language);
  const { formatDate } = createFormatter(language);
  const { outstandingPaise, openDebits, openCredits } = account.ledger;
  const otherDebits = openDebits.slice(MAX_DEBIT_LINE_COUNT);
  const debitLines = openDebits.slice(0, MAX_DEBIT_LINE_COUNT).map(({ id, remainingPaise }) => {
    const entry = account.entriesById.get(id);
    if (!entry) throw new Error(`Open debit ${id} has no entry in the account`);
    const date = entry.type === 'opening' ? '' : ` (${formatDate(entry.date)})`;
    return `${formatTimelineTitle({ entry }, language)}${date}: ${formatMoney(remainingPaise)}`;
  });
  const lines = [
    t('greeting', { name: customerName }),
    t('outstanding', { shop: shop.name, amount: formatMoney(outstandingPaise) }),
    '',
    ...debitLines,
    otherDebits.length > 0 &&
      t('otherDebits', {
        count: otherDebits.length,
        amount: formatMoney(sumRemainingPaise(otherDebits)),
      }),
    openCredits.length > 0 &&
      t('lessAdvance', { amount: formatMoney(sumRemainingPaise(openCredits)) }),
    '',
    shop.upiId ? t('payByUpi', { upiId: shop.upiId }) : false,
    t('closing'),
  ];
  return lines.filter((line) => line !== false).join('\n');
}
