import { deriveRefundId } from '~/entity/sales-return';
import type { RefundRecord, SalesReturnRecord } from '~/shared/api';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { IconTile, ListRow } from '~/shared/ui';

import { messages } from '../../locales';

interface ReturnRowProps {
  salesReturn: SalesReturnRecord;
  /** All refunds on the bill. */
  refunds: readonly RefundRecord[];
  onPress: () => void;
}

export function ReturnRow({ salesReturn, refunds, onPress }: ReturnRowProps) {
  const t = useTranslation(messages);
  const { formatDayMonth } = useFormatter();
  const refund = refunds.find(({ id }) => id === deriveRefundId(salesReturn.id));
  const settlement = refund
    ? t('refunded', { amount: formatMoney(refund.amountPaise) })
    : t('credited');
  return (
    <ListRow
      leading={<IconTile icon="return-down-back-outline" tone="warning" shape="circle" />}
      title={salesReturn.number}
      subtitle={`${formatDayMonth(salesReturn.date)} · ${settlement}`}
      value={formatMoney(salesReturn.totalPaise)}
      hasChevron
      onPress={onPress}
    />
  );
}
