import type { PrintableDocument } from '~/shared/document/core';
import type { BillRecord, SalesReturnRecord } from '~/shared/api';
import type { FileService } from '~/shared/services/core';
import type { ShopStore } from '~/shared/storage/core';

import { createCreditNoteDocument } from '../model/createCreditNoteDocument';
import { readBillSettlement } from './readBillSettlement';
import { readPrintOptions } from './readPrintOptions';

export async function readCreditNoteDocument(
  store: ShopStore,
  files: FileService,
  { salesReturn, bill }: { salesReturn: SalesReturnRecord; bill: BillRecord }
): Promise<PrintableDocument> {
  const { cancellationDate } = await readBillSettlement(store, bill);
  const options = await readPrintOptions(store, files, bill.seller);
  return createCreditNoteDocument({ salesReturn, bill, cancellationDate }, options);
}
