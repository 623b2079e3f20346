import { utils, write } from '@e965/xlsx';
import { zipSync } from 'fflate';

import { MAX_FILE_BYTES, readSpreadsheet } from '..';

function createWorkbook(cell) {
  const workbook = utils.book_new({ '!ref': 'A3:A3', A3: cell }, 'Stock');
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' }));
}

test.each([
  ['a date', { t: 'n', v: 46_816, z: 'm/d/yy' }, '2028-03-04'],
  ['a month', { t: 'n', v: 46_539, z: 'mmm-yy' }, '2027-06'],
  ['a percentage', { t: 'n', v: 0.28, z: '0%' }, '28%'],
  ['a zero-padded number', { t: 'n', v: 417, z: '00000' }, '00417'],
  ['a number that is displayed rounded', { t: 'n', v: 266.5, z: '#,##0' }, '266.5'],
  ['a phone number that is displayed shortened', { t: 'n', v: 919_000_000_011 }, '919000000011'],
])('reads %s from a workbook', (_name, cell, expected) => {
  expect(readSpreadsheet(createWorkbook(cell))).toEqual([
    { name: 'Stock', rows: [{ rowNumber: 3, cells: [expected] }] },
  ]);
});

test('finds the separator under a title that holds commas', () => {
  const [sheet] = readSpreadsheet(
    Buffer.from('Stock, Shirur, Pune, 2027\nName;Price\nUrea;1,250\nDAP;900')
  );

  expect(sheet.rows[2].cells).toEqual(['Urea', '1,250']);
});

test.each([
  ['fileTooLarge', () => new Uint8Array(MAX_FILE_BYTES + 1)],
  ['expandsTooMuch', () => zipSync({ 'xl/sharedStrings.xml': new Uint8Array(40_000_000) })],
  ['unreadableWorkbook', () => createWorkbook({ t: 's', v: 'Urea' }).subarray(0, 500)],
  ['notUtf8', () => Buffer.from('\ufeffनाव', 'utf16le')],
  ['unclosedQuote', () => Buffer.from('Name,Price\n"Urea,266\nDAP,900')],
])('refuses a file with the code %s', (code, createBytes) => {
  expect(() => readSpreadsheet(createBytes())).toThrow(expect.objectContaining({ code }));
});
