import {AnalysisError} from '@klarvo/contract';

function createCancellationError() {
  return new AnalysisError('cancelled', 'signal was aborted');
}

export function assertNotAborted(signal) {
  if (signal.aborted) {
    throw createCancellationError();
  }
}

/** Settles like `promise`, or rejects as soon as `signal` aborts. Native calls cannot be cancelled. */
export function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createCancellationError());
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/**
 * Runs `task(taskSignal)`. `taskSignal` aborts with `signal`, or after
 * `timeoutMs`, which rejects with `timeoutCode`.
 */
export async function runWithTimeout(task, {signal, timeoutMs, timeoutCode}) {
  const taskController = new AbortController();
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(
      () =>
        reject(
          new AnalysisError(timeoutCode, `timed out after ${timeoutMs} ms`),
        ),
      timeoutMs,
    );
  });
  try {
    return await rejectOnAbort(
      Promise.race([task(taskController.signal), timeout]),
      signal,
    );
  } catch (error) {
    taskController.abort();
    throw error;
  } finally {
    clearTimeout(timerId);
  }
}
