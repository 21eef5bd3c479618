import {SCHEMA_VERSION} from '../domain/analysisRecord';
import {parseJson} from './parseJson';

const KEY_PREFIX = 'analysis/';

export function getAnalysisKey(analysisId) {
  return KEY_PREFIX + analysisId;
}

/** Reads every record. An unreadable one is reported by id and left in storage. */
export async function readAnalyses(storage) {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  const analyses = [];
  const unreadableIds = [];
  for (const [key, value] of await storage.multiGet(keys)) {
    const record = parseJson(value);
    if (record?.schemaVersion === SCHEMA_VERSION) {
      analyses.push(record);
    } else {
      unreadableIds.push(key.slice(KEY_PREFIX.length));
    }
  }
  return {analyses, unreadableIds};
}
