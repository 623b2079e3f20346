import { commonMessages, createTranslator, type Language } from '~/shared/i18n/core';
import { formatMoney } from '~/shared/lib';

import { messages } from '../locales';
import type { AccountEntry } from './Account';
import type { TimelineItem } from './buildTimeline';

/** Returns "Bill KK-O-214", "Payment · Cash" and the like. */
export function formatTimelineTitle(
  { entry, target }: Pick<TimelineItem, 'entry' | 'target'>,
  language: Language
): string {
  const t = createTranslator(messages, language);
  switch (entry.type) {
    case 'opening':
      return t(entry.amountPaise > 0 ? 'openingDues' : 'openingAdvance');
    case 'bill':
    case 'salesReturn':
      return t(entry.type, { number: entry.number });
    case 'payment':
    case 'refund':
      return t(entry.type, { mode: createTranslator(commonMessages, language)(entry.mode) });
    case 'billCancellation':
      return t(entry.type, { number: target ? formatEntryName(target, language) : '' });
    case 'paymentVoid':
      return t(entry.type);
  }
}

/** Returns the number of a bill or return, and the title of any other entry. */
export function formatEntryName(entry: AccountEntry, language: Language): string {
  return 'number' in entry ? entry.number : formatTimelineTitle({ entry }, language);
}

/** Returns "₹4,300 due", "₹200 advance" or "No dues". */
export function formatBalance(outstandingPaise: number, language: Language): string {
  const t = createTranslator(messages, language);
  if (outstandingPaise === 0) return t('noDues');
  const amount = formatMoney(Math.abs(outstandingPaise));
  return t(outstandingPaise > 0 ? 'amountDue' : 'amountAdvance', { amount });
}
