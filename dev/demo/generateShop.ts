import {
  zCategoryKind,
  type CategoryRecord,
  type Session,
  type ShopRecord,
  type SyncRecord,
} from '~/shared/api';
import { addCalendarDays, sumItems, type CalendarDate } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

import { buildCategory, buildShop, DEFAULT_DATE } from '../factories/buildRecords';
import { DEMO_SHOP_DETAILS } from './demoNames';
import { SeededRandom } from './SeededRandom';
import { ShopSimulator } from './ShopSimulator';

/** Relative business by month, January first: peaks at kharif and rabi sowing. */
const MONTH_WEIGHTS = [3, 2, 2, 2, 5, 12, 10, 6, 4, 7, 6, 4];
const BUSINESS_DAY_MILLISECONDS = 10 * 60 * 60 * 1000;
/** The share of `paymentCount` that is paid with a bill; the rest is collected later. */
const PAID_NOW_SHARE = 0.6;

type Author = Pick<Session, 'memberId' | 'deviceLetter'>;

export interface ShopSize {
  billCount: number;
  /** Approximate. */
  paymentCount: number;
  customerCount: number;
  productCount: number;
  dayCount: number;
}

interface GenerateShopOptions extends ShopSize {
  seed: number;
  endDate?: CalendarDate;
  /** Records of an existing shop. They are yielded again, as the first records. */
  shop?: RecordInput<ShopRecord>;
  categories?: RecordInput<CategoryRecord>[];
  /** The owner, then any staff, who share the billing. */
  authors?: [Author, ...Author[]];
}

export const SMALL_SHOP: ShopSize = {
  billCount: 1000,
  paymentCount: 600,
  customerCount: 100,
  productCount: 60,
  dayCount: 180,
};
export const LARGE_SHOP: ShopSize = {
  billCount: 100_000,
  paymentCount: 60_000,
  customerCount: 5000,
  productCount: 1500,
  dayCount: 1826,
};

/** Yields a shop's records in the order of their creation: the catalogue, then each day. */
function* generateShopDays(options: GenerateShopOptions): Generator<SyncRecord[]> {
  const { seed, billCount, paymentCount, dayCount, endDate = DEFAULT_DATE } = options;
  const random = new SeededRandom(seed);
  const {
    shop = buildShop({ id: random.nextId(), ...DEMO_SHOP_DETAILS }),
    categories = zCategoryKind.options.map((kind) => buildCategory({ id: random.nextId(), kind })),
    authors = [{ memberId: random.nextId(), deviceLetter: 'O' }],
  } = options;
  const [owner] = authors;
  const dates = Array.from({ length: dayCount }, (_, index) =>
    addCalendarDays(endDate, index + 1 - dayCount)
  );
  const firstDate = dates[0] ?? endDate;

  let author = owner;
  const entries: { input: RecordInput; author: Author }[] = [];
  const simulator = new ShopSimulator(random, shop, (input) => entries.push({ input, author }));
  const flushRecords = (date: CalendarDate) => addMetadata(random, date, entries.splice(0));

  entries.push(...[shop, ...categories].map((input) => ({ input, author })));
  for (let index = 0; index < options.productCount; index += 1)
    simulator.addProduct(categories, firstDate);
  for (let index = 0; index < options.customerCount; index += 1) simulator.addCustomer(firstDate);
  yield flushRecords(addCalendarDays(firstDate, -1));

  const paidNowProbability = Math.min(1, (paymentCount * PAID_NOW_SHARE) / billCount);
  const collectionProbability = (paymentCount * (1 - PAID_NOW_SHARE)) / billCount;
  // `endDate` has the maximum weight, so that the totals on Home are not zero.
  const getDateWeight = (date: CalendarDate) =>
    date === endDate ? Math.max(...MONTH_WEIGHTS) : getMonthWeight(date);
  const totalWeight = sumItems(dates, getDateWeight);
  let elapsedWeight = 0;
  let generatedBillCount = 0;
  for (const date of dates) {
    author = owner;
    simulator.correctBills(date, owner.deviceLetter);
    elapsedWeight += getDateWeight(date);
    for (
      ;
      generatedBillCount < Math.round((billCount * elapsedWeight) / totalWeight);
      generatedBillCount += 1
    ) {
      author = random.pickItem(authors, 2);
      simulator.sellGoods(date, author.deviceLetter, paidNowProbability);
      if (random.nextBoolean(collectionProbability)) simulator.collectPayment(date);
    }
    yield flushRecords(date);
  }
}

export function generateShop(options: GenerateShopOptions): SyncRecord[] {
  return Array.from(generateShopDays(options)).flat();
}

function getMonthWeight(date: CalendarDate): number {
  return MONTH_WEIGHTS[Number(date.slice(5, 7)) - 1] ?? 1;
}

/** Spreads `entries` over the business hours of `date`. */
function addMetadata(
  random: SeededRandom,
  date: CalendarDate,
  entries: { input: RecordInput; author: Author }[]
): SyncRecord[] {
  const openingTime = Date.parse(`${date}T08:00:00+05:30`);
  return entries.map(({ input, author: { memberId, deviceLetter } }, index) => {
    const updatedAt =
      openingTime + Math.floor((BUSINESS_DAY_MILLISECONDS * index) / entries.length);
    const metadata = { authorId: memberId, deviceLetter, updatedAt };
    return 'isDeleted' in input
      ? { ...input, ...metadata, mutationId: random.nextId() }
      : { ...input, ...metadata, recordedAt: updatedAt };
  });
}
