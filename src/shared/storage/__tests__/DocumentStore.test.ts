import { createMemoryKeyValueStore } from '../../../../dev/fakes/createMemoryKeyValueStore';
import { DocumentStore } from '../DocumentStore';
import { Journal } from '../Journal';
import { getShopKeys } from '../storageKeys';

const LARGE_DOCUMENT = ['पाटील'.repeat(100_000), '🌾'.repeat(100_000), `x${'🌾'.repeat(100_000)}`];

async function openDocuments(entries) {
  const keyValueStore = createMemoryKeyValueStore(entries);
  return new DocumentStore(
    await Journal.open(keyValueStore, getShopKeys('shop'), [...entries.keys()])
  );
}

async function storeLargeDocument() {
  const entries = new Map();
  const documents = await openDocuments(entries);
  documents.stage('large', LARGE_DOCUMENT);
  await documents.commit();
  return entries;
}

test('reads a large document back whole', async () => {
  const documents = await openDocuments(await storeLargeDocument());

  expect((await documents.read(['large'])).get('large')).toEqual(LARGE_DOCUMENT);
});

test('keeps every value under 256 KB', async () => {
  const values = [...(await storeLargeDocument()).values()];

  expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(256 * 1024);
});

test('never splits a surrogate pair between two values', async () => {
  const values = [...(await storeLargeDocument()).values()];

  expect(values.filter((value) => !value.isWellFormed())).toEqual([]);
});

test('reports a missing chunk', async () => {
  const entries = await storeLargeDocument();
  entries.delete([...entries.keys()].at(-1));
  const documents = await openDocuments(entries);

  await expect(documents.read(['large'])).rejects.toThrow(/chunk large#\d+ is missing/);
});
