import { z } from 'zod';

import { zGstRate, zUnit } from '~/shared/api';
import {
  amountSchema,
  createParsedSchema,
  createTextSchema,
  createOptionalSchema,
  quantitySchema,
} from '~/shared/ui/core';

import { parseHsn } from './parseHsn';

export function createProductSchema(invalidHsnMessage: string) {
  return z.object({
    name: createTextSchema(),
    categoryId: z.string().min(1, 'required'),
    unit: zUnit,
    salePricePaise: amountSchema,
    gstRate: zGstRate,
    isTaxInclusive: z.boolean(),
    lowStockLevelMilli: createOptionalSchema(quantitySchema).transform(
      (levelMilli) => levelMilli ?? 0
    ),
    hsn: createOptionalSchema(createParsedSchema(parseHsn, invalidHsnMessage)),
    manufacturer: createOptionalSchema(createTextSchema()),
  });
}
