/** `platform.storage` for Node. Like AsyncStorage, it accepts only string values. */
export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') throw new TypeError(`The value of "${key}" is not a string.`);
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}
