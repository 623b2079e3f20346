import type { CalendarDate } from '~/shared/lib';

/** An amount of which `remainingPaise` is not allocated: a debit's due or a credit's advance. */
export interface LedgerItem {
  id: string;
  date: CalendarDate;
  /** Items are allocated in ascending order of this key. */
  sortKey: string;
  remainingPaise: number;
}

export interface Allocation {
  creditId: string;
  debitId: string;
  amountPaise: number;
}

/** Items of one side of the ledger, with the open ones kept in allocation order. */
class ItemQueue {
  readonly itemsById = new Map<string, LedgerItem>();
  readonly openItems: LedgerItem[] = [];

  add(item: LedgerItem): void {
    this.itemsById.set(item.id, item);
    if (item.remainingPaise > 0) this.insertOpenItem(item);
  }

  adjust(id: string, deltaPaise: number): void {
    const item = this.itemsById.get(id);
    if (!item) return;
    if (item.remainingPaise === 0) this.insertOpenItem(item);
    item.remainingPaise += deltaPaise;
    if (item.remainingPaise === 0) this.openItems.splice(this.openItems.indexOf(item), 1);
  }

  remove(id: string): void {
    this.adjust(id, -(this.itemsById.get(id)?.remainingPaise ?? 0));
    this.itemsById.delete(id);
  }

  private insertOpenItem(item: LedgerItem): void {
    let index = this.openItems.length;
    while (index > 0 && item.sortKey < (this.openItems[index - 1]?.sortKey ?? '')) index -= 1;
    this.openItems.splice(index, 0, item);
  }
}

/** Matches credits to debits. */
export class Allocator {
  readonly debits = new ItemQueue();
  readonly credits = new ItemQueue();
  allocations: Allocation[] = [];

  /** Allocates as much as both items have left. Does nothing if either is absent. */
  allocate(creditId: string, debitId: string): void {
    const amountPaise = Math.min(
      this.credits.itemsById.get(creditId)?.remainingPaise ?? 0,
      this.debits.itemsById.get(debitId)?.remainingPaise ?? 0
    );
    if (amountPaise === 0) return;
    this.allocations.push({ creditId, debitId, amountPaise });
    this.credits.adjust(creditId, -amountPaise);
    this.debits.adjust(debitId, -amountPaise);
  }

  /** Fills each open debit, oldest first, from the oldest unallocated credit. */
  allocateCredits(): void {
    for (;;) {
      const credit = this.credits.openItems[0];
      const debit = this.debits.openItems[0];
      if (!credit || !debit) return;
      this.allocate(credit.id, debit.id);
    }
  }

  /** Removes the debit or credit `id`, and reverses its allocations. */
  removeItem(id: string): void {
    this.debits.remove(id);
    this.credits.remove(id);
    const isRemoved = ({ creditId, debitId }: Allocation) => creditId === id || debitId === id;
    for (const { creditId, debitId, amountPaise } of this.allocations.filter(isRemoved)) {
      this.credits.adjust(creditId, amountPaise);
      this.debits.adjust(debitId, amountPaise);
    }
    this.allocations = this.allocations.filter((allocation) => !isRemoved(allocation));
  }
}
