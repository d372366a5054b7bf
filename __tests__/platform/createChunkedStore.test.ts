import { createChunkedStore, MAX_CHUNK_LENGTH } from '../../src/platform/createChunkedStore';

// The emoji straddles the end of the first chunk.
const LONG_TEXT = `${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🐈${'b'.repeat(MAX_CHUNK_LENGTH * 2)}`;

function createStore() {
  const rows = new Map<string, Buffer>();
  const store = createChunkedStore({
    getItem: async key => rows.get(key)?.toString() ?? null,
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => rows.set(key, Buffer.from(value))),
    getAllKeys: async () => [...rows.keys()],
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
  });
  return { store, rows };
}

test('a long value is read back unchanged', async () => {
  const { store } = createStore();

  await store.setItem('draft', LONG_TEXT);

  expect((await store.getItem('draft')) === LONG_TEXT).toBe(true);
});

test('a shorter value replaces a long one', async () => {
  const { store } = createStore();
  await store.setItem('draft', LONG_TEXT);

  await store.setItem('draft', 'short');

  expect(await store.getItem('draft')).toBe('short');
});

test('removing a value leaves none of its chunks', async () => {
  const { store, rows } = createStore();
  await store.setItem('draft', LONG_TEXT);
  await store.setItem('draft', 'short');

  await store.removeItem('draft');

  expect(rows.size).toBe(0);
});
