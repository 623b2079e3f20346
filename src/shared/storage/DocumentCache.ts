/** Bounds the cache by the JSON length of its documents, as a proxy for heap size. */
const MAX_TOTAL_TEXT_LENGTH = 3_000_000;

/** A least-recently-used cache of parsed documents. */
export class DocumentCache {
  private readonly entries = new Map<string, { document: unknown; textLength: number }>();
  private totalTextLength = 0;

  get(name: string): unknown {
    const entry = this.entries.get(name);
    if (entry) this.set(name, entry.document, entry.textLength);
    return entry?.document;
  }

  set(name: string, document: unknown, textLength: number): void {
    this.delete(name);
    this.entries.set(name, { document, textLength });
    this.totalTextLength += textLength;
    for (const oldestName of this.entries.keys()) {
      if (this.totalTextLength <= MAX_TOTAL_TEXT_LENGTH) break;
      this.delete(oldestName);
    }
  }

  private delete(name: string): void {
    this.totalTextLength -= this.entries.get(name)?.textLength ?? 0;
    this.entries.delete(name);
  }
}
