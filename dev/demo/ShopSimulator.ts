import type {
  BillRecord,
  CategoryRecord,
  CustomerRecord,
  ProductRecord,
  ShopRecord,
} from '~/shared/api';
import type { CalendarDate } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

import {
  buildBill,
  buildBillCancellation,
  buildInitialPayment,
} from '../factories/buildBillRecords';
import { buildOpeningBalance } from '../factories/buildOpeningBalance';
import { buildFirstLineReturn } from '../factories/buildSalesReturn';
import { buildPayment } from '../factories/buildRecords';
import { generateCustomer, generateProduct } from './generateCatalogue';
import { Inventory } from './Inventory';
import type { SeededRandom } from './SeededRandom';

type Bill = RecordInput<BillRecord>;

/** Concentrates business on the first customers and products, which gives a few large accounts. */
const CUSTOMER_SKEW = 2;
const PRODUCT_SKEW = 2.5;

/** Simulates a shop's sales, payments and corrections, and passes each record to `addRecord`. */
export class ShopSimulator {
  private readonly inventory: Inventory;
  private readonly products: RecordInput<ProductRecord>[] = [];
  private readonly customers: RecordInput<CustomerRecord>[] = [];
  private readonly outstandingByCustomerId = new Map<string | null, number>();
  private readonly lastSequenceBySeries = new Map<string, number>();
  private readonly returnableBills: Bill[] = [];

  constructor(
    private readonly random: SeededRandom,
    private readonly shop: RecordInput<ShopRecord>,
    private readonly addRecord: (input: RecordInput) => void
  ) {
    this.inventory = new Inventory(random, addRecord);
  }

  addProduct(categories: RecordInput<CategoryRecord>[], date: CalendarDate): void {
    const product = generateProduct(this.random, categories, this.products.length);
    this.products.push(product);
    this.addRecord(product);
    this.inventory.allocateStock(product, 0, date);
  }

  addCustomer(date: CalendarDate): void {
    const customer = generateCustomer(this.random, this.customers.length);
    this.customers.push(customer);
    this.addRecord(customer);
    if (!this.random.nextBoolean(0.2)) return;
    const amountPaise = this.random.nextInteger(-2, 20) * 50_000;
    this.addRecord(buildOpeningBalance(customer, amountPaise, date));
    this.changeOutstanding(customer.id, amountPaise);
  }

  sellGoods(date: CalendarDate, deviceLetter: string, paidNowProbability: number): void {
    const { random } = this;
    const isPaidNow = random.nextBoolean(paidNowProbability);
    const isWalkIn = isPaidNow && random.nextBoolean(0.4);
    const customer = isWalkIn ? undefined : random.pickItem(this.customers, CUSTOMER_SKEW);
    const lineCount = random.pickItem([1, 1, 2, 2, 3, 4]);
    const products = new Set(
      Array.from({ length: lineCount }, () => random.pickItem(this.products, PRODUCT_SKEW))
    );
    const bill = buildBill({
      id: random.nextId(),
      date,
      deviceLetter,
      sequence: this.allocateSequence(deviceLetter),
      shop: this.shop,
      customer,
      billType: random.nextBoolean(0.78) ? 'GST' : 'NON_GST',
      discountPaise: random.nextBoolean(0.1) ? random.nextInteger(1, 10) * 1000 : 0,
      previousBalancePaise: customer ? this.getOutstanding(customer.id) : 0,
      lines: Array.from(products, (product) => {
        const quantityMilli = random.pickItem([1, 1, 1, 2, 2, 3, 5]) * 1000;
        return {
          product,
          quantityMilli,
          batch: this.inventory.allocateStock(product, quantityMilli, date),
        };
      }),
    });
    this.addRecord(bill);
    this.changeOutstanding(bill.customerId, bill.totalPaise);
    if (isPaidNow) this.payBill(bill, isWalkIn || random.nextBoolean(0.7));
    if (customer && bill.lines.length > 1 && random.nextBoolean(0.03))
      this.returnableBills.push(bill);
  }

