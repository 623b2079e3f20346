import type { CustomerRecord } from '~/shared/api';
import { parsePhone } from '~/shared/lib';

/** Returns the initial fields of a customer who is added after a search for `query`. */
export function parseCustomerQuery(query: string): Partial<CustomerRecord> {
  const phone = parsePhone(query);
  return phone ? { phone } : { name: query.trim() };
}
