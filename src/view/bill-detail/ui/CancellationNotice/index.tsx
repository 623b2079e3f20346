import type { BillCancellationRecord } from '~/shared/api';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Button, Notice } from '~/shared/ui';

import { messages } from '../../locales';

interface CancellationNoticeProps {
  cancellation: BillCancellationRecord;
  refundablePaise: number;
  onRefund: () => void;
  onCopy: () => void;
}

export function CancellationNotice({
  cancellation,
  refundablePaise,
  onRefund,
  onCopy,
}: CancellationNoticeProps) {
  const t = useTranslation(messages);
  const { formatDate } = useFormatter();
  const { isOwner } = useShopStore();
  const isWalkIn = cancellation.customerId === null;
  const refundKey = isWalkIn ? 'walkInRefund' : 'unallocated';
  return (
    <>
      <Notice
        tone="danger"
        icon="close-circle-outline"
        title={t('cancelledOn', { date: formatDate(cancellation.date) })}
        message={t('reason', { reason: cancellation.reason })}
      />
      {refundablePaise > 0 && (
        <Notice
          tone="warning"
          icon="cash-outline"
          message={t(refundKey, { amount: formatMoney(refundablePaise) })}
          {...(isOwner && { actionLabel: t('recordRefund'), onPress: onRefund })}
        />
      )}
      {!(isWalkIn && refundablePaise > 0) && (
        <Button variant="secondary" icon="copy-outline" label={t('copyBill')} onPress={onCopy} />
      )}
    </>
  );
}
