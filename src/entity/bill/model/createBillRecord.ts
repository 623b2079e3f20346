import type {
  BatchRecord,
  BillBuyer,
  BillRecord,
  BillType,
  CustomerRecord,
  ProductRecord,
  ShopRecord,
} from '~/shared/api';
import { zBillSeller } from '~/shared/api';
import type { CalendarDate } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

import { computeBillTotals, type BillTotals } from './computeBillTotals';
import { formatBillNumber } from './formatBillNumber';

export interface SaleLine {
  product: RecordInput<ProductRecord>;
  batch: RecordInput<BatchRecord>;
  quantityMilli: number;
  ratePaise: number;
}

export interface Sale {
  shop: RecordInput<ShopRecord>;
  billType: BillType;
  buyer: BillBuyer | null;
  discountPaise: number;
  lines: readonly SaleLine[];
}

export interface BillIdentity {
  id: string;
  date: CalendarDate;
  deviceLetter: string;
  sequence: number;
  customerId: string | null;
  previousBalancePaise: number;
}

export function createBuyer(
  customer: RecordInput<CustomerRecord>,
  shop: RecordInput<ShopRecord>
): BillBuyer {
  const { name, phone, village, gstin, address } = customer;
  return { name, phone, village, gstin, address, stateCode: customer.stateCode ?? shop.stateCode };
}

function isInterStateSale({ shop, buyer }: Sale): boolean {
  return buyer !== null && buyer.stateCode !== shop.stateCode;
}

export function computeSaleTotals(sale: Sale): BillTotals {
  return computeBillTotals({
    billType: sale.billType,
    isInterState: isInterStateSale(sale),
    discountPaise: sale.discountPaise,
    isRoundOffEnabled: sale.shop.isRoundOffEnabled,
    lines: sale.lines.map(({ product, batch, quantityMilli, ratePaise }) => ({
      quantityMilli,
      ratePaise,
      gstRate: product.gstRate,
      isTaxInclusive: product.isTaxInclusive,
      mrpPaise: batch.mrpPaise,
    })),
  });
}

/** Builds a bill with a copy of all that it prints, so that later edits never change a reprint. */
export function createBillRecord(sale: Sale, identity: BillIdentity): RecordInput<BillRecord> {
  const { deviceLetter, ...fields } = identity;
  const totals = computeSaleTotals(sale);
  return {
    type: 'bill',
    ...fields,
    ...totals,
    number: formatBillNumber(sale.shop.billPrefix, deviceLetter, identity.sequence),
    billType: sale.billType,
    // Parsing keeps only the fields of the seller.
    seller: zBillSeller.parse(sale.shop),
    buyer: sale.buyer,
    isInterState: isInterStateSale(sale),
    lines: totals.lines.map((lineTotals, index) => {
      const { product, batch, quantityMilli, ratePaise } = sale.lines[index] as SaleLine;
      return {
        productId: product.id,
        batchId: batch.id,
        categoryId: product.categoryId,
        name: product.name,
        manufacturer: product.manufacturer,
        hsn: product.hsn,
        unit: product.unit,
        batchNumber: batch.batchNumber,
        expiryDate: batch.expiryDate,
        quantityMilli,
        ratePaise,
        gstRate: sale.billType === 'GST' ? product.gstRate : 0,
        isTaxInclusive: product.isTaxInclusive,
        costPaise: batch.costPaise,
        ...lineTotals,
      };
    }),
  };
}
