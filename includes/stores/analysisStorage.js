import {isValidRecord} from '../domain/history/recordSchema';
import {compareNewestFirst} from '../domain/history/sortOrder';
import {forEachInChunks} from './forEachInChunks';
import {parseJson} from './parseJson';

const KEY_PREFIX = 'analysis/';
const READ_BATCH_SIZE = 200;
const FIRST_PAGE_SIZE = 50;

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

/** Resolves the records that can be sorted, unvalidated, and the ids of the others. */
async function readRecords(storage) {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  const records = [];
  const unreadableIds = [];

  function parseEntry([key, value]) {
    const analysisId = key.slice(KEY_PREFIX.length);
    const record = parseJson(value);
    const isRemoved = value === null;
    if (record?.id === analysisId && typeof record.createdAt === 'string') {
      records.push(record);
    } else if (!isRemoved) {
      unreadableIds.push(analysisId);
    }
  }

  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    const batchKeys = keys.slice(index, index + READ_BATCH_SIZE);
    await forEachInChunks(await readEntries(storage, batchKeys), parseEntry);
  }
  return {records, unreadableIds};
}

/**
 * Reads every record, in chunks, newest first. An unreadable one is reported by
 * id and left in storage. Rejects when storage as a whole cannot be read.
 * Validation is the slowest step, so `onFirstPage` receives the newest records of
 * a long history before the others are validated.
 */
export async function readAnalyses(storage, {onFirstPage} = {}) {
  const {records, unreadableIds} = await readRecords(storage);
  const analyses = [];

  function validateRecord(record) {
    if (!isValidRecord(record, parseJson(record.bodyJson))) {
      unreadableIds.push(record.id);
      return;
    }
    analyses.push(record);
    if (analyses.length === FIRST_PAGE_SIZE) {
      onFirstPage?.(analyses.slice());
    }
  }

  await forEachInChunks(records.sort(compareNewestFirst), validateRecord);
  return {analyses, unreadableIds};
}
