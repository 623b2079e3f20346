import { accountIndex } from '~/entity/ledger/core';
import { isDateInRange, sumItems, type DateRange } from '~/shared/lib';
import { readList, type DatabaseReader, type ScanOptions } from '~/shared/storage/core';

import { mergeLines } from '../model/mergeLines';
import type { DocumentLine, SaleDocument } from '../model/SaleDocument';
import { readSaleDocuments } from './readSaleDocuments';

/** Net of returns and without cancelled bills. */
export interface PurchaseHistory {
  totalPaise: number;
  billCount: number;
  /** Newest first. */
  documents: SaleDocument[];
  /** One merged line for each product, the highest amount first. */
  products: DocumentLine[];
}

function sumProducts(documents: SaleDocument[]): DocumentLine[] {
  const allLines = documents.flatMap(({ lines }) => lines);
  return mergeLines(allLines, (line) => `${line.productId}/${line.unit}`).sort(
    (left, right) => right.amountPaise - left.amountPaise
  );
}

/** Reads only the days on which the customer bought or returned. A null `range` is all dates. */
export async function readPurchaseHistory(
  reader: DatabaseReader,
  customerId: string,
  range: DateRange | null,
  options?: ScanOptions
): Promise<PurchaseHistory> {
  const dates = (await readList(reader, accountIndex, customerId))
    .filter(({ type }) => type === 'bill' || type === 'salesReturn')
    .map(({ date }) => date)
    .filter((date) => !range || isDateInRange(date, range));
  const allDocuments = await readSaleDocuments(reader, [...new Set(dates)], {
    ...options,
    customerId,
  });
  const documents = allDocuments.filter(({ isCancelled }) => !isCancelled).reverse();
  return {
    totalPaise: sumItems(documents, ({ totalPaise }) => totalPaise),
    billCount: documents.filter(({ record }) => record.type === 'bill').length,
    documents,
    products: sumProducts(documents),
  };
}
