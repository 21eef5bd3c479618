import {createAnalysisStore} from './analysisStore';
import {createSettingsStore} from './settingsStore';
import {createWriteQueueStore} from './writeQueueStore';

export function createStores({storage}) {
  const writeQueueStore = createWriteQueueStore(storage);
  const {writeValue} = writeQueueStore.getState();
  return {
    writeQueueStore,
    analysisStore: createAnalysisStore(storage, writeValue),
    settingsStore: createSettingsStore(storage, writeValue),
  };
}
