import { listBillEntries } from '~/entity/bill/core';
import { countBills, listBillDays, type BillSelection } from '~/entity/bill-search/core';
import { readBillDocument } from '~/entity/document/core';
import type { BillRecord } from '~/shared/api';
import { renderPdf, type DocumentFonts } from '~/shared/document/core';
import type { LocalFile, Services } from '~/shared/services/core';
import { scanHistory, type ScanOptions, type ShopStore } from '~/shared/storage/core';

import { ArchiveSeries } from './ArchiveSeries';

/** More bills than this are shared as ZIP archives. */
export const MAX_SEPARATE_PDF_COUNT = 10;

interface ExportContext extends Pick<Services, 'files' | 'printer'>, ScanOptions {
  store: ShopStore;
  fonts: DocumentFonts;
}

/** Calls `visitPdf` with each bill's PDF, oldest first. */
async function renderBills(
  { store, files, printer, fonts, signal, onProgress }: ExportContext,
  selection: BillSelection,
  directoryUri: string,
  visitPdf: (file: LocalFile) => unknown
): Promise<void> {
  const totalCount = countBills(store, selection);
  const dates = listBillDays(store, selection).map((day) => day.date);
  const usedNumbers = new Set<string>();
  let completedCount = 0;

  async function renderBill(bill: BillRecord): Promise<void> {
    if (signal?.aborted) throw new Error(`Export aborted before bill ${bill.number}`);
    const printable = await readBillDocument(store, files, bill);
    // The server accepts a repeated number, and its file must not replace the first one.
    const name = usedNumbers.has(bill.number) ? `${bill.number} ${bill.id}` : bill.number;
    usedNumbers.add(bill.number);
    await visitPdf(await renderPdf(printer, { ...printable, name }, { fonts, directoryUri }));
    completedCount += 1;
    onProgress?.(completedCount, totalCount);
  }

  onProgress?.(0, totalCount);
  await scanHistory(store, dates, async (day) => {
    for (const { bill } of listBillEntries(day).reverse()) {
      if (!selection.billType || bill.billType === selection.billType) await renderBill(bill);
    }
  });
}

function getArchiveName(store: ShopStore, { range }: BillSelection): string {
  const period = range ? `${range.startDate} ${range.endDate}` : `all ${store.getToday()}`;
  return `${store.shop.billPrefix} bills ${period}`;
}

/**
 * Returns the files to share: a PDF for each bill, or ZIP archives of them. They stay until the
 * next export or app start. After a failure or an abort no file remains.
 */
export async function exportBills(
  context: ExportContext,
  selection: BillSelection
): Promise<LocalFile[]> {
  const { store, files, signal } = context;
  const directoryUri = await files.createTemporaryDirectory('bill-export');
  const archives = new ArchiveSeries(files, directoryUri, getArchiveName(store, selection));
  const isArchived = countBills(store, selection) > MAX_SEPARATE_PDF_COUNT;
  const pdfs: LocalFile[] = [];
  try {
    await renderBills(context, selection, directoryUri, (pdf) =>
      isArchived ? archives.moveFile(pdf) : pdfs.push(pdf)
    );
    if (signal?.aborted) throw new Error('Export aborted after its last bill');
    return isArchived ? await archives.close() : pdfs;
  } catch (error) {
    await files.remove(directoryUri);
    throw error;
  }
}
