import type {
  BatchRecord,
  CategoryRecord,
  CustomerRecord,
  PaymentRecord,
  ProductRecord,
  ShopRecord,
  StockMovementRecord,
} from '~/shared/api';
import { createId } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

/** Fields that differ from the defaults, of which `RequiredField` must be given. */
export type Overrides<Source, RequiredField extends keyof RecordInput<Source> = never> = Partial<
  RecordInput<Source>
> &
  Pick<RecordInput<Source>, RequiredField>;

export const DEFAULT_DATE = '2027-01-11';

export function buildShop(overrides: Overrides<ShopRecord> = {}): RecordInput<ShopRecord> {
  return {
    type: 'shop',
    id: createId(),
    isDeleted: false,
    name: 'Kisan Krushi Kendra',
    phone: '+919000000001',
    gstin: '27AAPFU0939F1ZV',
    stateCode: '27',
    billPrefix: 'KK',
    address: null,
    seedLicence: null,
    fertilizerLicence: null,
    pesticideLicence: null,
    upiId: null,
    isComposition: false,
    isRoundOffEnabled: false,
    billTerms: null,
    logoFileId: null,
    signatureFileId: null,
    ...overrides,
  };
}

export function buildCategory(
  overrides: Overrides<CategoryRecord> = {}
): RecordInput<CategoryRecord> {
  return {
    type: 'category',
    id: createId(),
    isDeleted: false,
    kind: 'pesticide',
    name: null,
    ...overrides,
  };
}

export function buildProduct(
  overrides: Overrides<ProductRecord, 'categoryId'>
): RecordInput<ProductRecord> {
  return {
    type: 'product',
    id: createId(),
    isDeleted: false,
    isArchived: false,
    name: 'Imidacloprid 500 ml',
    unit: 'bottle',
    hsn: '3808',
    gstRate: 18,
    salePricePaise: 10_000,
    isTaxInclusive: false,
    lowStockLevelMilli: 5000,
    manufacturer: null,
    ...overrides,
  };
}

export function buildBatch(
  overrides: Overrides<BatchRecord, 'productId'>
): RecordInput<BatchRecord> {
  return {
    type: 'batch',
    id: createId(),
    isDeleted: false,
    batchNumber: 'IM-77',
    expiryDate: null,
    costPaise: 8000,
    mrpPaise: null,
    ...overrides,
  };
}

/** Builds a receipt into `batch`, unless `overrides` gives another reason. */
export function buildStockMovement(
  batch: RecordInput<BatchRecord>,
  overrides: Overrides<StockMovementRecord> = {}
): RecordInput<StockMovementRecord> {
  return {
    type: 'stockMovement',
    id: createId(),
    date: DEFAULT_DATE,
    productId: batch.productId,
    batchId: batch.id,
    reason: 'receipt',
    quantityMilli: 10_000,
    costPaise: batch.costPaise,
    supplier: null,
    invoiceNumber: null,
    note: null,
    ...overrides,
  };
}

export function buildCustomer(
  overrides: Overrides<CustomerRecord> = {}
): RecordInput<CustomerRecord> {
  return {
    type: 'customer',
    id: createId(),
    isDeleted: false,
    isArchived: false,
    name: 'Ramesh Patil',
    phone: '+919000000011',
    village: 'Shirur',
    stateCode: null,
    gstin: null,
    address: null,
    ...overrides,
  };
}

export function buildPayment(
  overrides: Overrides<PaymentRecord, 'customerId' | 'amountPaise'>
): RecordInput<PaymentRecord> {
  return {
    type: 'payment',
    id: createId(),
    date: DEFAULT_DATE,
    billId: null,
    mode: 'cash',
    upiReference: null,
    ...overrides,
  };
}
