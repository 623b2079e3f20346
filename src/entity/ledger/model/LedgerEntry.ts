import { compareStrings, type CalendarDate } from '~/shared/lib';
import type { ImmutableRecord, RecordOfType } from '~/shared/storage/core';

type Fields<Type, Keys extends keyof RecordOfType<Type>> = Pick<RecordOfType<Type>, Keys> & {
  type: Type;
  id: string;
  date: CalendarDate;
  recordedAt: number;
};

/** The part of a record that the ledger and the timeline need. */
export type LedgerEntry =
  | (Fields<'bill', 'number' | 'billType'> & { amountPaise: number; lineCount: number })
  | (Fields<'salesReturn', 'number' | 'billId' | 'billDate'> & { amountPaise: number })
  | Fields<'payment', 'amountPaise' | 'mode' | 'billId'>
  | Fields<'refund', 'amountPaise' | 'mode'>
  | Fields<'billCancellation', 'billId' | 'billDate' | 'reason'>
  | Fields<'paymentVoid', 'paymentId' | 'paymentDate' | 'reason'>;

type LedgerRecord = Exclude<ImmutableRecord, { type: 'stockMovement' }>;

export function isLedgerRecord(record: ImmutableRecord): record is LedgerRecord {
  return record.type !== 'stockMovement';
}

export function createLedgerEntry(record: LedgerRecord): LedgerEntry {
  const commonFields = { id: record.id, date: record.date, recordedAt: record.recordedAt };
  switch (record.type) {
    case 'bill': {
      const { type, number, billType, totalPaise, lines } = record;
      return {
        type,
        ...commonFields,
        number,
        billType,
        amountPaise: totalPaise,
        lineCount: lines.length,
      };
    }
    case 'salesReturn': {
      const { type, number, billId, billDate, totalPaise } = record;
      return { type, ...commonFields, number, billId, billDate, amountPaise: totalPaise };
    }
    case 'payment': {
      const { type, amountPaise, mode, billId } = record;
      return { type, ...commonFields, amountPaise, mode, billId };
    }
    case 'refund':
      return {
        type: record.type,
        ...commonFields,
        amountPaise: record.amountPaise,
        mode: record.mode,
      };
    case 'billCancellation': {
      const { type, billId, billDate, reason } = record;
      return { type, ...commonFields, billId, billDate, reason };
    }
    case 'paymentVoid': {
      const { type, paymentId, paymentDate, reason } = record;
      return { type, ...commonFields, paymentId, paymentDate, reason };
    }
  }
}

/** Replay order: the same on every device, whatever order the records arrived in. */
export function compareLedgerEntries(left: LedgerEntry, right: LedgerEntry): number {
  return left.recordedAt - right.recordedAt || compareStrings(left.id, right.id);
}
