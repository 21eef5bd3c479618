import {buildRecord, createTestStores} from './createTestStores';

it('removes readable and unreadable records in one batch, and no setting', async () => {
  const stores = await createTestStores([buildRecord('a')]);
  await stores.storage.setItem('analysis/corrupt', '{');
  await stores.storage.setItem('setting/ttsRate', '2');
  await stores.loadAnalyses();
  const multiRemove = jest.spyOn(stores.storage, 'multiRemove');

  expect(await stores.removeAllAnalyses()).toBe(true);
  expect(multiRemove.mock.calls).toEqual([
    [['analysis/a', 'analysis/corrupt']],
  ]);
  expect(stores.getState()).toMatchObject({analyses: [], unreadableIds: []});
});

it('discards the records of a load in progress', async () => {
  const stores = await createTestStores([buildRecord('a')]);
  await stores.loadWhile(stores.removeAllAnalyses);

  expect(stores.getState()).toMatchObject({analyses: [], loadStatus: 'loaded'});
  expect(await stores.storage.getAllKeys()).toEqual([]);
});

it('discards a failed save that awaits its retry', async () => {
  const stores = await createTestStores();
  stores.device.setState({isStorageFull: true});
  await stores.saveAnalysis(buildRecord('a'));
  stores.device.setState({isStorageFull: false});
  await stores.removeAllAnalyses();
  await stores.retryFailedWrites();

  expect(await stores.storage.getAllKeys()).toEqual([]);
});

it('resolves false when storage refuses', async () => {
  const stores = await createTestStores([buildRecord('a')]);
  stores.device.setState({isStorageFull: true});

  expect(await stores.removeAllAnalyses()).toBe(false);
});

it('keeps a later record when it is retried', async () => {
  const stores = await createTestStores([buildRecord('earlier')]);
  stores.device.setState({isStorageFull: true});
  await stores.removeAllAnalyses();
  stores.device.setState({isStorageFull: false});
  await stores.saveAnalysis(buildRecord('later'));
  await stores.retryFailedWrites();

  expect(await stores.storage.getAllKeys()).toEqual(['analysis/later']);
});
