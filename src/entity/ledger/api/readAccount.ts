import { readList, type DatabaseReader } from '~/shared/storage/core';

import { createAccount, type Account } from '../model/Account';
import { accountIndex } from '../model/ledgerTables';
import { getOpeningBalance } from './getOpeningBalance';

export async function readAccount(reader: DatabaseReader, customerId: string): Promise<Account> {
  const entries = await readList(reader, accountIndex, customerId);
  return createAccount(getOpeningBalance(reader, customerId), entries);
}
