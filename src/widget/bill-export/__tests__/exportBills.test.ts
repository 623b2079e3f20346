import { strFromU8, unzipSync } from 'fflate';

import { addCalendarDays, getOrCreate } from '~/shared/lib';
import type { FileService, Printer } from '~/shared/services/core';

import {
  buildBill,
  buildSyncRecords,
  createTestShop,
  type BillOptions,
} from '../../../../dev/factories';
import { createMemoryFiles } from '../../../../dev/fakes/createMemoryFiles';
import { exportBills } from '../core';

const ALL_BILLS = { range: null, billType: null };
const FIRST_DATE = '2026-01-01';

function createDailyBills(billCount: number): Partial<BillOptions>[] {
  return Array.from({ length: billCount }, (_, index) => ({
    sequence: index + 1,
    date: addCalendarDays(FIRST_DATE, index % 365),
  }));
}

/** Each "PDF" holds its own file name. */
function createPrinter(files: FileService): Printer {
  return {
    printHtml: () => Promise.reject(new Error('An export must not print')),
    async renderPdf({ directoryUri, fileName }) {
      const uri = files.getFileUri(directoryUri, fileName);
      await files.writeFile(uri, fileName);
      return { uri, name: fileName, mimeType: 'application/pdf' };
    },
  };
}

async function createContext(billOptions: Partial<BillOptions>[]) {
  const { store, session, shop, product, batch } = await createTestShop();
  const bills = billOptions.map((options) =>
    buildBill({ shop, lines: [{ product, batch }], ...options })
  );
  await store.applyPull(buildSyncRecords(session, bills), {});
  const storedFiles = new Map<string, string>();
  const files = createMemoryFiles(storedFiles);
  const context = { store, files, printer: createPrinter(files), fonts: { regular: '', bold: '' } };
  return { context, storedFiles };
}

describe('exportBills', () => {
  it('returns one PDF for each bill of the range', async () => {
    const { context } = await createContext(createDailyBills(3));
    const range = { startDate: '2026-01-02', endDate: '2026-01-03' };
    const files = await exportBills(context, { range, billType: null });
    expect(files.map((file) => file.name)).toEqual(['KK-O-002.pdf', 'KK-O-003.pdf']);
  });

  it('omits the bills of the other type', async () => {
    const { context } = await createContext([{}, { sequence: 2, billType: 'NON_GST' }]);
    const files = await exportBills(context, { range: null, billType: 'NON_GST' });
    expect(files.map((file) => file.name)).toEqual(['KK-O-002.pdf']);
  });

  it('keeps two bills that have the same number', async () => {
    const { context, storedFiles } = await createContext([{}, {}]);
    await exportBills(context, ALL_BILLS);
    expect(storedFiles.size).toBe(2);
  });

  it('archives more than ten bills', async () => {
    const { context } = await createContext(createDailyBills(11));
    const [archive] = await exportBills(context, ALL_BILLS);
    const entries = Object.entries(unzipSync(await context.files.readBytes(archive!.uri)));
    expect(entries.filter(([name, content]) => strFromU8(content) === name)).toHaveLength(11);
  });

  it('deletes each PDF before it renders the next one of an archive', async () => {
    const { context, storedFiles } = await createContext(createDailyBills(30));
    const fileCounts: number[] = [];
    await exportBills(
      { ...context, onProgress: () => fileCounts.push(storedFiles.size) },
      ALL_BILLS
    );
    expect(Math.max(...fileCounts)).toBe(1);
  });

  it('starts another archive after 1,000 bills', async () => {
    const { context } = await createContext(createDailyBills(1001));
    // The fake's appendFile copies the whole file, which is too slow for this many entries.
    const chunksByUri = new Map<string, Uint8Array[]>();
    context.files.appendFile = async (uri, bytes) => {
      getOrCreate(chunksByUri, uri, () => []).push(bytes);
    };
    const archives = await exportBills(context, ALL_BILLS);
    const entryCounts = archives.map(
      ({ uri }) => Object.keys(unzipSync(Buffer.concat(chunksByUri.get(uri) ?? []))).length
    );
    expect(entryCounts).toEqual([1000, 1]);
  });

  it('reports progress after each bill', async () => {
    const { context } = await createContext(createDailyBills(2));
    const onProgress = jest.fn();
    await exportBills({ ...context, onProgress }, ALL_BILLS);
    expect(onProgress.mock.calls).toEqual([
      [0, 2],
      [1, 2],
      [2, 2],
    ]);
  });

  it.each([3, 12])('leaves no file when aborted after %i of 12 bills', async (abortCount) => {
    const { context, storedFiles } = await createContext(createDailyBills(12));
    const controller = new AbortController();
    const onProgress = (completedCount: number) =>
      completedCount === abortCount && controller.abort();
    await expect(
      exportBills({ ...context, onProgress, signal: controller.signal }, ALL_BILLS)
    ).rejects.toThrow('aborted');
    expect(storedFiles.size).toBe(0);
  });

  it('leaves no file when a PDF fails', async () => {
    const { context, storedFiles } = await createContext(createDailyBills(3));
    const { renderPdf } = context.printer;
    context.printer.renderPdf = (options) =>
      storedFiles.size < 2 ? renderPdf(options) : Promise.reject(new Error('Disk full'));
    await expect(exportBills(context, ALL_BILLS)).rejects.toThrow('Disk full');
    expect(storedFiles.size).toBe(0);
  });
});
