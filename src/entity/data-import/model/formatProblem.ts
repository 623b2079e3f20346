import { createTranslator, type Language } from '~/shared/i18n/core';
import type { SpreadsheetError } from '~/shared/spreadsheet';

import { fieldMessages } from '../locales/fields';
import { problemMessages } from '../locales/problems';
import { refusalMessages } from '../locales/refusals';
import type { Problem } from './RowReader';

export function formatProblem({ code, field, value }: Problem, language: Language): string {
  const fieldName = createTranslator(fieldMessages, language)(field);
  return createTranslator(problemMessages, language)(code, { field: fieldName, value });
}

export function formatRefusal({ code, rowNumber }: SpreadsheetError, language: Language): string {
  return createTranslator(refusalMessages, language)(code, { rowNumber });
}
