import { z } from 'zod';

import { zGstRate, zUnit } from '~/shared/api';
import {
  amountSchema,
  createParsedSchema,
  createTextSchema,
  makeOptional,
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
    lowStockLevelMilli: makeOptional(quantitySchema).transform((levelMilli) => levelMilli ?? 0),
    hsn: makeOptional(createParsedSchema(parseHsn, invalidHsnMessage)),
    manufacturer: makeOptional(createTextSchema()),
  });
}
