import { createTranslator, type Language } from '~/shared/i18n/core';
import type { Worksheet } from '~/shared/spreadsheet';

import { fieldMessages } from '../locales/fields';
import { IMPORT_FIELDS, type ImportKind } from './findTable';

/** Has no example row, which a user could import by mistake. */
export function createTemplate(kind: ImportKind, language: Language): Worksheet {
  const t = createTranslator(fieldMessages, language);
  const columns = IMPORT_FIELDS[kind].map((field) => ({ header: t(field), kind: 'text' as const }));
  return { name: kind, columns, rows: [] };
}
