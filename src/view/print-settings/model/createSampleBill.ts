import { canIssueGstBill, computeBillTotals, formatBillNumber } from '~/entity/bill/core';
import type { PrintedBill } from '~/entity/document/core';
import type { BillLine, ShopRecord } from '~/shared/api';
import { createTranslator, type Language } from '~/shared/i18n/core';
import { addCalendarMonths, type CalendarDate } from '~/shared/lib';

import { messages } from '../locales';

const SAMPLE_PRODUCTS = [
  {
    nameKey: 'sampleFertilizer',
    hsn: '3102',
    unit: 'bag',
    batchNumber: 'U-114',
    ratePaise: 26_650,
    gstRate: 5,
    isTaxInclusive: true,
  },
  {
    nameKey: 'samplePesticide',
    hsn: '3808',
    unit: 'bottle',
    batchNumber: 'P-77',
    ratePaise: 80_000,
    gstRate: 18,
    isTaxInclusive: false,
  },
] as const;

/** Returns a bill of `shop` for the preview. Its sequence is 0, which no real bill has. */
export function createSampleBill(
  shop: ShopRecord,
  date: CalendarDate,
  language: Language
): PrintedBill {
  const t = createTranslator(messages, language);
  const billType = canIssueGstBill(shop) ? 'GST' : 'NON_GST';
  const sampleLines = SAMPLE_PRODUCTS.map(({ nameKey, gstRate, ...fields }) => ({
    ...fields,
    productId: '',
    batchId: '',
    categoryId: '',
    name: t(nameKey),
    manufacturer: null,
    expiryDate: addCalendarMonths(date, 12),
    quantityMilli: 2000,
    gstRate: billType === 'GST' ? gstRate : (0 as const),
    costPaise: null,
  }));
  const { isRoundOffEnabled, stateCode } = shop;
  const terms = { billType, isInterState: false } as const;
  const totals = computeBillTotals({
    ...terms,
    isRoundOffEnabled,
    discountPaise: 0,
    lines: sampleLines,
  });
  return {
    ...terms,
    ...totals,
    number: formatBillNumber(shop.billPrefix, 'O', 0),
    date,
    seller: shop,
    buyer: {
      name: t('sampleCustomer'),
      phone: null,
      village: null,
      gstin: null,
      address: null,
      stateCode,
    },
    lines: sampleLines.map((line, index) => ({ ...line, ...totals.lines[index] }) as BillLine),
  };
}
