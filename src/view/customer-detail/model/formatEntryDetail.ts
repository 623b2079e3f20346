import {
  formatEntryName,
  summarizeCredit,
  type Account,
  type TimelineItem,
} from '~/entity/ledger/core';
import { createTranslator, type Language } from '~/shared/i18n/core';
import { formatMoney } from '~/shared/lib';

import { messages } from '../locales';

/** Returns the text after the date in a timeline row, or null when there is none. */
export function formatEntryDetail(
  account: Account,
  { entry, isRevoked }: TimelineItem,
  language: Language
): string | null {
  const t = createTranslator(messages, language);
  if (isRevoked) return t(entry.type === 'payment' ? 'voided' : 'cancelled');
  if (entry.type === 'bill') return t('productCount', { count: entry.lineCount });
  if ('reason' in entry) return entry.reason;
  if (entry.type === 'opening' || entry.type === 'refund') return null;

  const { debits, unallocatedPaise } = summarizeCredit(account, entry.id);
  if (unallocatedPaise > 0) return t('unallocated', { amount: formatMoney(unallocatedPaise) });
  if (debits.length > 1) return t('allocatedToMany', { count: debits.length });
  return debits[0] ? t('allocatedTo', { name: formatEntryName(debits[0].debit, language) }) : null;
}
