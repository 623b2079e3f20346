import type { OpeningBalanceRecord } from '~/shared/api';
import { catalogueTables, type DatabaseReader } from '~/shared/storage/core';

export function getOpeningBalance(
  reader: DatabaseReader,
  customerId: string
): OpeningBalanceRecord | undefined {
  const record = reader.getRow(catalogueTables.openingBalance, customerId);
  return record?.isDeleted ? undefined : record;
}
