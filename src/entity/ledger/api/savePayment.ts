import type { PaymentRecord } from '~/shared/api';
import { assertOwner, createId } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

type PaymentDetails = Pick<PaymentRecord, 'amountPaise' | 'mode' | 'upiReference' | 'date'> & {
  customerId: string;
};

/** Saves a payment towards the customer's dues, and returns its id. */
export async function savePayment(store: ShopStore, details: PaymentDetails): Promise<string> {
  const today = store.getToday();
  if (details.date > today) throw new RangeError(`date ${details.date} is after today, ${today}`);
  if (details.date < today) assertOwner(store, 'back-date a payment');
  const id = createId();
  const upiReference = details.mode === 'upi' ? details.upiReference : null;
  await store.save(() => [{ ...details, type: 'payment', id, billId: null, upiReference }]);
  return id;
}
