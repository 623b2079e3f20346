import { readBill, readRecentBills } from '~/entity/bill/core';
import { evaluateDraft, saveBill, type BillDraft } from '~/entity/bill-draft/core';
import { saveCustomer } from '~/entity/customer/core';
import {
  cancelBill,
  readRefundablePaise,
  savePayment,
  saveRefund,
  voidPayment,
} from '~/entity/ledger/core';
import { addStock, adjustStock, getBatchStock, saveProduct } from '~/entity/product/core';
import { listRemainingQuantities, saveSalesReturn } from '~/entity/sales-return/core';
import { updateShop } from '~/entity/shop/core';
import { zGstRate } from '~/shared/api';
import {
  formatAmountInput,
  formatQuantity,
  MAX_AMOUNT_PAISE,
  MAX_BATCH_NUMBER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY_MILLI,
} from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import type { SeededRandom } from '../demo/SeededRandom';
import { buildDraft, buildDraftLine } from '../factories';

type Action = (store: ShopStore, random: SeededRandom) => Promise<unknown>;

const TEXT_PARTS = ['पाटील', '🌾', '\ud83c', '\udf3e', '\0', '\n', '\u2028', '"', '\\', '<b>', 'a'];

function generateText(random: SeededRandom, maxLength = MAX_NAME_LENGTH): string {
  const partCount = random.pickItem([1, 3, maxLength]);
  const parts = Array.from({ length: partCount }, () => random.pickItem(TEXT_PARTS));
  return parts.join('').slice(0, maxLength);
}

/** Returns 1 to `maximum`, log-uniformly distributed and biased towards both limits. */
function generateInteger(random: SeededRandom, maximum: number): number {
  if (random.nextBoolean(0.2)) return random.pickItem([1, maximum]);
  return Math.ceil(maximum ** random.nextFraction());
}

const addCustomer: Action = (store, random) =>
  saveCustomer(
    store,
    {
      name: generateText(random),
      village: generateText(random),
      stateCode: random.pickItem([null, '29']),
    },
    { openingBalancePaise: store.isOwner ? -generateInteger(random, MAX_AMOUNT_PAISE) : undefined }
  );

const addProduct: Action = async (store, random) => {
  const productId = await saveProduct(store, {
    name: generateText(random),
    manufacturer: generateText(random),
    categoryId: random.pickItem(store.catalogue.category.list()).id,
    unit: 'kg',
    hsn: null,
    gstRate: random.pickItem(zGstRate.options).value,
    isTaxInclusive: random.nextBoolean(0.5),
    salePricePaise: generateInteger(random, MAX_AMOUNT_PAISE),
    lowStockLevelMilli: generateInteger(random, MAX_QUANTITY_MILLI),
  });
  await addStock(store, {
    productId,
    batchNumber: generateText(random, MAX_BATCH_NUMBER_LENGTH),
    expiryDate: null,
    costPaise: generateInteger(random, MAX_AMOUNT_PAISE),
    mrpPaise: null,
    quantityMilli: MAX_QUANTITY_MILLI,
    supplier: generateText(random),
    invoiceNumber: null,
  });
};

const addBill: Action = async (store, random) => {
  const lines = Array.from({ length: random.pickItem([1, 2, 5]) }, () =>
    buildDraftLine(random.pickItem(store.catalogue.batch.list()), {
      quantityText: formatQuantity(
        generateInteger(random, random.pickItem([9999, MAX_QUANTITY_MILLI]))
      ),
      rateText: formatAmountInput(
        generateInteger(random, random.pickItem([9999, MAX_AMOUNT_PAISE])) - 1
      ),
    })
  );
  const customerId = random.pickItem([null, random.pickItem(store.catalogue.customer.list()).id]);
  const billType = random.pickItem(['GST', 'NON_GST'] as const);
  const fullPriceDraft = buildDraft(store, lines, { customerId, billType });
  const grossPaise = Math.min(evaluateDraft(store, fullPriceDraft).grossPaise, MAX_AMOUNT_PAISE);
  const draft: BillDraft = {
    ...fullPriceDraft,
    discountPaise: generateInteger(random, grossPaise + 1) - 1,
    payment: {
      amountPaise: customerId ? random.pickItem([null, 0, 1]) : null,
      mode: random.pickItem(['cash', 'upi', 'split'] as const),
      splitCashPaise: generateInteger(random, 9999),
      upiReference: generateText(random),
    },
  };
  const { lineIssues, billIssues } = evaluateDraft(store, draft);
  if (lineIssues.size === 0 && billIssues.length === 0) await saveBill(store, draft);
};

const addPayment: Action = async (store, random) => {
  const payment = {
    customerId: random.pickItem(store.catalogue.customer.list()).id,
    amountPaise: generateInteger(random, MAX_AMOUNT_PAISE),
    mode: 'upi' as const,
    upiReference: generateText(random),
    date: store.getToday(),
  };
  const id = await savePayment(store, payment);
  if (store.isOwner && random.nextBoolean(0.5)) {
    await voidPayment(store, { ...payment, id }, generateText(random, MAX_NOTE_LENGTH));
  }
};

const correctBill: Action = async (store, random) => {
  const entries = await readRecentBills(store, 3);
  const details = entries.length > 0 && (await readBill(store, random.pickItem(entries).bill));
  if (!details || details.isCancelled) return;
  const { bill, returns } = details;
  const quantitiesMilli = listRemainingQuantities(bill, returns).map((remainingMilli) =>
    remainingMilli > 0
      ? random.pickItem([remainingMilli, generateInteger(random, remainingMilli)])
      : 0
  );
  if (quantitiesMilli.some(Boolean)) {
    await saveSalesReturn(store, { billKey: bill, quantitiesMilli, refundMode: 'cash' });
  }
  if (random.nextBoolean(0.7)) return;
  await cancelBill(store, bill, generateText(random, MAX_NOTE_LENGTH));
  const source = { customerId: bill.customerId, bill };
  const amountPaise = Math.min(await readRefundablePaise(store, source), MAX_AMOUNT_PAISE);
  if (amountPaise > 0) await saveRefund(store, source, { amountPaise, mode: 'cash' });
};

const removeStock: Action = async (store, random) => {
  const { id } = random.pickItem(store.catalogue.batch.list());
  const stockMilli = Math.min(getBatchStock(store, id), MAX_QUANTITY_MILLI);
  if (stockMilli <= 0) return;
  const note = generateText(random, MAX_NOTE_LENGTH);
  const quantityMilli = generateInteger(random, stockMilli);
  await adjustStock(store, id, { reason: 'damaged', quantityMilli, note });
};

const editShop: Action = (store, random) =>
  updateShop(store, {
    billTerms: generateText(random, MAX_NOTE_LENGTH),
    isRoundOffEnabled: random.nextBoolean(0.5),
  });

const STAFF_ACTIONS = [addBill, addBill, addBill, addPayment, addCustomer];
const OWNER_ACTIONS = [
  ...STAFF_ACTIONS,
  correctBill,
  correctBill,
  addProduct,
  removeStock,
  editShop,
];

/** Adds the customer and the stocked product that `runUserAction` needs. */
export async function prepareShop(store: ShopStore, random: SeededRandom): Promise<void> {
  await addCustomer(store, random);
  await addProduct(store, random);
}

/** Runs one action through the functions that the screens call, with input at every limit. */
export async function runUserAction(store: ShopStore, random: SeededRandom): Promise<void> {
  await random.pickItem(store.isOwner ? OWNER_ACTIONS : STAFF_ACTIONS)(store, random);
}
