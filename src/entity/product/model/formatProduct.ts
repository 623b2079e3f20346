import type { ProductRecord } from '~/shared/api';
import { createTranslator, type Language } from '~/shared/i18n/core';
import { formatMoney } from '~/shared/lib';

import { messages } from '../locales';

/** Returns `₹266.50 with GST`, `₹250 + 5% GST` or `₹3,300 · No GST`. */
export function formatPriceLabel(
  { salePricePaise, gstRate, isTaxInclusive }: ProductRecord,
  language: Language
): string {
  const t = createTranslator(messages, language);
  const price = formatMoney(salePricePaise);
  if (gstRate === 0) return t('priceWithoutGst', { price });
  return isTaxInclusive ? t('priceWithGst', { price }) : t('pricePlusGst', { price, gstRate });
}

/** Returns `Batch IM-77`, or `No batch number` for an empty `batchNumber`. */
export function formatBatchLabel(batchNumber: string, language: Language): string {
  const t = createTranslator(messages, language);
  return batchNumber === '' ? t('noBatchNumber') : t('batch', { batchNumber });
}
