import { getInventory, type ProductStock } from '~/entity/product/core';

import {
  buildBatch,
  buildDraft,
  buildDraftLine,
  buildProduct,
  buildStockMovement,
  createTestShop,
} from '../../../../dev/factories';
import { addProduct, listProductsBySales, saveBill, splitLine, type BillDraft } from '../core';

/** Stocks one product: 5 expired, 1.5 that expire first, 3 that expire later and 10 without expiry. */
async function createBatches() {
  const { store, product, batch, category } = await createTestShop();
  const createBatch = (batchNumber: string, expiryDate: string) =>
    buildBatch({ productId: product.id, batchNumber, expiryDate });
  const expired = createBatch('expired', '2027-01-10');
  const early = createBatch('early', '2027-03-01');
  const late = createBatch('late', '2028-03-01');
  await store.save(() => [
    { ...batch, batchNumber: 'undated' },
    late,
    early,
    expired,
    buildStockMovement(expired, { quantityMilli: 5000 }),
    buildStockMovement(early, { quantityMilli: 1500 }),
    buildStockMovement(late, { quantityMilli: 3000 }),
  ]);
  return {
    store,
    category,
    batches: { expired, early, late, undated: batch },
    stock: getInventory(store).productsById.get(product.id) as ProductStock,
    describeLines: (draft: BillDraft | null) =>
      draft?.lines.map(
        (line) =>
          `${line.quantityText} ${store.catalogue.batch.get(line.batchId)?.batchNumber} at ${line.rateText}`
      ),
  };
}

describe('addProduct', () => {
  test('takes one unit of the earliest unexpired batch at the sale price', async () => {
    const { store, stock, describeLines } = await createBatches();
    expect(describeLines(addProduct(buildDraft(store, []), stock))).toEqual(['1 early at 100']);
  });

  test('adds to an existing line, up to the stock of its batch', async () => {
    const { store, stock, batches, describeLines } = await createBatches();
    const draft = buildDraft(store, [buildDraftLine(batches.early)]);
    expect(describeLines(addProduct(draft, stock))).toEqual(['1.5 early at 100']);
  });

  test('continues with the next batch at the typed rate', async () => {
    const { store, stock, batches, describeLines } = await createBatches();
    const draft = buildDraft(store, [
      buildDraftLine(batches.early, { quantityText: '1.5', rateText: '90' }),
    ]);
    expect(describeLines(addProduct(draft, stock))).toEqual(['1.5 early at 90', '1 late at 90']);
  });

  test('returns null when only expired stock is left', async () => {
    const { store, stock } = await createBatches();
    const lines = stock.sellableBatches.map(({ batch }) =>
      buildDraftLine(batch, { quantityText: '10' })
    );
    expect(addProduct(buildDraft(store, lines), stock)).toBeNull();
  });
});

describe('splitLine', () => {
  test.each([
    [
      'spreads the excess by expiry',
      'early',
      '6',
      ['1.5 early at 100', '3 late at 100', '1.5 undated at 100'],
    ],
    ['empties the chosen batch first', 'late', '4', ['3 late at 100', '1 early at 100']],
    ['moves the whole line off an expired batch', 'expired', '1', ['1 early at 100']],
  ] as const)('%s', async (_name, batchName, quantityText, expectedLines) => {
    const { store, stock, batches, describeLines } = await createBatches();
    const line = buildDraftLine(batches[batchName], { quantityText });
    expect(describeLines(splitLine(buildDraft(store, [line]), line, stock))).toEqual(expectedLines);
  });

  test('leaves the stock that another line uses', async () => {
    const { store, stock, batches, describeLines } = await createBatches();
    const line = buildDraftLine(batches.early, { quantityText: '2' });
    const draft = buildDraft(store, [line, buildDraftLine(batches.late, { quantityText: '3' })]);
    expect(describeLines(splitLine(draft, line, stock))).toEqual([
      '1.5 early at 100',
      '0.5 undated at 100',
      '3 late at 100',
    ]);
  });

  test('returns null when the unexpired batches hold too little', async () => {
    const { store, stock, batches } = await createBatches();
    const line = buildDraftLine(batches.early, { quantityText: '15' });
    expect(splitLine(buildDraft(store, [line]), line, stock)).toBeNull();
  });
});

test('listProductsBySales puts frequent products first and sold-out ones last', async () => {
  const { store, batches, category } = await createBatches();
  const soldOut = buildProduct({ categoryId: category.id, name: 'Acephate' });
  const unsold = buildProduct({ categoryId: category.id, name: 'Bavistin' });
  const batch = buildBatch({ productId: unsold.id });
  await store.save(() => [soldOut, unsold, batch, buildStockMovement(batch)]);
  await saveBill(store, buildDraft(store, [buildDraftLine(batches.late)]));
  expect(listProductsBySales(store).map(({ product }) => product.name)).toEqual([
    'Imidacloprid 500 ml',
    'Bavistin',
    'Acephate',
  ]);
});
