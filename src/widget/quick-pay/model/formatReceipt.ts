import { formatTimelineTitle, summarizeCredit, type Account } from '~/entity/ledger/core';
import type { PaymentRecord, ShopRecord } from '~/shared/api';
import {
  commonMessages,
  createFormatter,
  createTranslator,
  type Language,
} from '~/shared/i18n/core';
import { formatMoney, sumItems } from '~/shared/lib';

import { messages } from '../locales';

const MAX_DEBIT_LINE_COUNT = 8;

interface Receipt {
  shop: Pick<ShopRecord, 'name' | 'upiId'>;
  customerName: string;
  payment: PaymentRecord;
  account: Account;
}

export function formatReceipt(
  { shop, customerName, payment, account }: Receipt,
  language: Language
): string {
  const t = createTranslator(messages, language);
  const { debits, outstandingPaise } = summarizeCredit(account, payment.id);
  const otherDebits = debits.slice(MAX_DEBIT_LINE_COUNT);
  const debitLines = debits
    .slice(0, MAX_DEBIT_LINE_COUNT)
    .map(
      ({ debit: entry, allocatedPaise }) =>
        `${formatTimelineTitle({ entry }, language)}: ${formatMoney(allocatedPaise)}`
    );
  const lines = [
    t('receiptTitle', { shop: shop.name }),
    '',
    t('receiptGreeting', { name: customerName }),
    t('receiptReceived', {
      amount: formatMoney(payment.amountPaise),
      mode: createTranslator(commonMessages, language)(payment.mode),
      date: createFormatter(language).formatDate(payment.date),
    }),
    payment.upiReference ? t('receiptReference', { reference: payment.upiReference }) : false,
    ...debitLines,
    otherDebits.length > 0 &&
      t('receiptOtherDebits', {
        count: otherDebits.length,
        amount: formatMoney(sumItems(otherDebits, (debit) => debit.allocatedPaise)),
      }),
    '',
    t(outstandingPaise < 0 ? 'receiptAdvance' : 'receiptOutstanding', {
      amount: formatMoney(Math.abs(outstandingPaise)),
    }),
    shop.upiId ? t('receiptUpiId', { upiId: shop.upiId }) : false,
    t('receiptClosing'),
  ];
  return lines.filter((line) => line !== false).join('\n');
}
