import type { BillRecord, GstRate, ShopRecord } from '~/shared/api';
import { createId } from '~/shared/lib';
import { writeCsv } from '~/shared/spreadsheet';
import type { RecordInput } from '~/shared/storage/core';

import {
  buildBatch,
  buildBill,
  buildFirstLineReturn,
  buildProduct,
  createTestShop,
  DEFAULT_DATE,
  type BillOptions,
} from '../../../../dev/factories';
import { readGstReturn } from '../core';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

export async function createGstShop(shopOverrides: Partial<ShopRecord> = {}) {
  const { store, shop, category } = await createTestShop({ shop: shopOverrides });
  let billCount = 0;

  function buildLine(name: string, hsn: string | null, gstRate: GstRate, ratePaise = 10_000) {
    const product = buildProduct({ categoryId: category.id, name, hsn, gstRate, unit: 'bag' });
    return { product, batch: buildBatch({ productId: product.id }), ratePaise };
  }

  async function saveSale(options: Omit<BillOptions, 'shop'>) {
    billCount += 1;
    const bill = buildBill({ shop, sequence: billCount, ...options });
    await store.save(() => [bill]);
    return bill;
  }

  async function returnFirstLine(bill: RecordInput<BillRecord>) {
    const identity = { id: createId(), date: DEFAULT_DATE, deviceLetter: 'O', sequence: 1 };
    await store.save(() => [buildFirstLineReturn(bill, identity)]);
  }

  const readReturn = () => readGstReturn(store, JANUARY);

  /** Returns the lines of the CSV file of table `tableName`, the header first. */
  async function readCsvLines(tableName: string): Promise<string[]> {
    const { tables, salesRegister } = await readReturn();
    const table = [...tables, salesRegister].find(({ name }) => name === tableName);
    if (!table) throw new Error(`The return has no table ${tableName}`);
    return writeCsv(table).slice(1).split('\r\n');
  }

  const readCsvRows = async (tableName: string) => (await readCsvLines(tableName)).slice(1);

  return { store, buildLine, saveSale, returnFirstLine, readReturn, readCsvLines, readCsvRows };
}
