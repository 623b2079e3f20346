import { voidPayment, type PaymentKey } from '~/entity/ledger';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { useToast } from '~/shared/ui';

import { messages } from '../../locales';
import { ReasonSheet } from '../ReasonSheet';

interface VoidPaymentSheetProps {
  payment: PaymentKey & { customerId: string; amountPaise: number };
  onClose: () => void;
}

export function VoidPaymentSheet({ payment, onClose }: VoidPaymentSheetProps) {
  const t = useTranslation(messages);
  const store = useShopStore();
  const { showSuccess } = useToast();

  async function confirmVoid(reason: string) {
    await voidPayment(store, payment, reason);
    showSuccess(t('voided'));
    onClose();
  }

  return (
    <ReasonSheet
      title={t('voidTitle', { amount: formatMoney(payment.amountPaise) })}
      effect={t('voidEffect')}
      suggestions={[t('wrongAmount'), t('wrongCustomer'), t('enteredTwice')]}
      confirmLabel={t('voidPayment')}
      onConfirm={confirmVoid}
      onClose={onClose}
    />
  );
}
