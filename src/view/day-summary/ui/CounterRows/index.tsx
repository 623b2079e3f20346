import type { CounterTotals } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { ValueRow } from '~/shared/ui';

import { messages } from '../../locales';
import { COUNTER_FIELDS } from '../../model/counterFields';

/** Omits a refund row when there was no refund. */
export function CounterRows({ totals }: { totals: CounterTotals }) {
  const t = useTranslation(messages);
  return COUNTER_FIELDS.filter(
    (field) => totals[field] !== 0 || (field !== 'cashRefundsPaise' && field !== 'upiRefundsPaise')
  ).map((field) => (
    <ValueRow
      key={field}
      label={t(field)}
      value={formatMoney(totals[field])}
      color={field === 'creditGivenPaise' && totals[field] > 0 ? 'danger' : 'foreground'}
    />
  ));
}
