import type { DocumentStore } from './DocumentStore';

/** Part of the storage format: a checkpoint rewrites only the buckets that changed. */
const BUCKET_COUNT = 32;
const BUCKET_INDEXES = Array.from({ length: BUCKET_COUNT }, (_, index) => index);

export interface ReadonlyTable<Row> {
  /** Increases with each change of a row. */
  readonly version: number;
  get(id: string): Row | undefined;
  /** Returns all rows in no defined order. The array is the same object until a row changes. */
  list(): readonly Row[];
  /** Returns the ids of the rows that changed since the table had `version`. */
  listChangedIds(version: number): string[];
}

function getBucketIndex(id: string): number {
  return (id.charCodeAt(id.length - 1) + 7 * (id.charCodeAt(id.length - 2) || 0)) % BUCKET_COUNT;
}

function getBucketName(tableName: string, bucketIndex: number): string {
  return `table/${tableName}/${bucketIndex}`;
}

/** An in-memory map that is stored as hash buckets. A bucket is parsed when it is first used. */
export class Table<Row> implements ReadonlyTable<Row> {
  version = 0;
  private readonly buckets: (Map<string, Row> | undefined)[] = [];
  private readonly versionByChangedId = new Map<string, number>();
  private readonly unstagedBucketIndexes = new Set<number>();
  private cachedRows: Row[] | null = null;

  private constructor(
    private readonly name: string,
    private readonly unparsedBuckets: Map<string, string>
  ) {}

  static async load<Row>(documents: DocumentStore, name: string): Promise<Table<Row>> {
    const bucketNames = BUCKET_INDEXES.map((bucketIndex) => getBucketName(name, bucketIndex));
    return new Table(name, await documents.readCommittedTexts(bucketNames));
  }

  get(id: string): Row | undefined {
    return this.getBucket(getBucketIndex(id)).get(id);
  }

  list(): readonly Row[] {
    if (this.cachedRows) return this.cachedRows;
    const rows: Row[] = [];
    for (const bucketIndex of BUCKET_INDEXES)
      this.getBucket(bucketIndex).forEach((row) => rows.push(row));
    this.cachedRows = rows;
    return rows;
  }

  listChangedIds(version: number): string[] {
    return Array.from(this.versionByChangedId)
      .filter(([, changeVersion]) => changeVersion > version)
      .map(([id]) => id);
  }

  set(id: string, row: Row): void {
    const bucketIndex = getBucketIndex(id);
    this.getBucket(bucketIndex).set(id, row);
    this.version += 1;
    this.versionByChangedId.set(id, this.version);
    this.unstagedBucketIndexes.add(bucketIndex);
    this.cachedRows = null;
  }

  stageChanges(documents: DocumentStore): void {
    for (const bucketIndex of this.unstagedBucketIndexes) {
      documents.stage(
        getBucketName(this.name, bucketIndex),
        Array.from(this.getBucket(bucketIndex))
      );
    }
    this.unstagedBucketIndexes.clear();
  }

  private getBucket(bucketIndex: number): Map<string, Row> {
    return (this.buckets[bucketIndex] ??= this.parseBucket(getBucketName(this.name, bucketIndex)));
  }

  private parseBucket(bucketName: string): Map<string, Row> {
    const entries = JSON.parse(this.unparsedBuckets.get(bucketName) ?? '[]') as [string, Row][];
    this.unparsedBuckets.delete(bucketName);
    return new Map(entries);
  }
}
