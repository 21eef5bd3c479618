import {isValidRecord} from '../domain/history/recordSchema';
import {forEachInChunks} from './forEachInChunks';
import {parseJson} from './parseJson';

const KEY_PREFIX = 'analysis/';
const READ_BATCH_SIZE = 200;

/** The write queue's key pattern for every record, readable or not. */
export const ANALYSIS_KEY_PATTERN = `${KEY_PREFIX}*`;

export function getAnalysisKey(analysisId) {
  return KEY_PREFIX + analysisId;
}

/** Resolves `[key, value]` pairs; `value` is undefined where the read failed. */
async function readEntries(storage, keys) {
  try {
    return await storage.multiGet(keys);
  } catch {
    // No record has this key, so a rejection means that storage as a whole failed.
    await storage.getItem(KEY_PREFIX);
    // On Android one value above 2 MB rejects the batch. Concurrent `multiGet`
    // calls are merged into one and would fail together; `getItem` calls are not.
    return Promise.all(
      keys.map(async key => [
        key,
        await storage.getItem(key).catch(() => undefined),
      ]),
    );
  }
}

function parseRecord(analysisId, value) {
  const record = parseJson(value);
  const isReadable =
    record?.id === analysisId &&
    isValidRecord(record, parseJson(record.bodyJson));
  return isReadable ? record : null;
}

/**
 * Reads every record, in chunks. An unreadable one is reported by id and left in
 * storage. Rejects when storage as a whole cannot be read.
 */
export async function readAnalyses(storage) {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  const analyses = [];
  const unreadableIds = [];

  function collectEntry([key, value]) {
    const analysisId = key.slice(KEY_PREFIX.length);
    const record = parseRecord(analysisId, value);
    const isRemoved = value === null;
    if (record) {
      analyses.push(record);
    } else if (!isRemoved) {
      unreadableIds.push(analysisId);
    }
  }

  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    const batchKeys = keys.slice(index, index + READ_BATCH_SIZE);
    await forEachInChunks(await readEntries(storage, batchKeys), collectEntry);
  }
  return {analyses, unreadableIds};
}
