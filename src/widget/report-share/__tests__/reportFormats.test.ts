import { createReportTable, type Report } from '~/entity/report/core';

import { createReportDocument, isTooLongForPdf } from '../model/createReportDocument';
import { createReportWorksheets } from '../model/createReportWorksheets';

const context = {
  shop: { name: 'किसान कृषी केंद्र', address: null, gstin: null },
  language: 'en',
  createdAt: Date.parse('2027-01-11T06:00Z'),
} as const;

function createReport(names: string[]): Report {
  const table = createReportTable('Dues', names, [
    { header: 'Customer', kind: 'text', getValue: (name) => name },
    { header: 'Village', kind: 'text', getValue: () => null },
    { header: 'Due', kind: 'amount', getValue: () => 6_250_025 },
  ]);
  return { title: 'Dues', subtitle: '11 Jan 2027', fileName: 'dues', tables: [table] };
}

function renderBody(names: string[]): string {
  return createReportDocument(createReport(names), context).body.markup;
}

test('the spreadsheet ends with a row of numeric totals', () => {
  const [sheet] = createReportWorksheets(createReport(['Asha', 'Balu']), context);

  expect(sheet.rows.at(-1)).toEqual(['Total', null, 12_500_050]);
});

test('the last sheet names the shop and the period', () => {
  const sheets = createReportWorksheets(createReport([]), context);

  expect(sheets.at(-1)?.rows.slice(0, 2)).toEqual([['किसान कृषी केंद्र'], ['11 Jan 2027']]);
});

test('the PDF shows the total in rupees', () => {
  expect(renderBody(['Asha', 'Balu'])).toContain('₹1,25,000.50');
});

test('the PDF shows markup in a name as text', () => {
  expect(renderBody(['<img src=x>'])).toContain('&lt;img src=x&gt;');
});

test('the PDF omits a column that is empty in every row', () => {
  expect(renderBody(['Asha'])).not.toContain('Village');
});

test('the PDF of a table without rows says so', () => {
  expect(renderBody([])).toContain('No entries');
});

test('a PDF holds at most 6,000 rows', () => {
  expect(isTooLongForPdf(createReport(Array(6000).fill('Asha')))).toBe(false);
  expect(isTooLongForPdf(createReport(Array(6001).fill('Asha')))).toBe(true);
});
