import { buildBatch, buildStockMovement, createTestShop } from '../../../../dev/factories';
import { listExpiringBatches } from '../api/listExpiringBatches';

test('lists the batches that expire by the date, the earliest first, with their value', async () => {
  const { store, product } = await createTestShop();
  const batches = ['2027-02-10', '2027-02-11', '2026-12-31'].map((expiryDate) =>
    buildBatch({ productId: product.id, expiryDate })
  );
  await store.save(() => [...batches, ...batches.map((batch) => buildStockMovement(batch))]);

  expect(listExpiringBatches(store, '2027-02-10')).toMatchObject([
    { expiryDate: '2026-12-31', stockMilli: 10_000, valuePaise: 80_000 },
    { expiryDate: '2027-02-10' },
  ]);
});

test('omits an expired batch without stock', async () => {
  const { store, product } = await createTestShop();
  await store.save(() => [buildBatch({ productId: product.id, expiryDate: '2026-12-31' })]);

  expect(listExpiringBatches(store, '2027-02-10')).toEqual([]);
});
