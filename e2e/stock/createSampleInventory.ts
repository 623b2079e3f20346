import type { BatchRecord, CategoryKind, ProductRecord } from '~/shared/api';
import { addCalendarDays, getCalendarDate } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

import {
  buildBatch,
  buildBill,
  buildCustomer,
  buildInitialPayment,
  buildProduct,
  buildStockMovement,
  type Overrides,
} from '../../dev/factories';
import type { ShopFactory } from '../support/ShopFactory';

/** Creates a shop with low, near-expiry, expired and negative stock, and one partly paid bill. */
export async function createSampleInventory(shops: ShopFactory) {
  const owner = await shops.createShop();
  const shop = await owner.pullShop();
  const categories = await owner.pullRecords('category');
  const today = getCalendarDate(Date.now());
  const records: RecordInput[] = [];

  function addProduct(kind: CategoryKind, overrides: Overrides<ProductRecord>) {
    const categoryId = categories.find((category) => category.kind === kind)?.id ?? '';
    const product = buildProduct({ categoryId, ...overrides });
    records.push(product);
    return product;
  }

  function addBatch(productId: string, quantity: number, overrides: Overrides<BatchRecord> = {}) {
    const batch = buildBatch({ productId, batchNumber: '', ...overrides });
    const date = addCalendarDays(today, -9);
    const receipt = { date, quantityMilli: quantity * 1000, supplier: 'Sahyadri Agro' };
    records.push(batch, buildStockMovement(batch, receipt));
    return batch;
  }

  const bagFields = { unit: 'bag', gstRate: 5, isTaxInclusive: true, hsn: '3105' } as const;
  const urea = addProduct('fertilizer', {
    ...bagFields,
    name: 'Urea, 45 kg',
    salePricePaise: 26_650,
  });
  addBatch(urea.id, 120);
  const dap = addProduct('fertilizer', {
    ...bagFields,
    name: 'DAP, 50 kg',
    salePricePaise: 135_000,
  });
  addBatch(dap.id, 4);

  const pesticide = addProduct('pesticide', {
    name: 'Imidacloprid 17.8 SL',
    manufacturer: 'Godavari Crop Care',
    salePricePaise: 80_500,
  });
  const buildDetails = (batchNumber: string, dayCount: number) => ({
    batchNumber,
    expiryDate: addCalendarDays(today, dayCount),
    costPaise: 70_000,
    mrpPaise: 99_000,
  });
  addBatch(pesticide.id, 3, buildDetails('IM-52', -12));
  const pesticideBatch = addBatch(pesticide.id, 8, buildDetails('IM-77', 21));
  addBatch(pesticide.id, 8, buildDetails('IM-90', 400));

  const seed = addProduct('seed', {
    name: 'Soybean, 30 kg',
    unit: 'bag',
    gstRate: 0,
    salePricePaise: 330_000,
  });
  const oversoldBatch = addBatch(seed.id, 1, { batchNumber: 'JS-335' });

  const customer = buildCustomer();
  const bill = buildBill({
    shop,
    customer,
    date: today,
    lines: [
      { product: pesticide, batch: pesticideBatch, quantityMilli: 2000 },
      { product: seed, batch: oversoldBatch, quantityMilli: 2000 },
    ],
  });
  const payment = buildInitialPayment(bill, { amountPaise: 500_000 });
  await owner.saveRecords([...records, customer, bill, payment]);
  return { owner, pesticide, pesticideBatch, oversoldBatch, bill };
}
