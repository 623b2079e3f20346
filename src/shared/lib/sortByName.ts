import { compareStrings } from './collections';

/**
 * Returns a copy of `items` by name, ignoring case. Avoids `localeCompare`, which Hermes delegates
 * to the platform on every comparison.
 */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: item.name.toLowerCase() }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ item }) => item);
}
