import type { CustomerRecord } from '~/shared/api';
import type { DatabaseReader } from '~/shared/storage/core';
import { hasCustomerHistory } from './hasCustomerHistory';

/** A deleted customer counts as archived when an offline device has since used the record. */
export function isCustomerArchived(reader: DatabaseReader, customer: CustomerRecord): boolean {
  return customer.isDeleted ? hasCustomerHistory(reader, customer.id) : customer.isArchived;
}
