import {createStore} from 'zustand';

/** Serializes writes to storage and keeps each failed one for a retry. */
export function createWriteQueueStore(storage) {
  const pendingValues = new Map();
  let lastWrite = Promise.resolve();

  return createStore(set => {
    async function flushKey(key) {
      if (!pendingValues.has(key)) {
        return true;
      }
      const value = pendingValues.get(key);
      try {
        await (value === null
          ? storage.removeItem(key)
          : storage.setItem(key, value));
      } catch {
        set(state => ({failureCount: state.failureCount + 1}));
        return false;
      }
      // A newer value may have been queued during the write.
      if (pendingValues.get(key) === value) {
        pendingValues.delete(key);
      }
      return true;
    }

    function enqueueKey(key) {
      lastWrite = lastWrite.then(() => flushKey(key));
      return lastWrite;
    }

    return {
      failureCount: 0,

      /** A null `value` removes `key`. Resolves whether storage took the write. */
      writeValue(key, value) {
        pendingValues.set(key, value);
        return enqueueKey(key);
      },

      retryFailedWrites() {
        return Promise.all([...pendingValues.keys()].map(enqueueKey));
      },
    };
  });
}
