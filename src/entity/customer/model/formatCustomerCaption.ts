import type { CustomerRecord } from '~/shared/api';
import { formatPhone } from '~/shared/lib';

/** Returns "Shirur · 98765 43210", without the parts that are missing. */
export function formatCustomerCaption({ village, phone }: CustomerRecord): string {
  return [village, phone && formatPhone(phone)].filter(Boolean).join(' · ');
}
