import { getOrCreate } from '~/shared/lib';
import type { Database } from './Database';
import type { DatabaseReader, IndexDefinition, TableDefinition } from './definitions';

/** Collects changes without touching the database, so that a failure midway changes nothing. */
export class Transaction implements DatabaseReader {
  private readonly rowsByTable = new Map<TableDefinition<unknown>, Map<string, unknown>>();
  private readonly listsByIndex = new Map<
    IndexDefinition<unknown>,
    Map<string, readonly unknown[]>
  >();

  constructor(private readonly database: Database) {}

  get hasChanges(): boolean {
    return this.rowsByTable.size > 0 || this.listsByIndex.size > 0;
  }

  getRow<Row>(table: TableDefinition<Row>, id: string): Row | undefined {
    const changedRow = this.rowsByTable.get(table)?.get(id) as Row | undefined;
    return changedRow ?? this.database.getRow(table, id);
  }

  setRow<Row>(table: TableDefinition<Row>, id: string, row: Row): void {
    getOrCreate(this.rowsByTable, table, () => new Map()).set(id, row);
  }

  async readLists<Item>(index: IndexDefinition<Item>, keys: Iterable<string>) {
    const lists = await this.database.readLists(index, keys);
    for (const [key, items] of this.listsByIndex.get(index) ?? []) {
      if (lists.has(key)) lists.set(key, items as readonly Item[]);
    }
    return lists;
  }

  setList<Item>(index: IndexDefinition<Item>, key: string, items: readonly Item[]): void {
    getOrCreate(this.listsByIndex, index, () => new Map()).set(key, items);
  }

  async appendItems<Item>(index: IndexDefinition<Item>, itemsByKey: Map<string, Item[]>) {
    for (const [key, items] of await this.readLists(index, itemsByKey.keys())) {
      this.setList(index, key, items.concat(itemsByKey.get(key) ?? []));
    }
  }

  /** Applies the changes to the database's memory. Synchronous, so it cannot be interrupted. */
  publish(): void {
    for (const [definition, rows] of this.rowsByTable) {
      const table = this.database.getTable(definition);
      for (const [id, row] of rows) table.set(id, row);
    }
    for (const [index, lists] of this.listsByIndex) {
      for (const [key, items] of lists) this.database.setList(index, key, items);
    }
  }
}
