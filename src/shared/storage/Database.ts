import type { DatabaseReader, IndexDefinition, TableDefinition } from './definitions';
import type { DocumentStore } from './DocumentStore';
import { Table } from './Table';

/** Tables and indexes. Changes are visible at once, and durable after `checkpoint`. */
export class Database implements DatabaseReader {
  private constructor(
    private readonly documents: DocumentStore,
    private readonly tables: Map<TableDefinition<unknown>, Table<unknown>>
  ) {}

  static async open(documents: DocumentStore, definitions: TableDefinition<unknown>[]) {
    const tables = new Map<TableDefinition<unknown>, Table<unknown>>();
    for (const definition of definitions) {
      tables.set(definition, await Table.load(documents, definition.name));
    }
    return new Database(documents, tables);
  }

  getTable<Row>(definition: TableDefinition<Row>): Table<Row> {
    const table = this.tables.get(definition);
    if (!table) throw new Error(`Table ${definition.name} is not declared by any projection`);
    return table as Table<Row>;
  }

  getRow<Row>(table: TableDefinition<Row>, id: string): Row | undefined {
    return this.getTable(table).get(id);
  }

  async readLists<Item>(index: IndexDefinition<Item>, keys: Iterable<string>) {
    const keyList = Array.from(keys);
    const documents = await this.documents.read(keyList.map((key) => getListName(index, key)));
    return new Map(
      keyList.map((key) => [key, (documents.get(getListName(index, key)) ?? []) as readonly Item[]])
    );
  }

  setList<Item>(index: IndexDefinition<Item>, key: string, items: readonly Item[]): void {
    this.documents.stage(getListName(index, key), items);
  }

  /** Stores every change since the last checkpoint, atomically. */
  checkpoint(): Promise<void> {
    for (const table of this.tables.values()) table.stageChanges(this.documents);
    return this.documents.commit();
  }
}

function getListName(index: IndexDefinition<unknown>, key: string): string {
  return `index/${index.name}/${key}`;
}
