import { getOrCreate, parsePhone } from '~/shared/lib';

import { createTextKeys, createWordKeys, splitIntoWords, type SearchKeys } from './searchKeys';

interface IndexEntry<Item> extends SearchKeys {
  item: Item;
}

/**
 * Finds items by word prefix, across Devanagari and Latin and their common spellings. Nothing is
 * indexed before the first query, and each distinct text is normalised once.
 */
export class SearchIndex<Item> {
  private readonly entriesByList = new WeakMap<readonly Item[], IndexEntry<Item>[]>();
  private readonly keysByText = new Map<string, SearchKeys>();
  private readonly keysByWord = new Map<string, SearchKeys>();

  constructor(private readonly getFields: (item: Item) => readonly (string | null)[]) {}

  /**
   * Returns the `items` that match every word of `query`: those spelled as typed, then those that
   * sound alike, each group in the order of `items`. Pass the same array until an item changes.
   */
  search(items: readonly Item[], query: string): readonly Item[] {
    const terms = splitIntoWords(parsePhone(query) ?? query).map(createWordKeys);
    if (terms.length === 0) return items;

    let entries = getOrCreate(this.entriesByList, items, () => this.createEntries(items));
    const phoneticMatches = new Set<IndexEntry<Item>>();
    for (const { romanized, phonetic } of terms) {
      entries = entries.filter((entry) => {
        if (entry.romanized.includes(romanized)) return true;
        if (!entry.phonetic.includes(phonetic)) return false;
        phoneticMatches.add(entry);
        return true;
      });
    }
    return entries
      .filter((entry) => !phoneticMatches.has(entry))
      .concat(entries.filter((entry) => phoneticMatches.has(entry)))
      .map((entry) => entry.item);
  }

  private createEntries(items: readonly Item[]): IndexEntry<Item>[] {
    const getWordKeys = (word: string) => getOrCreate(this.keysByWord, word, createWordKeys);
    const createKeys = (text: string) => createTextKeys(text, getWordKeys);
    return items.map((item) => {
      const text = this.getFields(item).join(' ');
      const { romanized, phonetic } = getOrCreate(this.keysByText, text, createKeys);
      return { item, romanized, phonetic };
    });
  }
}
