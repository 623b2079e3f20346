import { useState } from 'react';

import { cancelBill } from '~/entity/ledger';
import type { BillRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';

import { messages } from '../../locales';
import { ReasonSheet } from '../ReasonSheet';
import { BillCancelledSheet } from './BillCancelledSheet';

interface CancelBillProps {
  bill: BillRecord;
  onClose: () => void;
}

/** Must stay mounted after `bill` is cancelled, because its second step follows the save. */
export function CancelBillSheet({ isOpen, ...props }: CancelBillProps & { isOpen: boolean }) {
  return isOpen ? <CancelBillSteps {...props} /> : null;
}

function CancelBillSteps({ bill, onClose }: CancelBillProps) {
  const t = useTranslation(messages);
  const store = useShopStore();
  const { haptics } = useServices();
  const [isCancelled, setIsCancelled] = useState(false);

  async function confirmCancellation(reason: string) {
    await cancelBill(store, bill, reason);
    haptics.playFeedback('success');
    setIsCancelled(true);
  }

  if (isCancelled) return <BillCancelledSheet bill={bill} onClose={onClose} />;
  return (
    <ReasonSheet
      title={t('cancelTitle', { number: bill.number })}
      effect={t('cancelEffect')}
      suggestions={[t('wrongProduct'), t('wrongAmount'), t('wrongCustomer'), t('enteredTwice')]}
      confirmLabel={t('cancelBill')}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
}
