import type { ShopRecord } from '~/shared/api';

export function canIssueGstBill(shop: Pick<ShopRecord, 'gstin' | 'isComposition'>): boolean {
  return shop.gstin !== null && !shop.isComposition;
}
