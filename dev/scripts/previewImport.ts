import { readFile, stat } from 'node:fs/promises';

import {
  findTable,
  formatProblem,
  listIgnoredHeaders,
  listMissingFields,
  previewImport,
} from '~/entity/data-import/core';
import { assertFileSize, readSpreadsheet } from '~/shared/spreadsheet';

import { createTestShop } from '../factories';

async function printPreview(kind: string | undefined, path: string | undefined): Promise<void> {
  if ((kind !== 'products' && kind !== 'customers') || !path) {
    throw new Error('Usage: npm run import:preview -- products|customers FILE');
  }
  assertFileSize((await stat(path)).size);
  const table = findTable(kind, readSpreadsheet(await readFile(path)));
  const missingFields = listMissingFields(table);
  if (missingFields.length > 0)
    throw new Error(`No column header matches: ${missingFields.join(', ')}`);

  const { store } = await createTestShop({ isEmpty: true });
  const rows = await previewImport(store, table, 'en');
  const preview = {
    rows: rows.filter(({ status }) => status === 'new').map(({ values }) => values),
    problems: rows.flatMap(({ rowNumber, status, problems }) =>
      problems.map((problem) => ({
        rowNumber,
        isImported: status === 'new',
        message: formatProblem(problem, 'en'),
      }))
    ),
    ignoredColumns: listIgnoredHeaders(table),
  };
  console.log(JSON.stringify(preview, null, 2));
  if (preview.rows.length === 0) throw new Error('No row can be imported; see `problems`');
}

printPreview(process.argv[2], process.argv[3]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
