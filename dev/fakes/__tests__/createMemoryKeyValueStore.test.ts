import { createMemoryKeyValueStore } from '../createMemoryKeyValueStore';

test('a value over 2 MB of UTF-8 is written but cannot be read', async () => {
  const store = createMemoryKeyValueStore();
  await store.setItem('bills', 'क'.repeat(700_000));

  await expect(store.getItem('bills')).rejects.toThrow('2100000 bytes');
});
