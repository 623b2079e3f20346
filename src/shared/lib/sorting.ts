import { compareStrings } from './collections';

/** Returns a sorted copy. Avoids `localeCompare`, a native call for each comparison on Hermes. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, sortKey: getKey(item) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ item }) => item);
}

/** Returns a copy of `items` by name, ignoring case. */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return sortByKey(items, (item) => item.name.toLowerCase());
}
