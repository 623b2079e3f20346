import { useState } from 'react';

import { CustomerPicker, getCustomer } from '~/entity/customer';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Sheet } from '~/shared/ui';

import { messages } from '../../locales';
import { PaymentFormSheet } from '../PaymentFormSheet';
import { PaymentSavedSheet, type SavedPayment } from '../PaymentSavedSheet';

interface QuickPayProps {
  /** Without it the sheet starts by asking who pays. */
  customerId?: string;
  onClose: () => void;
}

export function QuickPaySheet({ isOpen, ...props }: QuickPayProps & { isOpen: boolean }) {
  return isOpen ? <QuickPaySteps {...props} /> : null;
}

function QuickPaySteps({ customerId: initialCustomerId, onClose }: QuickPayProps) {
  const t = useTranslation(messages);
  const store = useShopStore();
  const [customerId, setCustomerId] = useState(initialCustomerId);
  const [payment, setPayment] = useState<SavedPayment | null>(null);

  if (customerId === undefined) {
    return (
      <Sheet
        isOpen
        isScrollable={false}
        onClose={onClose}
        title={t('title')}
        subtitle={t('whoPays')}>
        <CustomerPicker order="amount" onSelect={({ id }) => setCustomerId(id)} />
      </Sheet>
    );
  }
  const customer = getCustomer(store, customerId);
  if (payment) return <PaymentSavedSheet customer={customer} payment={payment} onClose={onClose} />;
  return <PaymentFormSheet customer={customer} onSaved={setPayment} onClose={onClose} />;
}
