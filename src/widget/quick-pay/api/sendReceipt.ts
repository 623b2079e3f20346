import { readAccount, readPayment, type PaymentKey } from '~/entity/ledger/core';
import type { CustomerRecord } from '~/shared/api';
import type { Language } from '~/shared/i18n/core';
import type { Services } from '~/shared/services/core';
import type { ShopStore } from '~/shared/storage/core';

import { formatReceipt } from '../model/formatReceipt';

export interface ReceiptSource {
  customer: Pick<CustomerRecord, 'id' | 'name' | 'phone'>;
  paymentKey: PaymentKey;
}

/** Opens the customer's WhatsApp chat with the receipt text. */
export async function sendReceipt(
  store: ShopStore,
  { links }: Pick<Services, 'links'>,
  { customer, paymentKey }: ReceiptSource,
  language: Language
): Promise<void> {
  if (!customer.phone) throw new Error(`Customer ${customer.id} has no phone`);
  const { payment } = await readPayment(store, paymentKey);
  const account = await readAccount(store, customer.id);
  const receipt = { shop: store.shop, customerName: customer.name, payment, account };
  await links.openWhatsAppChat(customer.phone, formatReceipt(receipt, language));
}
