import { addCalendarDays } from '~/shared/lib';
import { filterRecordsByType, type RecordInput, type ShopStore } from '~/shared/storage/core';

import type { SeededRandom } from '../demo/SeededRandom';
import {
  buildBatch,
  buildBill,
  buildBillCancellation,
  buildCustomer,
  buildFirstLineReturn,
  buildInitialPayment,
  buildOpeningBalance,
  buildPayment,
  buildProduct,
  buildStockMovement,
} from '../factories';
import { readAllHistory } from './readAllHistory';

type ActionBuilder = (
  store: ShopStore,
  random: SeededRandom
) => RecordInput[] | Promise<RecordInput[]>;

function pickOptional<Item>(random: SeededRandom, items: readonly Item[]): Item | undefined {
  return items.length > 0 ? random.pickItem(items) : undefined;
}

const buildSale: ActionBuilder = (store, random) => {
  const batch = pickOptional(random, store.catalogue.batch.list());
  const product = batch && store.catalogue.product.get(batch.productId);
  if (!batch || !product) return [];
  const customer = pickOptional(random, store.catalogue.customer.list());
  const bill = buildBill({
    id: random.nextId(),
    shop: store.shop,
    customer,
    date: addCalendarDays(store.getToday(), -random.nextInteger(0, 2)),
    deviceLetter: store.session.deviceLetter,
    sequence: store.getNextSequence('bill'),
    lines: [{ product, batch, quantityMilli: random.nextInteger(1, 4000) }],
  });
  return !customer || random.nextBoolean(0.4) ? [bill, buildInitialPayment(bill)] : [bill];
};

const buildCollection: ActionBuilder = (store, random) => {
  const customer = pickOptional(random, store.catalogue.customer.list());
  if (!customer) return [];
  const amountPaise = random.nextInteger(1, 50_000);
  return [buildPayment({ customerId: customer.id, amountPaise, date: store.getToday() })];
};

const buildNewCustomer: ActionBuilder = (_store, random) => [
  buildCustomer({ id: random.nextId() }),
];

const buildNewProduct: ActionBuilder = (store, random) => {
  const categoryId = random.pickItem(store.catalogue.category.list()).id;
  const product = buildProduct({ id: random.nextId(), categoryId });
  const batch = buildBatch({ id: random.nextId(), productId: product.id });
  return [product, batch, buildStockMovement(batch, { date: store.getToday() })];
};

const buildCustomerEdit: ActionBuilder = (store, random) => {
  const customer = pickOptional(random, store.catalogue.customer.list());
  if (!customer) return [];
  if (random.nextBoolean(0.5)) {
    return [{ ...customer, village: random.nextId(), isDeleted: random.nextBoolean(0.2) }];
  }
  const amountPaise = random.nextInteger(-20_000, 50_000);
  return [buildOpeningBalance(customer, amountPaise, store.getToday())];
};

const buildCorrection: ActionBuilder = async (store, random) => {
  const history = await readAllHistory(store);
  const bill = pickOptional(random, filterRecordsByType(history, 'bill'));
  const payment = pickOptional(random, filterRecordsByType(history, 'payment'));
  if (!bill || !payment?.customerId) return [];
  const commonFields = { id: random.nextId(), date: store.getToday() };
  const { customerId, id: paymentId, date: paymentDate } = payment;
  const { deviceLetter } = store.session;
  return [
    random.pickItem<RecordInput>([
      buildBillCancellation(bill, commonFields),
      buildFirstLineReturn(bill, {
        ...commonFields,
        deviceLetter,
        sequence: store.getNextSequence('salesReturn'),
      }),
      { type: 'paymentVoid', ...commonFields, customerId, paymentId, paymentDate, reason: '' },
      {
        type: 'refund',
        ...commonFields,
        customerId,
        billId: null,
        billDate: null,
        amountPaise: 500,
        mode: 'cash',
      },
    ]),
  ];
};

const STAFF_ACTIONS = [buildSale, buildSale, buildSale, buildCollection, buildNewCustomer];
const OWNER_ACTIONS = [
  ...STAFF_ACTIONS,
  buildNewProduct,
  buildCustomerEdit,
  buildCustomerEdit,
  buildCorrection,
  buildCorrection,
];

/** Returns the records of one user action that the signed-in member's role allows. */
export const buildRandomAction: ActionBuilder = (store, random) =>
  random.pickItem(store.isOwner ? OWNER_ACTIONS : STAFF_ACTIONS)(store, random);
