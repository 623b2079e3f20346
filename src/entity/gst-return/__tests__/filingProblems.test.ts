import { buildBillCancellation, buildCustomer } from '../../../../dev/factories';
import { createGstShop } from './createGstShop';

async function createCheckedShop() {
  const gstShop = await createGstShop();

  /** Returns each problem as its kind followed by the numbers of its bills. */
  async function listProblems() {
    const { problems } = await gstShop.readReturn();
    return problems.map(({ kind, documents }) => [
      kind,
      ...documents.map(({ record }) => record.number),
    ]);
  }

  return { ...gstShop, listProblems, lines: [gstShop.buildLine('DAP', '3105', 5)] };
}

test('lists each bill of a product without an HSN once', async () => {
  const { buildLine, saveSale, listProblems, lines } = await createCheckedShop();
  const line = buildLine('Zinc', null, 5);
  await saveSale({ lines: [line, line] });
  await saveSale({ lines });
  await saveSale({ lines: [line] });

  expect(await listProblems()).toEqual([['missingHsn', 'KK-O-001', 'KK-O-003']]);
});

test('an HSN that is added to the product later resolves missingHsn', async () => {
  const { store, buildLine, saveSale, listProblems, readCsvRows } = await createCheckedShop();
  const line = buildLine('Zinc', null, 5);
  await saveSale({ lines: [line] });

  await store.save(() => [{ ...line.product, hsn: '2833' }]);

  expect(await listProblems()).toEqual([]);
  expect((await readCsvRows('hsn(b2c)'))[0]).toMatch(/^2833,Zinc/);
});

test('cancelled and non-GST bills need no HSN', async () => {
  const { store, buildLine, saveSale, listProblems } = await createCheckedShop();
  const lines = [buildLine('Zinc', null, 5)];
  const bill = await saveSale({ lines });
  await store.save(() => [buildBillCancellation(bill)]);
  await saveSale({ lines, billType: 'NON_GST' });

  expect(await listProblems()).toEqual([]);
});

test.each([
  ['has a wrong check character', '27AAACR5055K1Z8'],
  ["is the shop's own", '27AAPFU0939F1ZV'],
])("reports a buyer's GSTIN that %s", async (_description, gstin) => {
  const { saveSale, listProblems, lines } = await createCheckedShop();
  await saveSale({ lines, customer: buildCustomer({ gstin }) });

  expect(await listProblems()).toEqual([['invalidBuyerGstin', 'KK-O-001']]);
});

test("reports the bills made before the shop's GSTIN changed", async () => {
  const { store, saveSale, listProblems, lines } = await createCheckedShop();
  await saveSale({ lines });
  await store.save(() => [{ ...store.shop, gstin: '27AAACR5055K1Z7' }]);

  expect(await listProblems()).toEqual([['differentSellerGstin', 'KK-O-001']]);
});

test('reports a number that two bills share', async () => {
  const { saveSale, listProblems, lines } = await createCheckedShop();
  await saveSale({ lines, sequence: 1 });
  await saveSale({ lines, sequence: 1 });

  expect(await listProblems()).toEqual([['duplicateNumber', 'KK-O-001', 'KK-O-001']]);
});

test('reports the bill after a gap in its series', async () => {
  const { saveSale, listProblems, lines } = await createCheckedShop();
  await saveSale({ lines, sequence: 7 });
  await saveSale({ lines, sequence: 9 });

  expect(await listProblems()).toEqual([['numberGap', 'KK-O-009']]);
});
