import { getCustomer } from '~/entity/customer/core';
import { readAccount } from '~/entity/ledger/core';
import type { Language } from '~/shared/i18n/core';
import type { Services } from '~/shared/services/core';
import type { ShopStore } from '~/shared/storage/core';

import { formatReminder } from '../model/formatReminder';
import { writeReminderDate } from './reminderDates';

/** Opens the customer's WhatsApp chat with the reminder text, and records today's date. */
export async function sendReminder(
  store: ShopStore,
  { links }: Pick<Services, 'links'>,
  customerId: string,
  language: Language
): Promise<void> {
  const { name: customerName, phone } = getCustomer(store, customerId);
  if (!phone) throw new Error(`Customer ${customerId} has no phone`);
  const account = await readAccount(store, customerId);
  const text = formatReminder({ shop: store.shop, customerName, account }, language);
  await links.openWhatsAppChat(phone, text);
  await writeReminderDate(store, customerId);
}
