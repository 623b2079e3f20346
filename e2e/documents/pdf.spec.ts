import { expect, test } from '@playwright/test';

import { createBillDocument } from '~/entity/document/core';
import { createCreditNoteDocument } from '~/entity/document/model/createCreditNoteDocument';
import { PAPERS } from '~/shared/document/core';
import { LANGUAGES } from '~/shared/i18n/core';

import { printToPdf, readFontNames, readPageSizeMm, readPageTexts, readQrCode } from './readPdf';
import { buildSampleBill, DEFAULT_OPTIONS, PARTIAL_SETTLEMENT, SHOP_NAME } from './sampleDocuments';

const PAGE_SIZES_MM = { a4: [210, 297], a5: [148, 210], roll80: [80, 297], roll58: [58, 297] };
const TOTAL_TEXTS = { mr: 'एकूण ₹9,759', hi: 'कुल ₹9,759', en: 'Total ₹9,759' };
const bill = buildSampleBill();

/** Poppler splits a Devanagari word where the glyph order differs from the character order. */
function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

function expectTexts(actualText: string, expectedTexts: string[]): void {
  for (const expected of expectedTexts)
    expect(removeSpaces(actualText)).toContain(removeSpaces(expected));
}

for (const paper of PAPERS) {
  test.describe(paper, () => {
    const options = { ...DEFAULT_OPTIONS, paper };
    const printable = createBillDocument(bill, PARTIAL_SETTLEMENT, options);

    test('a bill of three lines is one page of that size', async ({ page }) => {
      const pdf = await printToPdf(page, printable);
      expect(readPageSizeMm(pdf)).toEqual(PAGE_SIZES_MM[paper]);
      expect(readPageTexts(pdf)).toHaveLength(1);
    });

    test('the bill prints the mandatory fields', async ({ page }) => {
      expectTexts(readPageTexts(await printToPdf(page, printable)).join(), [
        ...[
          'Invoice-cum-Bill of Supply',
          'KK-O-001',
          '11 Jan 2027',
          'GSTIN 27AAPFU0939F1ZV',
          '412210',
        ],
        ...['LASD2201457', 'LAFD2200931', 'LAID2200288', 'रमेश पाटील', 'Village: न्हावरे'],
        ...[
          'Godavari Crop Care',
          'HSN 3808',
          'LOT-1002',
          '31 Mar 2028',
          '4 bottles',
          '₹805',
          '₹3,758.68',
        ],
        ...['18% ₹3,185.32 9% ₹286.68 9% ₹286.68', 'Round off −₹0.36', 'Reverse charge: No'],
        ...['Nine Thousand Seven Hundred Fifty Nine Rupees Only', 'Previous balance ₹4,300'],
        ...['Paid ₹9,492.50', 'Due on this bill ₹266.50', 'Terms', 'Authorised signatory'],
      ]);
    });

    test('the QR code requests the due amount', async ({ page }) => {
      expect(readQrCode(await printToPdf(page, printable))).toBe(
        `upi://pay?pa=shrikrushi@examplebank&pn=${encodeURIComponent(SHOP_NAME)}&am=266.50&cu=INR&tn=KK-O-001`
      );
    });

    test('each language prints in the embedded font only', async ({ page }) => {
      for (const language of LANGUAGES) {
        const pdf = await printToPdf(
          page,
          createBillDocument(bill, PARTIAL_SETTLEMENT, { ...options, language })
        );
        expectTexts(readPageTexts(pdf).join(), [SHOP_NAME, 'किंमत ₹1,250', TOTAL_TEXTS[language]]);
        expect(readFontNames(pdf)).toEqual(['Mukta-Bold', 'Mukta-Regular']);
      }
    });

    test('a bill of 60 lines prints each line once', async ({ page }) => {
      const longBill = buildSampleBill(60);
      const pdf = await printToPdf(page, createBillDocument(longBill, PARTIAL_SETTLEMENT, options));
      expect(
        readPageTexts(pdf)
          .join()
          .match(/LOT-\d+/g)
      ).toEqual(longBill.lines.map((line) => line.batchNumber));
    });
  });
}

for (const paper of ['a4', 'a5'] as const) {
  test(`a bill of 60 lines repeats its header on each ${paper} page`, async ({ page }) => {
    const printable = createBillDocument(buildSampleBill(60), PARTIAL_SETTLEMENT, {
      ...DEFAULT_OPTIONS,
      paper,
    });
    const linePages = readPageTexts(await printToPdf(page, printable)).filter((text) =>
      text.includes('LOT-')
    );
    expect(linePages.length).toBeGreaterThan(2);
    for (const text of linePages)
      expectTexts(text, [SHOP_NAME, 'KK-O-001', 'Qty Rate Taxable GST Amount']);
  });
}

test('markup in a name prints as typed', async ({ page }) => {
  const name = '<b>A & "B"</b>';
  const namedBill = {
    ...bill,
    seller: { ...bill.seller, name, address: name, billTerms: name },
    buyer: bill.buyer && { ...bill.buyer, name, village: name },
    lines: bill.lines.slice(0, 1).map((line) => ({ ...line, name, manufacturer: name })),
  };
  const pdf = await printToPdf(
    page,
    createBillDocument(namedBill, PARTIAL_SETTLEMENT, DEFAULT_OPTIONS)
  );
  expect(removeSpaces(readPageTexts(pdf).join()).split(removeSpaces(name)).length - 1).toBe(7);
});

test('the QR code of a shop with a very long Devanagari name is readable', async ({ page }) => {
  const seller = { ...bill.seller, name: SHOP_NAME.repeat(5) };
  const printable = createBillDocument({ ...bill, seller }, PARTIAL_SETTLEMENT, DEFAULT_OPTIONS);
  expect(readQrCode(await printToPdf(page, printable))).toMatch(/^upi:.*&am=266\.50&/);
});

test('a cancelled bill is stamped on every page', async ({ page }) => {
  const settlement = { ...PARTIAL_SETTLEMENT, duePaise: 0, cancellationDate: '2027-01-12' };
  const pdf = await printToPdf(
    page,
    createBillDocument(buildSampleBill(60), settlement, DEFAULT_OPTIONS)
  );
  for (const text of readPageTexts(pdf)) expectTexts(text, ['CANCELLED']);
});

test('a credit note has its number, the original bill and the tax', async ({ page }) => {
  const amounts = { taxablePaise: 79_633, cgstPaise: 7167, sgstPaise: 7167, amountPaise: 93_967 };
  const lines = bill.lines
    .slice(1, 2)
    .map((line) => ({ ...line, ...amounts, lineIndex: 1, quantityMilli: 1000 }));
  const salesReturn = {
    number: 'KK-O-R001',
    date: '2027-01-15',
    lines,
    roundOffPaise: 0,
    totalPaise: 93_967,
  };
  const printable = createCreditNoteDocument(
    { salesReturn, bill, cancellationDate: null },
    DEFAULT_OPTIONS
  );
  expectTexts(readPageTexts(await printToPdf(page, printable)).join(), [
    'Credit Note No. KK-O-R001 15 Jan 2027',
    'Against bill KK-O-001, 11 Jan 2027',
    '1 bottle ₹805',
    '18% ₹796.33 9% ₹71.67 9% ₹71.67',
    'Total ₹939.67',
  ]);
});
