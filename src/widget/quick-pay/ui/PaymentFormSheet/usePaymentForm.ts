import { useWatch } from 'react-hook-form';

import { savePayment } from '~/entity/ledger';
import { parseAmount } from '~/shared/lib';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';
import { useFormSubmit, useToday, useZodForm } from '~/shared/ui';

import { paymentSchema } from '../../model/paymentSchema';
import type { SavedPayment } from '../PaymentSavedSheet';

export function usePaymentForm(customerId: string, onSaved: (payment: SavedPayment) => void) {
  const store = useShopStore();
  const today = useToday();
  const { haptics } = useServices();
  const form = useZodForm(paymentSchema, {
    amountPaise: '',
    mode: 'cash',
    upiReference: '',
    date: null,
  });
  const [amountText, mode, date] = useWatch({
    control: form.control,
    name: ['amountPaise', 'mode', 'date'],
  });

  const submitForm = useFormSubmit(form, async (values) => {
    const payment = { ...values, customerId, date: values.date ?? store.getToday() };
    const id = await savePayment(store, payment);
    haptics.playFeedback('success');
    onSaved({ id, ...payment });
  });

  return { form, submitForm, mode, amountPaise: parseAmount(amountText) ?? 0, date: date ?? today };
}
