import { canIssueGstBill } from '~/entity/bill/core';
import { readSaleDocuments } from '~/entity/report/core';
import { sumItems, yieldToEventLoop, type DateRange } from '~/shared/lib';
import { listHistoryDates, type ScanOptions, type ShopStore } from '~/shared/storage/core';

import { createDocumentTable } from '../model/createDocumentTable';
import { createExemptTable } from '../model/createExemptTable';
import { createHsnTables } from '../model/createHsnTables';
import { createSalesRegister } from '../model/createSalesRegister';
import { createSupplyTables } from '../model/createSupplyTables';
import { findFilingProblems, type FilingProblem } from '../model/findFilingProblems';
import { listGstLines } from '../model/gstLines';
import type { GstTable } from '../model/GstTable';
import { isUnreportedBill } from '../model/isUnreportedBill';

export interface GstReturn {
  /** The nine GSTR-1 tables; none for an unregistered or composition shop without GST bills. */
  tables: GstTable[];
  salesRegister: GstTable;
  problems: FilingProblem[];
  /** Of GST bills, net of returns. */
  totals: { taxablePaise: number; cgstPaise: number; sgstPaise: number; igstPaise: number };
  /** The uncancelled non-GST bills that a regular registered shop issued. */
  unreportedBills: { count: number; totalPaise: number };
}

export async function readGstReturn(
  store: ShopStore,
  range: DateRange,
  options?: ScanOptions
): Promise<GstReturn> {
  const documents = await readSaleDocuments(store, listHistoryDates(store, range), options);
  const lines = listGstLines(documents, (id) => store.catalogue.product.get(id)?.hsn ?? null);
  const { gstin } = store.shop;
  const isReturnRequired = lines.length > 0 || canIssueGstBill(store.shop);
  const tables = isReturnRequired
    ? [
        ...createSupplyTables(lines),
        createExemptTable(lines),
        ...createHsnTables(lines),
        createDocumentTable(documents),
      ]
    : [];
  await yieldToEventLoop();

  const unreportedBills = documents.filter(
    ({ record, isCancelled }) => record.type === 'bill' && !isCancelled && isUnreportedBill(record)
  );
  return {
    tables,
    salesRegister: createSalesRegister(documents),
    problems: isReturnRequired ? findFilingProblems(documents, lines, gstin) : [],
    totals: {
      taxablePaise: sumItems(lines, (line) => line.taxablePaise),
      cgstPaise: sumItems(lines, (line) => line.cgstPaise),
      sgstPaise: sumItems(lines, (line) => line.sgstPaise),
      igstPaise: sumItems(lines, (line) => line.igstPaise),
    },
    unreportedBills: {
      count: unreportedBills.length,
      totalPaise: sumItems(unreportedBills, ({ totalPaise }) => totalPaise),
    },
  };
}
