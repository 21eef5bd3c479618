import {createStore} from 'zustand';

const WILDCARD = '*';

function matchesPattern(key, pattern) {
  return key.startsWith(pattern.slice(0, -WILDCARD.length));
}

/** Serializes writes to storage and keeps each failed one for a retry. */
export function createWriteQueueStore(storage) {
  const pendingWrites = new Map();
  const sequenceNumberByKey = new Map();
  let lastSequenceNumber = 0;
  let lastFlush = Promise.resolve();

  async function removeMatchingKeys(pattern, sequenceNumber) {
    // A retried removal must not include a key that was written after it.
    const keys = (await storage.getAllKeys()).filter(
      key =>
        matchesPattern(key, pattern) &&
        (sequenceNumberByKey.get(key) ?? 0) < sequenceNumber,
    );
    if (keys.length > 0) {
      await storage.multiRemove(keys);
    }
  }

  function applyWrite(key, {value, sequenceNumber}) {
    if (value !== null) {
      return storage.setItem(key, value);
    }
    return key.endsWith(WILDCARD)
      ? removeMatchingKeys(key, sequenceNumber)
      : storage.removeItem(key);
  }

  function discardPendingWrites(pattern) {
    [...pendingWrites.keys()]
      .filter(key => matchesPattern(key, pattern))
      .forEach(key => pendingWrites.delete(key));
  }

  return createStore(set => {
    async function flushKey(key) {
      const write = pendingWrites.get(key);
      if (!write) {
        return true;
      }
      try {
        await applyWrite(key, write);
      } catch {
        set(state => ({failureCount: state.failureCount + 1}));
        return false;
      }
      // A newer value may have been queued during the write.
      if (pendingWrites.get(key) === write) {
        pendingWrites.delete(key);
      }
      return true;
    }

    function enqueueKey(key) {
      lastFlush = lastFlush.then(() => flushKey(key));
      return lastFlush;
    }

    return {
      failureCount: 0,

      /**
       * A null `value` removes `key`; if `key` ends in `*`, it removes every key
       * with that prefix in one batch. Resolves whether storage took the write.
       */
      writeValue(key, value) {
        if (key.endsWith(WILDCARD)) {
          discardPendingWrites(key);
        }
        lastSequenceNumber += 1;
        sequenceNumberByKey.set(key, lastSequenceNumber);
        pendingWrites.set(key, {value, sequenceNumber: lastSequenceNumber});
        return enqueueKey(key);
      },

      retryFailedWrites() {
        return Promise.all([...pendingWrites.keys()].map(enqueueKey));
      },
    };
  });
}
