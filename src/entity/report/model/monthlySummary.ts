import type { ImmutableRecord, IndexDefinition } from '~/shared/storage/core';

export type Sums<Field extends string> = Record<Field, number>;

/** A UUID, and the amounts to add to its sums. An absent field is zero. */
export type SumEntry<Field extends string> = [id: string, sums: Partial<Sums<Field>>];

/** Sums by id that are stored for each month, so that a report need not read the month's bills. */
export interface MonthlySummary<Field extends string> {
  /** By `getListKey`. */
  index: IndexDefinition<SumEntry<Field>>;
  emptySums: Sums<Field>;
  listEntries(record: ImmutableRecord): SumEntry<Field>[];
}

const HEX_DIGITS = Array.from('0123456789abcdef');

/** A month is split by the first digit of `id`, so that a save rewrites only a small part of it. */
export function getListKey(monthKey: string, id: string): string {
  return `${monthKey}/${id.charAt(0)}`;
}

export function getMonthListKeys(monthKey: string): string[] {
  return HEX_DIGITS.map((digit) => getListKey(monthKey, digit));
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
