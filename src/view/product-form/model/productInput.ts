import type { z } from 'zod';

import { CATEGORY_DEFAULTS, type createProductSchema } from '~/entity/product/core';
import type { CategoryKind, ProductRecord } from '~/shared/api';
import { formatAmountInput, formatQuantity } from '~/shared/lib';

export type ProductInput = z.input<ReturnType<typeof createProductSchema>>;

type SuggestedInput = Pick<ProductInput, 'hsn' | 'gstRate' | 'unit'>;

function getSuggestions(kind: CategoryKind | null): SuggestedInput {
  return kind === null ? { hsn: '', gstRate: 18, unit: 'piece' } : CATEGORY_DEFAULTS[kind];
}

export function createBlankInput(isTaxInclusive: boolean): ProductInput {
  return {
    name: '',
    categoryId: '',
    salePricePaise: '',
    lowStockLevelMilli: '',
    manufacturer: '',
    isTaxInclusive,
    ...getSuggestions(null),
  };
}

export function createProductInput(product: ProductRecord): ProductInput {
  const { name, categoryId, unit, gstRate, isTaxInclusive } = product;
  return {
    name,
    categoryId,
    unit,
    gstRate,
    isTaxInclusive,
    salePricePaise: formatAmountInput(product.salePricePaise),
    lowStockLevelMilli: formatQuantity(product.lowStockLevelMilli),
    hsn: product.hsn ?? '',
    manufacturer: product.manufacturer ?? '',
  };
}

/** Replaces the suggestions of `previousKind` with those of `kind`, and keeps edited values. */
export function replaceSuggestions(
  input: SuggestedInput,
  previousKind: CategoryKind | null,
  kind: CategoryKind | null
): SuggestedInput {
  const getValue = <Field extends keyof SuggestedInput>(field: Field) =>
    input[field] === getSuggestions(previousKind)[field]
      ? getSuggestions(kind)[field]
      : input[field];
  return { hsn: getValue('hsn'), gstRate: getValue('gstRate'), unit: getValue('unit') };
}
