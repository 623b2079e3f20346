import { batchMessages, formatBatchLabel } from '~/entity/product/core';
import type { BatchRecord, ProductRecord, ShopRecord } from '~/shared/api';
import { renderLetterhead, renderTable, type PrintableDocument } from '~/shared/document/core';
import {
  commonMessages,
  createFormatter,
  createTranslator,
  type Language,
} from '~/shared/i18n/core';
import { formatPhone, sumItems } from '~/shared/lib';

import { messages } from '../locales';
import type { BatchSale } from './listBatchSales';

interface BuyerList {
  shop: ShopRecord;
  product: ProductRecord;
  batch: BatchRecord;
  sales: readonly BatchSale[];
}

/** The list of a batch's buyers, which an inspector can demand. */
export function createBuyerDocument(
  { shop, product, batch, sales }: BuyerList,
  language: Language
): PrintableDocument {
  const t = createTranslator(messages, language);
  const translateCommon = createTranslator(commonMessages, language);
  const translateBatch = createTranslator(batchMessages, language);
  const { formatDate, formatQuantityWithUnit } = createFormatter(language);
  const createQuantityColumn = (label: string, getMilli: (sale: BatchSale) => number) => ({
    label,
    isNumeric: true,
    renderCell: (sale: BatchSale) => formatQuantityWithUnit(getMilli(sale), product.unit),
    total: formatQuantityWithUnit(sumItems(sales, getMilli), product.unit),
  });
  return {
    name: `${t('buyers')} ${product.name} ${batch.batchNumber}`,
    language,
    paper: 'a4',
    header: renderLetterhead({
      shopName: shop.name,
      shopDetails: [shop.address, formatPhone(shop.phone)],
      title: t('buyers'),
      titleDetails: [
        product.name,
        product.manufacturer,
        formatBatchLabel(batch.batchNumber, language),
        batch.expiryDate && translateBatch('expiresOn', { date: formatDate(batch.expiryDate) }),
      ],
    }),
    body: renderTable<BatchSale>(
      [
        {
          label: translateCommon('date'),
          renderCell: ({ bill }) => formatDate(bill.date),
          total: translateCommon('total'),
        },
        { label: t('billNumber'), renderCell: ({ bill }) => bill.number },
        {
          label: t('buyer'),
          renderCell: ({ bill }) => bill.buyer?.name ?? translateCommon('walkIn'),
        },
        { label: t('village'), renderCell: ({ bill }) => bill.buyer?.village },
        {
          label: translateCommon('mobileNumber'),
          renderCell: ({ bill }) => bill.buyer?.phone && formatPhone(bill.buyer.phone),
        },
        createQuantityColumn(t('sold'), (sale) => sale.soldMilli),
        sales.some((sale) => sale.returnedMilli > 0) &&
          createQuantityColumn(t('returned'), (sale) => sale.returnedMilli),
      ],
      sales
    ),
  };
}