  /** Collects most or all of a customer's dues. One payment in 100 is voided. */
  collectPayment(date: CalendarDate): void {
    const { random } = this;
    const candidates = Array.from({ length: 4 }, () =>
      random.pickItem(this.customers, CUSTOMER_SKEW)
    );
    const customer = candidates.find(({ id }) => this.getOutstanding(id) > 0);
    const customerId = (customer ?? random.pickItem(this.customers)).id;
    const duePaise = Math.max(this.getOutstanding(customerId), 20_000);
    const amountPaise = random.nextBoolean(0.6) ? duePaise : Math.ceil(duePaise / 15_000) * 10_000;
    const payment = buildPayment({
      id: random.nextId(),
      customerId,
      date,
      amountPaise,
      mode: this.pickMode(),
    });
    this.addRecord(payment);
    if (random.nextBoolean(0.99)) return this.changeOutstanding(customerId, -amountPaise);
    const target = { paymentId: payment.id, paymentDate: date, customerId };
    this.addRecord({
      type: 'paymentVoid',
      id: random.nextId(),
      date,
      ...target,
      reason: 'चुकीची रक्कम',
    });
  }

  /** Cancels each bill in `returnableBills`, returns its first line, or both. */
  correctBills(date: CalendarDate, deviceLetter: string): void {
    for (const bill of this.returnableBills.splice(0)) {
      const returnedPaise = this.random.nextBoolean(0.6)
        ? this.returnFirstLine(bill, date, deviceLetter)
        : 0;
      if (returnedPaise > 0 && this.random.nextBoolean(0.9)) {
        this.refundAdvance(bill, date);
        continue;
      }
      this.addRecord(
        buildBillCancellation(bill, { id: this.random.nextId(), date, reason: 'चुकीचा माल' })
      );
      this.changeOutstanding(bill.customerId, returnedPaise - bill.totalPaise);
    }
  }

  private payBill(bill: Bill, isInFull: boolean): void {
    const amountPaise = isInFull ? bill.totalPaise : Math.ceil(bill.totalPaise / 20_000) * 10_000;
    this.addRecord(
      buildInitialPayment(bill, { id: this.random.nextId(), amountPaise, mode: this.pickMode() })
    );
    this.changeOutstanding(bill.customerId, -amountPaise);
  }

  private returnFirstLine(bill: Bill, date: CalendarDate, deviceLetter: string): number {
    const sequence = this.allocateSequence(`${deviceLetter}-R`);
    const salesReturn = buildFirstLineReturn(bill, {
      id: this.random.nextId(),
      date,
      deviceLetter,
      sequence,
    });
    this.addRecord(salesReturn);
    this.changeOutstanding(bill.customerId, -salesReturn.totalPaise);
    return salesReturn.totalPaise;
  }

  private refundAdvance(
    { id: billId, date: billDate, customerId }: Bill,
    date: CalendarDate
  ): void {
    const amountPaise = -this.getOutstanding(customerId);
    if (amountPaise <= 0) return;
    const id = this.random.nextId();
    this.addRecord({
      type: 'refund',
      id,
      date,
      customerId,
      billId,
      billDate,
      amountPaise,
      mode: 'cash',
    });
    this.changeOutstanding(customerId, amountPaise);
  }

  private pickMode() {
    return this.random.nextBoolean(0.6) ? 'cash' : 'upi';
  }

  private allocateSequence(series: string): number {
    const sequence = (this.lastSequenceBySeries.get(series) ?? 0) + 1;
    this.lastSequenceBySeries.set(series, sequence);
    return sequence;
  }

  private getOutstanding(customerId: string | null): number {
    return this.outstandingByCustomerId.get(customerId) ?? 0;
  }

  private changeOutstanding(customerId: string | null, deltaPaise: number): void {
    this.outstandingByCustomerId.set(customerId, this.getOutstanding(customerId) + deltaPaise);
  }
}
