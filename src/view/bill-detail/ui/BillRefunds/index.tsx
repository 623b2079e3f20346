import { createLedgerEntry, formatTimelineTitle } from '~/entity/ledger';
import type { RefundRecord } from '~/shared/api';
import { useFormatter, useLanguage } from '~/shared/i18n';
import { Amount, IconTile, ListRow } from '~/shared/ui';

/** A walk-in has no timeline, so the bill is the only screen that can list its refunds. */
export function BillRefunds({ refunds }: { refunds: readonly RefundRecord[] }) {
  const language = useLanguage();
  const { formatDate } = useFormatter();
  return refunds.map((refund) => (
    <ListRow
      key={refund.id}
      leading={<IconTile icon="arrow-up" tone="warning" shape="circle" />}
      title={formatTimelineTitle({ entry: createLedgerEntry(refund) }, language)}
      subtitle={formatDate(refund.date)}
      value={<Amount paise={refund.amountPaise} />}
    />
  ));
}
