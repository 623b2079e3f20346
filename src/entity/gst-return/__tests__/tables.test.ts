import { buildBillCancellation, buildCustomer } from '../../../../dev/factories';
import { createGstShop } from './createGstShop';

const registeredBuyer = buildCustomer({ name: 'Sahyadri FPC', gstin: '27AAACR5055K1Z7' });
const karnatakaBuyer = buildCustomer({ stateCode: '29' });
const HSN_HEADER =
  'HSN,Description,UQC,Total Quantity,Total Value,Rate,Taxable Value,Integrated Tax Amount,Central Tax Amount,State/UT Tax Amount,Cess Amount';

test.each(
  Object.entries({
    b2b: 'GSTIN/UIN of Recipient,Receiver Name,Invoice Number,Invoice date,Invoice Value,Place Of Supply,Reverse Charge,Applicable % of Tax Rate,Invoice Type,E-Commerce GSTIN,Rate,Taxable Value,Cess Amount',
    b2cl: 'Invoice Number,Invoice date,Invoice Value,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
    b2cs: 'Type,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
    cdnr: 'GSTIN/UIN of Recipient,Receiver Name,Note Number,Note Date,Note Type,Place Of Supply,Reverse Charge,Note Supply Type,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
    cdnur:
      'UR Type,Note Number,Note Date,Note Type,Place Of Supply,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
    exemp:
      'Description,Nil Rated Supplies,Exempted(other than nil rated/non GST supply),Non-GST Supplies',
    'hsn(b2b)': HSN_HEADER,
    'hsn(b2c)': HSN_HEADER,
    docs: 'Nature of Document,Sr. No. From,Sr. No. To,Total Number,Cancelled',
  })
)("%s has the template's header", async (tableName, expectedHeader) => {
  const { readCsvLines } = await createGstShop();

  expect((await readCsvLines(tableName))[0]).toBe(expectedHeader);
});

describe('a bill with exempt, 5% and 18% lines', () => {
  async function createShopWithMixedBill(customer?: typeof registeredBuyer) {
    const gstShop = await createGstShop();
    const { buildLine, saveSale } = gstShop;
    const lines = [
      buildLine('Soybean', '1201', 0, 330_000),
      buildLine('Urea', '3102', 5, 25_000),
      buildLine('Imidacloprid', '3808', 18, 80_000),
    ];
    await saveSale({ customer, lines });
    return gstShop;
  }

  test('populates exemp and two rate rows of b2cs', async () => {
    const { readCsvRows } = await createShopWithMixedBill();

    expect(await readCsvRows('exemp')).toEqual([
      'Inter-State supplies to registered persons,0,0,0',
      'Intra-State supplies to registered persons,0,0,0',
      'Inter-State supplies to unregistered persons,0,0,0',
      'Intra-State supplies to unregistered persons,0,3300,0',
    ]);
    expect(await readCsvRows('b2cs')).toEqual([
      'OE,27-Maharashtra,,5,250,0,',
      'OE,27-Maharashtra,,18,800,0,',
    ]);
  });

  test('populates exemp and two rate rows of b2b when the buyer has a GSTIN', async () => {
    const { readCsvRows } = await createShopWithMixedBill(registeredBuyer);

    const invoice = '27AAACR5055K1Z7,Sahyadri FPC,KK-O-001,11-Jan-27,4506.5,27-Maharashtra';
    expect(await readCsvRows('exemp')).toContain(
      'Intra-State supplies to registered persons,0,3300,0'
    );
    expect(await readCsvRows('b2b')).toEqual([
      `${invoice},N,,Regular B2B,,5,250,0`,
      `${invoice},N,,Regular B2B,,18,800,0`,
    ]);
  });

  test('has all three lines in the HSN summary', async () => {
    const { readCsvRows } = await createShopWithMixedBill();

    expect(await readCsvRows('hsn(b2c)')).toEqual([
      '1201,Soybean,BAG-BAGS,1,3300,0,3300,0,0,0,0',
      '3102,Urea,BAG-BAGS,1,262.5,5,250,0,6.25,6.25,0',
      '3808,Imidacloprid,BAG-BAGS,1,944,18,800,0,72,72,0',
    ]);
  });
});

test('an inter-state bill of exactly ₹1,00,000 is in b2cs, and one above it in b2cl', async () => {
  const { buildLine, saveSale, readCsvRows } = await createGstShop();
  await saveSale({ customer: karnatakaBuyer, lines: [buildLine('DAP', '3105', 5, 9_523_810)] });
  await saveSale({
    customer: karnatakaBuyer,
    lines: [buildLine('Seed', '1201', 0, 9_989_500), buildLine('DAP', '3105', 5)],
  });

  expect(await readCsvRows('b2cl')).toEqual([
    'KK-O-001,11-Jan-27,100000.01,29-Karnataka,,5,95238.1,0,',
  ]);
  expect(await readCsvRows('b2cs')).toEqual(['OE,29-Karnataka,,5,100,0,']);
});

