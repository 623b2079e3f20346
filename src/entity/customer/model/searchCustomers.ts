import type { CustomerRecord } from '~/shared/api';
import { SearchIndex } from '~/shared/search';

const index = new SearchIndex<CustomerRecord>(({ name, village, phone }) => [name, village, phone]);

export function searchCustomers(
  customers: readonly CustomerRecord[],
  query: string
): readonly CustomerRecord[] {
  return index.search(customers, query);
}
