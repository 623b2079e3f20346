import type { DocumentStore } from './DocumentStore';

/** Part of the storage format: a checkpoint rewrites only the buckets that changed. */
const BUCKET_COUNT = 32;

export interface ReadonlyTable<Row> {
  get(id: string): Row | undefined;
  /** Returns all rows in no defined order. The array is the same object until a row changes. */
  list(): readonly Row[];
}

function getBucketIndex(id: string): number {
  return (id.charCodeAt(id.length - 1) + 7 * (id.charCodeAt(id.length - 2) || 0)) % BUCKET_COUNT;
}

/** An in-memory map that is stored as a fixed number of hash buckets. */
export class Table<Row> implements ReadonlyTable<Row> {
  private readonly changedBucketIndexes = new Set<number>();
  private cachedRows: Row[] | null = null;

  private constructor(
    private readonly bucketNames: string[],
    private readonly buckets: Map<string, Row>[]
  ) {}

  static async load<Row>(documents: DocumentStore, name: string): Promise<Table<Row>> {
    const bucketNames = Array.from({ length: BUCKET_COUNT }, (_, index) => `${name}/${index}`);
    const storedBuckets = await documents.read(bucketNames);
    const buckets = bucketNames.map(
      (bucketName) => new Map(storedBuckets.get(bucketName) as [string, Row][] | undefined)
    );
    return new Table(bucketNames, buckets);
  }

  get(id: string): Row | undefined {
    return this.buckets[getBucketIndex(id)]?.get(id);
  }

  list(): readonly Row[] {
    this.cachedRows ??= this.buckets.flatMap((bucket) => Array.from(bucket.values()));
    return this.cachedRows;
  }

  set(id: string, row: Row): void {
    const bucketIndex = getBucketIndex(id);
    this.buckets[bucketIndex]?.set(id, row);
    this.changedBucketIndexes.add(bucketIndex);
    this.cachedRows = null;
  }

  stageChanges(documents: DocumentStore): void {
    this.bucketNames.forEach((bucketName, bucketIndex) => {
      if (!this.changedBucketIndexes.has(bucketIndex)) return;
      documents.stage(bucketName, Array.from(this.buckets[bucketIndex] ?? []));
    });
    this.changedBucketIndexes.clear();
  }
}
