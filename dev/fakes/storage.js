function createMemoryDatabase() {
  const values = new Map();
  return {
    keys: async () => [...values.keys()],
    getMany: async keys => keys.map(key => values.get(key)),
    set: async (key, value) => values.set(key, value),
    delMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

/** AsyncStorage's API over `database`, which has the API of idb-keyval. */
export function createFakeStorage(device, database = createMemoryDatabase()) {
  function assertWritable() {
    if (device.getState().isStorageFull) {
      throw new Error('database or disk is full');
    }
  }

  async function multiRemove(keys) {
    assertWritable();
    await database.delMany(keys);
  }

  return {
    getAllKeys: () => database.keys(),
    async getItem(key) {
      const [value] = await database.getMany([key]);
      return value ?? null;
    },
    async multiGet(keys) {
      const values = await database.getMany(keys);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    async setItem(key, value) {
      assertWritable();
      await database.set(key, value);
    },
    removeItem: key => multiRemove([key]),
    multiRemove,
  };
}
