import type { BillRecord, ShopRecord } from '~/shared/api';
import { renderPage, type PrintableDocument } from '~/shared/document/core';
import { filterRecordsByType } from '~/shared/storage/core';

import {
  buildBill,
  buildBillCancellation,
  buildCustomer,
  buildInitialPayment,
  buildPayment,
  createTestShop,
  type BillOptions,
  type Overrides,
} from '../../../../dev/factories';
import { createMemoryFiles } from '../../../../dev/fakes/createMemoryFiles';
import { getImageUri, readBillDocument, readBillSms, savePrintSettings } from '../core';

const FILE_ID = 'a'.repeat(64);
const PNG_SIGNATURE = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);

function getText({ header, body }: PrintableDocument): string {
  return `${header.markup}${body.markup}`.replace(/(<[^>]*>|\s)+/g, ' ');
}

/** Saves a GST bill of ₹708 in a shop that prints in English. */
async function saveBill(
  shopFields: Overrides<ShopRecord> = {},
  options: Partial<BillOptions> = {}
) {
  const testShop = await createTestShop({ shop: shopFields });
  const { store, shop, customer, product, batch } = testShop;
  const files = createMemoryFiles();
  await savePrintSettings(store, { paper: 'a4', language: 'en' });
  const lines = [{ product, batch, quantityMilli: 6000 }];
  const records = await store.save(() => [buildBill({ shop, customer, lines, ...options })]);
  const bill = filterRecordsByType(records, 'bill')[0] as BillRecord;
  const readDocument = () => readBillDocument(store, files, bill);
  const readText = async () => getText(await readDocument());
  return { ...testShop, bill, files, readDocument, readText };
}

describe('readBillDocument', () => {
  it('splits the tax within the state', async () => {
    const { readText } = await saveBill();
    expect(await readText()).toContain('Taxable amount ₹600 CGST ₹54 SGST ₹54 Total ₹708');
  });

  it('prints IGST and the place of supply between states', async () => {
    const { readText } = await saveBill({}, { customer: buildCustomer({ stateCode: '29' }) });
    expect(await readText()).toMatch(/Place of supply Karnataka \(29\).*IGST ₹108 Total ₹708/);
  });

  it('prints no tax field on a non-GST bill', async () => {
    const { readText } = await saveBill({ gstin: null }, { billType: 'NON_GST' });
    expect(await readText()).not.toMatch(/GST|Taxable/);
  });

  it('prints the declaration of a composition shop', async () => {
    const { readText } = await saveBill({ isComposition: true }, { billType: 'NON_GST' });
    expect(await readText()).toMatch(/Bill of Supply.*Composition taxable person/);
  });

  it('counts a later payment as paid', async () => {
    const { store, customer, readText } = await saveBill();
    await store.save(() => [buildPayment({ customerId: customer.id, amountPaise: 20_000 })]);
    expect(await readText()).toContain('Paid ₹200 Due on this bill ₹508');
  });

  it('adds the previous balance to what the sale left unpaid', async () => {
    const { store, bill, readText } = await saveBill({}, { previousBalancePaise: 50_000 });
    await store.save(() => [buildInitialPayment(bill, { amountPaise: 20_000 })]);
    expect(await readText()).toContain('Previous balance ₹500 Total due on 11 Jan ₹1,008');
  });

  it('prints a negative previous balance as an advance', async () => {
    const { readText } = await saveBill({}, { previousBalancePaise: -100_000 });
    expect(await readText()).toContain('Previous advance ₹1,000 Advance on 11 Jan ₹292');
  });

  it('asks for the due amount by UPI', async () => {
    const { readText } = await saveBill({ upiId: 'shop@examplebank' });
    expect(await readText()).toContain('Scan to pay ₹708');
  });

  it('has no QR code once the bill is paid', async () => {
    const { store, bill, readDocument } = await saveBill({ upiId: 'shop@examplebank' });
    await store.save(() => [buildInitialPayment(bill)]);
    expect((await readDocument()).body.markup).not.toContain('<svg');
  });

  it('stamps a cancelled bill', async () => {
    const { store, bill, readText } = await saveBill();
    await store.save(() => [buildBillCancellation(bill, { date: '2027-01-12' })]);
    expect(await readText()).toContain('Cancelled on 12 Jan 2027');
  });

  it('asks for no money on a cancelled bill', async () => {
    const { store, bill, readText } = await saveBill({ upiId: 'shop@examplebank' });
    await store.save(() => [buildBillCancellation(bill)]);
    expect(await readText()).not.toMatch(/Scan to pay|Due on this bill/);
  });

  it('reprints identically after the shop, product, batch and customer are edited', async () => {
    const { store, shop, product, batch, customer, readDocument } = await saveBill();
    const readPage = async () => renderPage(await readDocument(), { regular: '', bold: '' });
    const expected = await readPage();
    await store.save(() => [
      { ...shop, name: 'Renamed shop', upiId: 'new@examplebank', billTerms: 'New terms' },
      { ...product, name: 'Renamed product', hsn: '3102', gstRate: 5 },
      { ...batch, batchNumber: 'NEW-1' },
      { ...customer, name: 'Renamed customer', village: 'Daund' },
    ]);
    expect(await readPage()).toBe(expected);
  });

  it('uses the stored paper and language', async () => {
    const { store, readDocument } = await saveBill();
    await savePrintSettings(store, { paper: 'roll58', language: 'hi' });
    expect(await readDocument()).toMatchObject({ paper: 'roll58', language: 'hi' });
  });

  it.each(['logoFileId', 'signatureFileId'])('embeds the local copy of %s', async (field) => {
    const { files, readDocument } = await saveBill({ [field]: FILE_ID });
    await files.writeFile(await getImageUri(files, FILE_ID), PNG_SIGNATURE);
    const { header, body } = await readDocument();
    expect(header.markup + body.markup).toContain('src="data:image/png;base64,iVBORw0KGgo="');
  });

  it('omits a logo of which the device has no copy', async () => {
    const { readDocument } = await saveBill({ logoFileId: FILE_ID });
    expect((await readDocument()).header.markup).not.toContain('<img');
  });
});

describe('readBillSms', () => {
  it('has the number, date, total and due amount', async () => {
    const { store, bill } = await saveBill();
    expect(await readBillSms(store, bill)).toBe(
      'Kisan Krushi Kendra: Bill KK-O-001, 11 Jan 2027. Total ₹708. Due ₹708.'
    );
  });

  it('says that a bill is cancelled', async () => {
    const { store, bill } = await saveBill();
    await store.save(() => [buildBillCancellation(bill)]);
    expect(await readBillSms(store, bill)).toMatch(/Total ₹708\. This bill is cancelled\.$/);
  });
});
