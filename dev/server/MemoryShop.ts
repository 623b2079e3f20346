import {
  syncRecordSchema,
  type PullResponse,
  type RecordRejection,
  type RejectionCode,
  type Session,
  type SyncRecord,
} from '~/shared/api';
import { createId, sumItems } from '~/shared/lib';
import { getRecordKey, isMutableRecord, type MutableRecord } from '~/shared/storage/core';

import { computeSums } from './computeSums';
import { listReferences } from './listReferences';

interface Row {
  record: SyncRecord;
  changeNumber: number;
}

/** One shop's records on the in-memory server, with the rules of push and pull. */
export class MemoryShop {
  syncEpoch = createId();
  /** In ascending order of change number. */
  private rows = new Map<string, Row>();
  private mutationIds = new Set<string>();
  private latestCursor = 0;

  constructor(private readonly pageSize: number) {}

  /** Stores all of `values`, or none and returns the rejections. */
  pushRecords(session: Session, values: unknown[]): RecordRejection[] {
    const records = values.map((value) => syncRecordSchema.safeParse(value).data);
    const pushedKeys = new Set(records.map((record) => record && getRecordKey(record)));
    const rejections = records.flatMap((record, index) => {
      const code = record ? this.findRejection(session, record, pushedKeys) : 'invalid_record';
      return code ? [{ index, id: record?.id ?? null, code }] : [];
    });
    if (rejections.length > 0) return rejections;
    for (const record of records) if (record) this.storeRecord(record);
    return [];
  }

  pullPage(since: number): Omit<PullResponse, 'members' | 'accessToken' | 'serverTime'> {
    const allRows = Array.from(this.rows.values());
    const newRows = allRows.filter((row) => row.changeNumber > since);
    const pageRows = newRows.slice(0, this.pageSize);
    const hasMore = newRows.length > pageRows.length;
    return {
      records: pageRows.map((row) => row.record),
      cursor: pageRows.at(-1)?.changeNumber ?? since,
      latestCursor: this.latestCursor,
      hasMore,
      syncEpoch: this.syncEpoch,
      ...computeSums(hasMore || pageRows.length === 0 ? [] : allRows.map((row) => row.record)),
    };
  }

  /** Returns a function that restores the present records under a new sync epoch. */
  createBackup(): () => void {
    const { latestCursor } = this;
    const rows = Array.from(this.rows);
    const mutationIds = Array.from(this.mutationIds);
    return () => {
      this.rows = new Map(rows);
      this.mutationIds = new Set(mutationIds);
      this.latestCursor = latestCursor;
      this.syncEpoch = createId();
    };
  }

  private findRejection(
    session: Session,
    record: SyncRecord,
    pushedKeys: Set<string | undefined>
  ): RejectionCode | null {
    if ('lines' in record) {
      const linesPaise = sumItems<{ amountPaise: number }>(
        record.lines,
        (line) => line.amountPaise
      );
      if (record.totalPaise !== linesPaise + record.roundOffPaise) return 'inconsistent_totals';
    }
    if (session.role === 'staff' && !this.isAllowedForStaff(session, record))
      return 'forbidden_for_role';
    const isKnown = (key: string) => this.rows.has(key) || pushedKeys.has(key);
    return listReferences(record).every(isKnown) ? null : 'missing_reference';
  }

  private isAllowedForStaff(session: Session, record: SyncRecord): boolean {
    if (record.authorId !== session.memberId) return false;
    if (record.type === 'customer') {
      return !this.rows.has(getRecordKey(record)) || this.mutationIds.has(record.mutationId);
    }
    return record.type === 'bill' || record.type === 'payment';
  }

  private storeRecord(record: SyncRecord): void {
    const key = getRecordKey(record);
    const storedRecord = this.rows.get(key)?.record;
    if (storedRecord && !isMutableRecord(record)) return;
    const winner = isMutableRecord(record) ? this.resolveConflict(record, storedRecord) : record;
    this.latestCursor += 1;
    this.rows.delete(key);
    this.rows.set(key, { record: winner, changeNumber: this.latestCursor });
  }

  /** Last write wins. A future time is clamped, and a repeated mutation is ignored. */
  private resolveConflict(record: MutableRecord, stored: SyncRecord | undefined): SyncRecord {
    if (stored && this.mutationIds.has(record.mutationId)) return stored;
    this.mutationIds.add(record.mutationId);
    const updatedAt = Math.min(
      record.updatedAt,
      Math.max(Date.now(), (stored?.updatedAt ?? 0) + 1)
    );
    const isOlder =
      stored &&
      (updatedAt < stored.updatedAt ||
        (updatedAt === stored.updatedAt && record.deviceLetter < stored.deviceLetter));
    return isOlder ? stored : { ...record, updatedAt };
  }
}
