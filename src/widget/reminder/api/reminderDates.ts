import type { CalendarDate } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

type Bucket = Record<string, CalendarDate>;

/** Dates are stored by the first hexadecimal digit of the customer id, to keep each value small. */
const BUCKET_DIGITS = Array.from('0123456789abcdef');

function getBucketName(customerId: string): string {
  return `reminderDates/${customerId.charAt(0)}`;
}

/** Returns the date of the last reminder from this device, by customer id. */
export async function readReminderDates(store: ShopStore): Promise<Map<string, CalendarDate>> {
  const buckets = await Promise.all(
    BUCKET_DIGITS.map((digit) => store.localValues.read<Bucket>(getBucketName(digit)))
  );
  return new Map(buckets.flatMap((bucket) => Object.entries(bucket ?? {})));
}

export async function writeReminderDate(store: ShopStore, customerId: string): Promise<void> {
  const name = getBucketName(customerId);
  const bucket = await store.localValues.read<Bucket>(name);
  await store.localValues.write(name, { ...bucket, [customerId]: store.getToday() });
}
