import type { CustomerRecord } from '~/shared/api';
import { formatPhone, joinDetails } from '~/shared/lib';

/** Returns "Shirur · 98765 43210", without the parts that are missing. */
export function formatCustomerCaption({ village, phone }: CustomerRecord): string {
  return joinDetails([village, phone && formatPhone(phone)]);
}
