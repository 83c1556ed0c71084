/** AsyncStorage's interface on a Map. A write of a key in `fullKeys` fails, as on a full disk. */
export function createMemoryStorage(entries = []) {
  const values = new Map(entries);
  const fullKeys = new Set();
  return {
    values,
    fullKeys,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      if (fullKeys.has(key)) throw new Error(`No space left to store ${key}`);
      values.set(key, value);
    },
    removeItem: async (key) => values.delete(key),
  };
}
