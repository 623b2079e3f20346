import { writeCsv, type CellValue, type ColumnKind } from '..';

function writeCell(kind: ColumnKind, value: CellValue): string {
  const csv = writeCsv({ columns: [{ header: 'Value', kind }], rows: [[value]] });
  return csv.replace('\uFEFFValue\r\n', '');
}

test('starts with a byte order mark, so that Excel decodes Marathi', () => {
  const csv = writeCsv({ columns: [{ header: 'नाव', kind: 'text' }], rows: [['रमेश']] });

  expect(csv).toBe('\uFEFFनाव\r\nरमेश');
});

test.each(['=1+1', '+91 Agro', '-Patil', '@Shirur', '=1+1\nPatil'])('keeps %j as text', (name) => {
  expect(writeCell('text', name)).toBe(`"'${name}"`);
});

test('quotes commas and quotation marks', () => {
  expect(writeCell('text', 'Urea, "45 kg"')).toBe('"Urea, ""45 kg"""');
});

test.each([
  ['amount', -26_650, '-266.5'],
  ['quantity', 2500, '2.5'],
  ['number', 18, '18'],
  ['date', '2027-04-01', '01-Apr-27'],
] as const)('writes the %s %s as %s', (kind, value, expectedText) => {
  expect(writeCell(kind, value)).toBe(expectedText);
});
