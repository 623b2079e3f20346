import type { BillRecord } from '~/shared/api';
import type { PrintableDocument } from '~/shared/document/core';
import type { FileService } from '~/shared/services/core';
import type { ShopStore } from '~/shared/storage/core';

import { createBillDocument } from '../model/createBillDocument';
import { readBillSettlement } from './readBillSettlement';
import { readPrintOptions } from './readPrintOptions';

export async function readBillDocument(
  store: ShopStore,
  files: FileService,
  bill: BillRecord
): Promise<PrintableDocument> {
  const settlement = await readBillSettlement(store, bill);
  return createBillDocument(bill, settlement, await readPrintOptions(store, files, bill.seller));
}
