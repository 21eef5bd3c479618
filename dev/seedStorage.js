import {getAnalysisKey} from '../includes/stores/analysisStorage';
import {getSettingKey} from '../includes/stores/settingsStore';

/** Writes records and settings as an earlier launch would have left them. */
export function seedStorage(storage, {analyses = [], settings = {}}) {
  const entries = [
    ...analyses.map(analysis => [getAnalysisKey(analysis.id), analysis]),
    ...Object.entries(settings).map(([name, value]) => [
      getSettingKey(name),
      value,
    ]),
  ];
  return Promise.all(
    entries.map(([key, value]) => storage.setItem(key, JSON.stringify(value))),
  );
}
