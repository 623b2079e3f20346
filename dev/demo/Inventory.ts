import type { BatchRecord, ProductRecord } from '~/shared/api';
import { addCalendarDays, type CalendarDate } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

import { buildBatch, buildStockMovement } from '../factories/buildRecords';
import type { SeededRandom } from './SeededRandom';

type Product = RecordInput<ProductRecord>;

interface OpenBatch {
  batch: RecordInput<BatchRecord>;
  stockMilli: number;
}

/** Keeps one sellable batch of each product, receiving stock and writing it off as needed. */
export class Inventory {
  private readonly batchesByProductId = new Map<string, OpenBatch>();

  constructor(
    private readonly random: SeededRandom,
    private readonly addRecord: (input: RecordInput) => void
  ) {}

  /** Returns a batch that has `quantityMilli` on `date`, and deducts that quantity from it. */
  allocateStock(
    product: Product,
    quantityMilli: number,
    date: CalendarDate
  ): RecordInput<BatchRecord> {
    let openBatch = this.batchesByProductId.get(product.id);
    if (!openBatch || (openBatch.batch.expiryDate ?? date) < date) {
      if (openBatch?.stockMilli) this.moveStock(openBatch, -openBatch.stockMilli, date);
      openBatch = this.createBatch(product, date);
    }
    if (openBatch.stockMilli <= quantityMilli) {
      this.moveStock(openBatch, quantityMilli + this.random.nextInteger(2, 8) * 10_000, date);
    }
    openBatch.stockMilli -= quantityMilli;
    return openBatch.batch;
  }

  private createBatch(product: Product, date: CalendarDate): OpenBatch {
    const batch = buildBatch({
      id: this.random.nextId(),
      productId: product.id,
      batchNumber: `L${date.slice(2, 4)}-${this.random.nextInteger(1000, 9999)}`,
      expiryDate: addCalendarDays(date, this.random.nextInteger(170, 720)),
      costPaise: Math.round(product.salePricePaise * 0.0082) * 100,
      mrpPaise: product.isTaxInclusive
        ? product.salePricePaise
        : Math.ceil(product.salePricePaise * 0.013) * 100,
    });
    this.addRecord(batch);
    const openBatch = { batch, stockMilli: 0 };
    this.batchesByProductId.set(product.id, openBatch);
    return openBatch;
  }

  private moveStock(openBatch: OpenBatch, quantityMilli: number, date: CalendarDate): void {
    const receipt = {
      supplier: 'Demo Distributors',
      invoiceNumber: `D-${this.random.nextInteger(100, 9999)}`,
    };
    const details = quantityMilli > 0 ? receipt : ({ reason: 'expired', costPaise: null } as const);
    this.addRecord(
      buildStockMovement(openBatch.batch, {
        id: this.random.nextId(),
        date,
        quantityMilli,
        ...details,
      })
    );
    openBatch.stockMilli += quantityMilli;
  }
}
