import { findMember } from '~/entity/member/core';
import type { Member } from '~/shared/api';
import { groupItems, type CalendarDate } from '~/shared/lib';
import { readHistoryDay, type ImmutableRecord, type ShopStore } from '~/shared/storage/core';

import { computeCounterTotals, type CounterTotals } from '../model/daySummary';

export interface MemberTotals extends CounterTotals {
  memberId: string;
  /** Undefined for an author whom the server no longer lists. */
  member: Member | undefined;
}

export interface DaySummary {
  totals: CounterTotals;
  /** The most cash first. */
  members: MemberTotals[];
}

const COUNTER_TYPES: ImmutableRecord['type'][] = ['bill', 'salesReturn', 'payment', 'refund'];

export async function readDaySummary(store: ShopStore, date: CalendarDate): Promise<DaySummary> {
  const day = await readHistoryDay(store, date);
  const records = day.records.filter(
    ({ id, type }) => COUNTER_TYPES.includes(type) && !day.revokedIds.has(id)
  );
  const members = Array.from(groupItems(records, ({ authorId }) => authorId))
    .map(([memberId, memberRecords]) => ({
      memberId,
      member: findMember(store, memberId),
      ...computeCounterTotals(memberRecords),
    }))
    .sort((left, right) => right.drawerPaise - left.drawerPaise);
  return { totals: computeCounterTotals(records), members };
}
