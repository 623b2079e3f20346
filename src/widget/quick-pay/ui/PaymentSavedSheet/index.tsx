import { formatBalance, getOutstanding, type PaymentKey } from '~/entity/ledger';
import type { CustomerRecord } from '~/shared/api';
import { commonMessages, useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Button, EmptyState, Sheet } from '~/shared/ui';

import { messages } from '../../locales';
import { ReceiptButton } from '../ReceiptButton';

export type SavedPayment = PaymentKey & { amountPaise: number };

interface PaymentSavedSheetProps {
  customer: CustomerRecord;
  payment: SavedPayment;
  onClose: () => void;
}

export function PaymentSavedSheet({ customer, payment, onClose }: PaymentSavedSheetProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const balance = formatBalance(getOutstanding(useShopStore(), customer.id), useLanguage());
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('saved')}
      footer={
        <>
          <ReceiptButton customer={customer} paymentKey={payment} />
          <Button variant="neutral" label={translateCommon('done')} onPress={onClose} />
        </>
      }>
      <EmptyState
        isCompact
        icon="checkmark"
        title={t('received', { amount: formatMoney(payment.amountPaise) })}
        message={`${customer.name} · ${balance}`}
      />
    </Sheet>
  );
}
