import type { TimelineItem } from '~/entity/ledger/core';
import { isDateInRange, sumItems, type DateRange } from '~/shared/lib';

export interface Statement {
  range: DateRange;
  /** The balance before the first day of `range`. Negative for an advance, as is `closingPaise`. */
  openingPaise: number;
  /** Oldest first. */
  items: TimelineItem[];
  debitPaise: number;
  creditPaise: number;
  closingPaise: number;
  /** True if no entry is later than `range`, so that `closingPaise` is the present outstanding. */
  isCurrent: boolean;
}

export function buildStatement(timeline: readonly TimelineItem[], range: DateRange): Statement {
  const earlierItems = timeline.filter(({ entry }) => entry.date < range.startDate);
  const items = timeline.filter(({ entry }) => isDateInRange(entry.date, range));
  const openingPaise = sumItems(earlierItems, (item) => item.changePaise);
  const debitPaise = sumItems(items, (item) => Math.max(item.changePaise, 0));
  const creditPaise = sumItems(items, (item) => Math.max(-item.changePaise, 0));
  return {
    range,
    openingPaise,
    items,
    debitPaise,
    creditPaise,
    closingPaise: openingPaise + debitPaise - creditPaise,
    isCurrent: earlierItems.length + items.length === timeline.length,
  };
}
