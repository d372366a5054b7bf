import type { KeyValueStore } from './services';

/** At 3 bytes a code unit, a chunk stays below the 2 MB that Android's SQLite reads as one row. */
export const MAX_CHUNK_LENGTH = 500_000;
const HIGH_SURROGATE = /[\ud800-\udbff]/;

/** The part of Async Storage whose calls are each one transaction. */
export type BatchStore = {
  getItem(key: string): Promise<string | null>;
  setMany(entries: Record<string, string>): Promise<void>;
  getAllKeys(): Promise<string[]>;
  removeMany(keys: string[]): Promise<void>;
};

function splitText(text: string): string[] {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    // UTF-8 cannot store half of a surrogate pair.
    const end = HIGH_SURROGATE.test(text.charAt(limit - 1)) ? limit + 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Stores the number of chunks under KEY, and the chunks under KEY#0, KEY#1 and so on. */
export function createChunkedStore(store: BatchStore): KeyValueStore {
  return {
    async getItem(key) {
      const chunkCount = await store.getItem(key);
      if (chunkCount === null) {
        return null;
      }
      const readChunk = (_: unknown, index: number) => store.getItem(`${key}#${index}`);
      return (await Promise.all(Array.from({ length: Number(chunkCount) }, readChunk))).join('');
    },
    setItem(key, value) {
      const chunks = splitText(value).map((chunk, index) => [`${key}#${index}`, chunk]);
      return store.setMany(Object.fromEntries([[key, String(chunks.length)], ...chunks]));
    },
    async removeItem(key) {
      const storedKeys = await store.getAllKeys();
      await store.removeMany([key, ...storedKeys.filter(name => name.startsWith(`${key}#`))]);
    },
  };
}
