/* global performance */

// A timer fires once per frame in React Native; the rest of the frame is for input.
const CHUNK_DURATION_MS = 10;

function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Calls `visitItem` for each item and yields to the event loop after every
 * `CHUNK_DURATION_MS`. The first chunk runs synchronously. `onYield` runs after
 * each chunk but the last; no further chunk starts once `signal` is aborted.
 */
export async function forEachInChunks(items, visitItem, options = {}) {
  const {signal, onYield} = options;
  let index = 0;

  function runChunk() {
    const endTime = performance.now() + CHUNK_DURATION_MS;
    while (index < items.length) {
      visitItem(items[index]);
      index += 1;
      if (performance.now() >= endTime) {
        return;
      }
    }
  }

  while (!signal?.aborted) {
    runChunk();
    if (index === items.length) {
      return;
    }
    onYield?.();
    await yieldToEventLoop();
  }
}
