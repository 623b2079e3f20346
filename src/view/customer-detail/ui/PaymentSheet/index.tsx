import { useState } from 'react';

import type { Account, PaymentKey } from '~/entity/ledger';
import type { CustomerRecord } from '~/shared/api';
import { commonMessages, useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Button, Sheet } from '~/shared/ui';
import { VoidPaymentSheet } from '~/widget/corrections';
import { ReceiptButton } from '~/widget/quick-pay';

import { messages } from '../../locales';
import { PaymentDetails } from './PaymentDetails';

interface PaymentSheetProps {
  customer: CustomerRecord;
  account: Account;
  paymentKey: PaymentKey;
  onClose: () => void;
}

export function PaymentSheet({ customer, account, paymentKey, onClose }: PaymentSheetProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const { formatDate } = useFormatter();
  const { isOwner } = useShopStore();
  const [isVoiding, setIsVoiding] = useState(false);
  const payment = account.entriesById.get(paymentKey.id);
  if (payment?.type !== 'payment') return null;

  if (isVoiding) {
    return <VoidPaymentSheet payment={{ ...payment, customerId: customer.id }} onClose={onClose} />;
  }

  const footer = !account.ledger.revokedIds.has(payment.id) && (
    <>
      <ReceiptButton customer={customer} paymentKey={paymentKey} />
      {isOwner && (
        <Button
          variant="danger"
          icon="close-circle-outline"
          label={t('voidPayment')}
          onPress={() => setIsVoiding(true)}
        />
      )}
    </>
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('paymentTitle', { amount: formatMoney(payment.amountPaise) })}
      subtitle={`${translateCommon(payment.mode)} · ${formatDate(payment.date)}`}
      footer={footer}>
      <PaymentDetails account={account} paymentKey={paymentKey} />
    </Sheet>
  );
}
