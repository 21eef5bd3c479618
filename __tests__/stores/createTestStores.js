import {createFakeDevice} from '../../dev/fakes/device';
import {createFakeStorage} from '../../dev/fakes/storage';
import {buildSampleAnalysis} from '../../dev/sampleAnalyses';
import {seedStorage} from '../../dev/seedStorage';
import {createAnalysisStore} from '../../includes/stores/analysisStore';
import {createWriteQueueStore} from '../../includes/stores/writeQueueStore';

/** A record from the given `day` of January 2027. */
export function buildRecord(id, day = 1) {
  return buildSampleAnalysis('invoice', {id, now: new Date(2027, 0, day)});
}

/** The stores' actions over a storage that holds `analyses`, before loading. */
export async function createTestStores(analyses = []) {
  const device = createFakeDevice();
  const storage = createFakeStorage(device);
  await seedStorage(storage, {analyses});
  const writeQueueStore = createWriteQueueStore(storage);
  const {writeValue, retryFailedWrites} = writeQueueStore.getState();
  const analysisStore = createAnalysisStore(storage, writeValue);
  const {loadAnalyses, saveAnalysis, removeAnalysis, removeAllAnalyses} =
    analysisStore.getState();

  /** Runs `changeStore` after storage has been read and before the store receives the values. */
  async function loadWhile(changeStore) {
    const {multiGet} = storage;
    jest.spyOn(storage, 'multiGet').mockImplementationOnce(async keys => {
      const entries = await multiGet(keys);
      await changeStore();
      return entries;
    });
    await loadAnalyses();
  }

  return {
    device,
    storage,
    analysisStore,
    writeQueueStore,
    loadAnalyses,
    loadWhile,
    saveAnalysis,
    removeAnalysis,
    removeAllAnalyses,
    retryFailedWrites,
    getState: analysisStore.getState,
    listIds: () => analysisStore.getState().analyses.map(({id}) => id),
  };
}
