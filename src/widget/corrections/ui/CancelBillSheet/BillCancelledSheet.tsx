import { router } from 'expo-router';
import { useState } from 'react';

import { getCopyBillPath } from '~/entity/bill';
import type { BillRecord } from '~/shared/api';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Button, Notice, Sheet } from '~/shared/ui';

import { messages } from '../../locales';
import { RefundSheet } from '../RefundSheet';
import { useRefundablePaise } from '../useRefundablePaise';

/** Offers what can follow a cancellation: a corrected copy, and a refund of the freed money. */
export function BillCancelledSheet({ bill, onClose }: { bill: BillRecord; onClose: () => void }) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const [isRefundOpen, setIsRefundOpen] = useState(false);
  const source = { customerId: bill.customerId, bill };
  const { data: refundablePaise = 0 } = useRefundablePaise(source);
  // A walk-in's copy is paid again, so without the refund the day's cash counts the money twice.
  const isRefundRequired = bill.customerId === null && refundablePaise > 0;

  function copyBill() {
    onClose();
    router.replace(getCopyBillPath(bill));
  }

  const footer = (
    <>
      {!isRefundRequired && <Button icon="copy-outline" label={t('copyBill')} onPress={copyBill} />}
      {refundablePaise > 0 && (
        <Button
          variant={isRefundRequired ? 'primary' : 'secondary'}
          label={t('recordRefund')}
          onPress={() => setIsRefundOpen(true)}
        />
      )}
      <Button variant="neutral" label={translateCommon('done')} onPress={onClose} />
    </>
  );

  return (
    <>
      <Sheet
        isOpen
        onClose={onClose}
        title={t('cancelled', { number: bill.number })}
        footer={footer}>
        <Notice tone="primary" message={t('stockRestored')} />
        {refundablePaise > 0 && (
          <Notice
            icon="wallet-outline"
            message={t(bill.customerId ? 'customerUnallocated' : 'walkInUnallocated', {
              amount: formatMoney(refundablePaise),
            })}
          />
        )}
      </Sheet>
      <RefundSheet {...source} isOpen={isRefundOpen} onClose={() => setIsRefundOpen(false)} />
    </>
  );
}
