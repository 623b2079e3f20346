import type { CategoryKind, CategoryRecord, ProductRecord } from '~/shared/api';
import { createTranslator, type Language } from '~/shared/i18n/core';
import { compareStrings } from '~/shared/lib';

import { categoryMessages } from '../locales/categories';

/** The display order. Categories that the owner added have no kind. */
const KIND_ORDER: (CategoryKind | null)[] = ['fertilizer', 'pesticide', 'seed', 'fungicide', null];

type CategoryDefaults = Pick<ProductRecord, 'gstRate' | 'unit'> & { hsn: string };

/** The most common values since 22 September 2025. Suggestions only: HSN 3808 has two rates. */
export const CATEGORY_DEFAULTS: Record<CategoryKind, CategoryDefaults> = {
  fertilizer: { hsn: '3105', gstRate: 5, unit: 'bag' },
  pesticide: { hsn: '3808', gstRate: 18, unit: 'bottle' },
  seed: { hsn: '1209', gstRate: 0, unit: 'packet' },
  fungicide: { hsn: '3808', gstRate: 18, unit: 'packet' },
};

export function getCategoryName(
  category: Pick<CategoryRecord, 'kind' | 'name'> | undefined,
  language: Language
): string {
  return category?.name ?? createTranslator(categoryMessages, language)(category?.kind ?? 'other');
}

export function compareCategories(left: CategoryRecord, right: CategoryRecord): number {
  return (
    KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind) ||
    compareStrings(left.name?.toLowerCase() ?? '', right.name?.toLowerCase() ?? '')
  );
}
