import type { OpeningBalanceRecord } from '~/shared/api';
import { groupItems } from '~/shared/lib';

import { Allocator } from './Allocator';
import type { LedgerEntry } from './LedgerEntry';

/** The id of the opening dues among debits, or of the opening advance among credits. */
export const OPENING_BALANCE_ID = 'opening';

export type OpeningBalance = Pick<OpeningBalanceRecord, 'amountPaise' | 'date'>;

type AmountEntry = Extract<LedgerEntry, { amountPaise: number }>;

/** The effect of each type of entry on the allocations. */
export class LedgerReplay {
  readonly allocator = new Allocator();
  readonly revokedIds = new Set<string>();
  private readonly entriesByBillId: Map<string | null, LedgerEntry[]>;
  private readonly billIds: Set<string>;
  private readonly refundIds = new Set<string>();
  private itemCount = 0;

  constructor(entries: readonly LedgerEntry[]) {
    this.entriesByBillId = groupItems(entries, (entry) =>
      'billId' in entry ? entry.billId : null
    );
    this.billIds = new Set(entries.filter(({ type }) => type === 'bill').map(({ id }) => id));
  }

  addOpeningBalance({ amountPaise, date }: OpeningBalance): void {
    const side = amountPaise > 0 ? this.allocator.debits : this.allocator.credits;
    side.add({ id: OPENING_BALANCE_ID, date, sortKey: '', remainingPaise: Math.abs(amountPaise) });
  }

  applyEntry(entry: LedgerEntry): void {
    switch (entry.type) {
      case 'bill':
        this.addBill(entry);
        break;
      case 'payment':
        // An initial payment is added with its bill.
        if (entry.billId !== null && this.billIds.has(entry.billId)) return;
        this.addCredit(entry);
        break;
      case 'salesReturn':
        if (this.revokedIds.has(entry.id)) return;
        // The last return of a bill carries the round-off, which can make its total negative.
        if (entry.amountPaise < 0) this.addDebit(entry);
        else this.addCredit(entry);
        this.allocator.allocate(entry.id, entry.billId);
        break;
      case 'refund':
        this.addDebit(entry);
        this.refundIds.add(entry.id);
        this.allocateToRefund(entry.id);
        break;
      case 'paymentVoid':
        this.revokeItem(entry.paymentId);
        break;
      case 'billCancellation':
        // Pays no other bill: the freed money shows as unallocated until the next entry.
        this.cancelBill(entry.billId);
        return;
    }
    this.allocator.allocateCredits();
  }

  private addBill(bill: AmountEntry): void {
    this.addDebit(bill);
    for (const entry of this.entriesByBillId.get(bill.id) ?? []) {
      if (entry.type !== 'payment') continue;
      this.addCredit(entry);
      this.allocator.allocate(entry.id, bill.id);
    }
  }

  private cancelBill(billId: string): void {
    this.revokeItem(billId);
    for (const entry of this.entriesByBillId.get(billId) ?? []) {
      if (entry.type === 'salesReturn') this.revokeItem(entry.id);
    }
    // What was refunded for a return is no longer held, and must not be refundable again.
    for (const refundId of this.refundIds) this.allocateToRefund(refundId);
  }

  private allocateToRefund(refundId: string): void {
    for (const { id } of [...this.allocator.credits.openItems]) {
      this.allocator.allocate(id, refundId);
    }
  }

  private revokeItem(id: string): void {
    this.revokedIds.add(id);
    this.allocator.removeItem(id);
  }

  /** Debits are ordered by date, then by replay order. */
  private addDebit({ id, date, amountPaise }: AmountEntry): void {
    if (this.revokedIds.has(id)) return;
    const sortKey = date + this.createOrderKey();
    this.allocator.debits.add({ id, date, sortKey, remainingPaise: Math.abs(amountPaise) });
  }

  /** Credits are ordered by replay order alone. */
  private addCredit({ id, date, amountPaise }: AmountEntry): void {
    if (this.revokedIds.has(id)) return;
    const sortKey = this.createOrderKey();
    this.allocator.credits.add({ id, date, sortKey, remainingPaise: amountPaise });
  }

  private createOrderKey(): string {
    this.itemCount += 1;
    return String(this.itemCount).padStart(9, '0');
  }
}