test("a registered buyer's return is a positive row of cdnr", async () => {
  const { buildLine, saveSale, returnFirstLine, readCsvRows } = await createGstShop();
  const lines = [buildLine('DAP', '3105', 5)];
  await returnFirstLine(await saveSale({ customer: registeredBuyer, lines, date: '2026-12-30' }));

  expect(await readCsvRows('cdnr')).toEqual([
    '27AAACR5055K1Z7,Sahyadri FPC,KK-O-R001,11-Jan-27,C,27-Maharashtra,N,Regular B2B,105,,5,100,0',
  ]);
});

test('a return on a b2cl bill is a row of cdnur', async () => {
  const { buildLine, saveSale, returnFirstLine, readCsvRows } = await createGstShop();
  const lines = [buildLine('DAP', '3105', 5), buildLine('NPK', '3105', 5, 20_000_000)];
  await returnFirstLine(await saveSale({ customer: karnatakaBuyer, lines }));

  expect(await readCsvRows('cdnur')).toEqual([
    'B2CL,KK-O-R001,11-Jan-27,C,29-Karnataka,105,,5,100,0',
  ]);
});

test('any other return is deducted from b2cs and from the HSN summary', async () => {
  const { buildLine, saveSale, returnFirstLine, readCsvRows } = await createGstShop();
  const lines = [buildLine('DAP', '3105', 5), buildLine('NPK', '3105', 5, 30_000)];
  await returnFirstLine(await saveSale({ lines }));

  expect(await readCsvRows('b2cs')).toEqual(['OE,27-Maharashtra,,5,300,0,']);
  expect(await readCsvRows('hsn(b2c)')).toEqual(['3105,DAP,BAG-BAGS,1,315,5,300,0,7.5,7.5,0']);
});

test('an HSN description is truncated to 30 characters', async () => {
  const { buildLine, saveSale, readCsvRows } = await createGstShop();
  await saveSale({ lines: [buildLine('x'.repeat(31), '3105', 5)] });

  expect((await readCsvRows('hsn(b2c)'))[0]).toContain(`3105,${'x'.repeat(30)},`);
});

test('docs has a row for each series, and counts cancelled and non-GST bills', async () => {
  const { store, buildLine, saveSale, returnFirstLine, readCsvRows } = await createGstShop();
  const lines = [buildLine('DAP', '3105', 5)];
  const cancelledBill = await saveSale({ lines, sequence: 999 });
  await store.save(() => [buildBillCancellation(cancelledBill)]);
  await saveSale({ lines, sequence: 1000, billType: 'NON_GST' });
  await returnFirstLine(await saveSale({ lines, sequence: 1, deviceLetter: 'A' }));

  expect(await readCsvRows('docs')).toEqual([
    'Invoices for outward supply,KK-A-001,KK-A-001,1,0',
    'Invoices for outward supply,KK-O-999,KK-O-1000,2,1',
    'Credit Note,KK-O-R001,KK-O-R001,1,0',
  ]);
});

test('a cancelled bill has no amounts in any table', async () => {
  const { store, buildLine, saveSale, readCsvRows } = await createGstShop();
  const bill = await saveSale({ lines: [buildLine('DAP', '3105', 5)] });
  await store.save(() => [buildBillCancellation(bill)]);

  expect(await readCsvRows('b2cs')).toEqual([]);
  expect(await readCsvRows('sales-register')).toEqual([
    'KK-O-001,11-Jan-27,GST bill,Walk-in,,27-Maharashtra,,0,0,0,0,0,0,Cancelled',
  ]);
});

test("a registered shop's non-GST bill is marked in the register, and is not in exemp", async () => {
  const { buildLine, saveSale, readReturn, readCsvRows } = await createGstShop();
  await saveSale({ lines: [buildLine('DAP', '3105', 5)], billType: 'NON_GST' });

  expect((await readCsvRows('sales-register'))[0]).toMatch(/Non-GST bill.*,100,"?REVIEW: no GST/);
  expect((await readCsvRows('exemp')).join()).not.toContain('100');
  expect((await readReturn()).unreportedBills).toEqual({ count: 1, totalPaise: 10_000 });
});

test('the register adds the round-off once for a bill with two rates', async () => {
  const { buildLine, saveSale, readReturn } = await createGstShop({ isRoundOffEnabled: true });
  const lines = [buildLine('DAP', '3105', 5, 10_040), buildLine('Imidacloprid', '3808', 18)];
  const bill = await saveSale({ lines });

  expect((await readReturn()).salesRegister.totals?.slice(11, 13)).toEqual([-42, bill.totalPaise]);
});

test.each([{ gstin: null }, { isComposition: true }])(
  'a shop with %j has only an unmarked sales register',
  async (shop) => {
    const { buildLine, saveSale, readReturn } = await createGstShop(shop);
    await saveSale({ lines: [buildLine('DAP', null, 5)], billType: 'NON_GST' });

    expect(await readReturn()).toMatchObject({
      tables: [],
      problems: [],
      salesRegister: { rows: [expect.arrayContaining(['KK-O-001'])] },
      unreportedBills: { count: 0 },
    });
  }
);
