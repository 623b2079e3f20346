import { Mutex } from 'async-mutex';

import { readTexts, writeTexts } from './chunkedText';
import { DocumentCache } from './DocumentCache';
import type { Journal } from './Journal';

/** AsyncStorage on iOS keeps all values up to 1,024 characters in one file, rewritten whole. */
const MIN_TEXT_LENGTH = 1025;

/** Named JSON documents of any size. Writes are staged in memory until `commit`. */
export class DocumentStore {
  private readonly stagedDocuments = new Map<string, unknown>();
  private readonly cache = new DocumentCache();
  /** Keeps a read from seeing the chunks of two versions of a document. */
  private readonly storageMutex = new Mutex();

  constructor(private readonly journal: Journal) {}

  /** Returns each of `names` that exists. Callers must not mutate the documents. */
  async read(names: readonly string[]): Promise<Map<string, unknown>> {
    const documents = new Map<string, unknown>();
    const uncachedNames: string[] = [];
    for (const name of names) {
      const document = this.stagedDocuments.get(name) ?? this.cache.get(name);
      if (document === undefined) uncachedNames.push(name);
      else documents.set(name, document);
    }
    if (uncachedNames.length === 0) return documents;
    return this.storageMutex.runExclusive(async () => {
      for (const [name, text] of await readTexts(this.journal, uncachedNames)) {
        const document: unknown = JSON.parse(text);
        this.cache.set(name, document, text.length);
        documents.set(name, document);
      }
      return documents;
    });
  }

  /** Returns the stored JSON of each of `names` that exists, for a caller that parses it later. */
  readCommittedTexts(names: string[]): Promise<Map<string, string>> {
    return this.storageMutex.runExclusive(() => readTexts(this.journal, names));
  }

  /** Must not be called during `commit`; `ShopStore` serialises the two. */
  stage(name: string, document: unknown): void {
    this.stagedDocuments.set(name, document);
  }

  /** Stores all staged documents atomically. After a failure they stay staged. */
  async commit(): Promise<void> {
    if (this.stagedDocuments.size === 0) return;
    await this.storageMutex.runExclusive(async () => {
      const texts = new Map<string, string>();
      for (const [name, document] of this.stagedDocuments) {
        texts.set(name, JSON.stringify(document).padEnd(MIN_TEXT_LENGTH));
      }
      await writeTexts(this.journal, texts);
      for (const [name, text] of texts) {
        this.cache.set(name, this.stagedDocuments.get(name), text.length);
      }
      this.stagedDocuments.clear();
    });
  }
}
