/** Names a map from id to `Row` that is loaded at start-up and read synchronously. */
export interface TableDefinition<Row> {
  readonly name: string;
  /** Carries the row type only; never set. */
  readonly rowType?: Row;
}

/** Names a map from key to a list of `Item`, each list read on demand. */
export interface IndexDefinition<Item> {
  readonly name: string;
  /** Carries the item type only; never set. */
  readonly itemType?: Item;
}

export function defineTable<Row>(name: string): TableDefinition<Row> {
  return { name };
}

export function defineIndex<Item>(name: string): IndexDefinition<Item> {
  return { name };
}

/** Read access to tables and indexes, shared by the store and its transactions. */
export interface DatabaseReader {
  getRow<Row>(table: TableDefinition<Row>, id: string): Row | undefined;
  /** Returns a list for each of `keys`; the list of an unknown key is empty. */
  readLists<Item>(
    index: IndexDefinition<Item>,
    keys: Iterable<string>
  ): Promise<Map<string, readonly Item[]>>;
}

export async function readList<Item>(
  reader: DatabaseReader,
  index: IndexDefinition<Item>,
  key: string
): Promise<readonly Item[]> {
  return (await reader.readLists(index, [key])).get(key) ?? [];
}
