import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Catalog, Language } from '~/shared/i18n/core';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

const LOCALE_PATHS = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (filePath) => path.basename(path.dirname(filePath)) === 'locales' && filePath.endsWith('.ts')
);

function listPlaceholdersByKey(catalog: Catalog) {
  return Object.fromEntries(
    Object.entries(catalog).map(([key, message]) => [
      key,
      new Set(JSON.stringify(message).match(/\{\{\w+\}\}/g)),
    ])
  );
}

// The type check compares the keys of the three languages, but not their placeholders.
test.each(LOCALE_PATHS)('%s uses the same placeholders in every language', (filePath) => {
  const exports = jest.requireActual<Record<string, Record<Language, Catalog>>>(
    path.join(SOURCE_DIRECTORY, filePath)
  );
  const allMessages = Object.values(exports).filter((messages) => messages.en);
  const listPlaceholders = (language: Language) =>
    allMessages.map((messages) => listPlaceholdersByKey(messages[language]));

  expect(listPlaceholders('mr')).toEqual(listPlaceholders('en'));
  expect(listPlaceholders('hi')).toEqual(listPlaceholders('en'));
});
