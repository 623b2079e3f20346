import { defineTable, type TableDefinition } from './definitions';
import type { MutableRecord, RecordOfType } from './records';
import type { ReadonlyTable } from './Table';

type MutableType = MutableRecord['type'];

/** The latest version of each mutable record, tombstones included. */
export type Catalogue = { [Type in MutableType]: ReadonlyTable<RecordOfType<Type>> };

/** Listed so that a type comes after the types that it refers to. */
export const catalogueTables: { [Type in MutableType]: TableDefinition<RecordOfType<Type>> } = {
  shop: defineTable('shop'),
  category: defineTable('category'),
  product: defineTable('product'),
  batch: defineTable('batch'),
  customer: defineTable('customer'),
  openingBalance: defineTable('openingBalance'),
};

export function getCatalogueTable(type: MutableType): TableDefinition<MutableRecord> {
  return catalogueTables[type];
}

export function isMutableType(type: string): type is MutableType {
  return type in catalogueTables;
}
