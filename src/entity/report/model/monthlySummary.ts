import type { ImmutableRecord, IndexDefinition } from '~/shared/storage/core';

export type Sums<Field extends string> = Record<Field, number>;

/** An id, and the amounts to add to its sums. An absent field is zero. */
export type SumEntry<Field extends string> = [id: string, sums: Partial<Sums<Field>>];

/** Sums by id that are stored for each month, so that a report need not read the month's bills. */
export interface MonthlySummary<Field extends string> {
  /** By `YYYY-MM`. */
  index: IndexDefinition<SumEntry<Field>>;
  emptySums: Sums<Field>;
  listEntries(record: ImmutableRecord): SumEntry<Field>[];
}

/** Adds `entries`, multiplied by `sign`, to `sumsById`. Never mutates a stored sums object. */
export function addEntries<Field extends string>(
  sumsById: Map<string, Partial<Sums<Field>>>,
  entries: readonly SumEntry<Field>[],
  sign: 1 | -1 = 1
): void {
  for (const [id, amounts] of entries) {
    const sums: Partial<Sums<Field>> = { ...sumsById.get(id) };
    for (const field in amounts) sums[field] = (sums[field] ?? 0) + sign * (amounts[field] ?? 0);
    sumsById.set(id, sums);
  }
}
