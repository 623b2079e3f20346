import { read } from '@e965/xlsx';

import { writeXlsx, type CellValue, type ColumnKind } from '..';

function writeAndReadCell(kind: ColumnKind, value: CellValue) {
  const bytes = writeXlsx([
    { name: 'Data', columns: [{ header: 'Value', kind }], rows: [[value]] },
  ]);
  return read(bytes).Sheets.Data.A2;
}

test.each(['=1+1', '+91 Agro', '-Patil', '@Shirur', '0713', 'रमेश <पाटील>'])(
  'stores %j as text',
  (text) => {
    const cell = writeAndReadCell('text', text);

    expect(cell).toMatchObject({ t: 's', v: text });
    expect(cell.f).toBeUndefined();
  }
);

test('stores an amount as a number of rupees', () => {
  expect(writeAndReadCell('amount', -26_650)).toMatchObject({ t: 'n', v: -266.5, w: '-266.50' });
});

test('stores a date as a serial date, in any time zone', () => {
  expect(writeAndReadCell('date', '2027-04-01')).toMatchObject({ t: 'n', w: '01-Apr-27' });
});

test('replaces the characters that Excel forbids in a sheet name', () => {
  const bytes = writeXlsx([{ name: 'नग/वजन', columns: [{ header: 'A', kind: 'text' }], rows: [] }]);

  expect(read(bytes).SheetNames).toEqual(['नग वजन']);
});

test('stores a label in a date column as text', () => {
  expect(writeAndReadCell('date', 'Total')).toMatchObject({ t: 's', v: 'Total' });
});
