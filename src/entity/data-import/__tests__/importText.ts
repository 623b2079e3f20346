import { readFileSync } from 'node:fs';
import { readSpreadsheet } from '~/shared/spreadsheet';
import { createTestShop } from '../../../../dev/factories';
import { findTable, previewImport, saveImport } from '../core';

export const readSample = (name) => readFileSync(`test/samples/${name}.csv`, 'utf8');
export const createStore = async () => (await createTestShop({ isEmpty: true })).store;
export const listProblemCodes = (rows) =>
  rows.map(({ problems }) => problems.map(({ code }) => code));

export async function previewText(kind, text, store) {
  const table = findTable(kind, readSpreadsheet(Buffer.from(text)));
  return previewImport(store ?? (await createStore()), table, 'en');
}

export async function importText(kind, text, store) {
  await saveImport(store, await previewText(kind, text, store), true);
}
