/** Serves as both the key-value store and the keychain. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => values.set(key, value),
    setMany: async entries => Object.entries(entries).forEach(entry => values.set(...entry)),
    removeItem: async key => values.delete(key),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
