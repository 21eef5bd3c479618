// Android's CursorWindow: a larger value can be written but not read.
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

function createMemoryDatabase() {
  const values = new Map();
  return {
    keys: async () => [...values.keys()],
    getMany: async keys => keys.map(key => values.get(key)),
    set: async (key, value) => values.set(key, value),
    delMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

/**
 * AsyncStorage's API over `database`, which has the API of idb-keyval. It follows
 * the device's `isStorageFull`, `isKeyListingFailing` and `storageReadDelayMs`.
 */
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

  async function readValues(keys) {
    const values = await database.getMany(keys);
    if (values.some(value => value?.length > MAX_READABLE_LENGTH)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return values.map(value => value ?? null);
  }

  return {
    async getAllKeys() {
      if (device.getState().isKeyListingFailing) {
        throw new Error('Database Error');
      }
      return database.keys();
    },
    async getItem(key) {
      const [value] = await readValues([key]);
      return value;
    },
    async multiGet(keys) {
      const values = await readValues(keys);
      const {storageReadDelayMs} = device.getState();
      if (storageReadDelayMs) {
        await new Promise(resolve => setTimeout(resolve, storageReadDelayMs));
      }
      return keys.map((key, index) => [key, values[index]]);
    },
    async setItem(key, value) {
      assertWritable();
      await database.set(key, value);
    },
    removeItem: key => multiRemove([key]),
    multiRemove,
  };
}
