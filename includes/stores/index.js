import {createAnalysisStore} from './analysisStore';
import {createPendingScanStore} from './pendingScanStore';
import {createSettingsStore} from './settingsStore';
import {createWriteQueueStore} from './writeQueueStore';

export function createStores({fileSystem, storage}) {
  const writeQueueStore = createWriteQueueStore(storage);
  const {writeValue} = writeQueueStore.getState();
  return {
    writeQueueStore,
    analysisStore: createAnalysisStore(storage, writeValue),
    pendingScanStore: createPendingScanStore(fileSystem),
    settingsStore: createSettingsStore(storage, writeValue),
  };
}
