import {buildRecord, createTestStores} from './createTestStores';

describe('loading', () => {
  it('sorts newest first', async () => {
    const stores = await createTestStores([
      buildRecord('a', 2),
      buildRecord('b', 3),
      buildRecord('c', 1),
    ]);
    await stores.loadAnalyses();

    expect(stores.listIds()).toEqual(['b', 'a', 'c']);
  });

  it('offers the newest records of a long history before the rest', async () => {
    const stores = await createTestStores(
      Array.from({length: 60}, (_, day) => buildRecord(`day${day}`, day)),
    );
    const updates = [];
    stores.analysisStore.subscribe(({loadStatus, analyses}) =>
      updates.push([loadStatus, analyses.length, analyses[0]?.id]),
    );
    await stores.loadAnalyses();

    expect(updates).toContainEqual(['loading', 50, 'day59']);
    expect(updates.at(-1)).toEqual(['loaded', 60, 'day59']);
  });

  it('leaves storage as it was after a failed read', async () => {
    const stores = await createTestStores([buildRecord('a')]);
    stores.device.setState({isKeyListingFailing: true});
    await stores.loadAnalyses();
    await stores.retryFailedWrites();

    expect(stores.getState().loadStatus).toBe('failed');
    expect(JSON.parse(await stores.storage.getItem('analysis/a'))).toEqual(
      buildRecord('a'),
    );
  });

  it('keeps a record that is saved meanwhile', async () => {
    const stores = await createTestStores([buildRecord('stored', 1)]);
    await stores.loadWhile(() => stores.saveAnalysis(buildRecord('new', 2)));

    expect(stores.listIds()).toEqual(['new', 'stored']);
    expect(await stores.storage.getAllKeys()).toEqual([
      'analysis/stored',
      'analysis/new',
    ]);
  });

  it('prefers a version that is saved meanwhile', async () => {
    const stores = await createTestStores([buildRecord('a')]);
    await stores.loadWhile(() =>
      stores.saveAnalysis({...buildRecord('a'), title: 'Changed'}),
    );

    expect(stores.getState().analyses).toMatchObject([{title: 'Changed'}]);
  });

  it('does not restore a record that is removed meanwhile', async () => {
    const stores = await createTestStores([buildRecord('a'), buildRecord('b')]);
    await stores.loadWhile(() => stores.removeAnalysis('a'));

    expect(stores.listIds()).toEqual(['b']);
  });
});

describe('saving', () => {
  it('writes only the saved record', async () => {
    const stores = await createTestStores([buildRecord('a'), buildRecord('b')]);
    await stores.loadAnalyses();
    const setItem = jest.spyOn(stores.storage, 'setItem');
    await stores.saveAnalysis(buildRecord('c'));

    expect(setItem.mock.calls).toEqual([
      ['analysis/c', JSON.stringify(buildRecord('c'))],
    ]);
  });

  it('keeps the position of a changed record', async () => {
    const stores = await createTestStores(
      ['a', 'b', 'c'].map(id => buildRecord(id)),
    );
    await stores.loadAnalyses();
    await stores.saveAnalysis({...buildRecord('b'), title: 'Changed'});

    expect(stores.listIds()).toEqual(['a', 'b', 'c']);
  });

  it('never overwrites an unreadable record', async () => {
    const stores = await createTestStores();
    await stores.storage.setItem('analysis/a', '{"schemaVersion":2}');
    await stores.loadAnalyses();

    expect(await stores.saveAnalysis(buildRecord('a'))).toBe(false);
    expect(await stores.storage.getItem('analysis/a')).toBe(
      '{"schemaVersion":2}',
    );
  });
});

describe('with full storage', () => {
  async function createFullStores() {
    const stores = await createTestStores([buildRecord('stored')]);
    await stores.loadAnalyses();
    stores.device.setState({isStorageFull: true});
    return stores;
  }

  function retryWithFreeSpace({device, retryFailedWrites}) {
    device.setState({isStorageFull: false});
    return retryFailedWrites();
  }

  it('reports a failed save and keeps the record in memory', async () => {
    const stores = await createFullStores();

    expect(await stores.saveAnalysis(buildRecord('new', 2))).toBe(false);
    expect(stores.listIds()).toEqual(['new', 'stored']);
  });

  it('reports a failed removal', async () => {
    const stores = await createFullStores();

    expect(await stores.removeAnalysis('stored')).toBe(false);
    expect(stores.writeQueueStore.getState().failureCount).toBe(1);
  });

  it('retries failed saves and removals', async () => {
    const stores = await createFullStores();
    await stores.saveAnalysis(buildRecord('new'));
    await stores.removeAnalysis('stored');
    await retryWithFreeSpace(stores);

    expect(await stores.storage.getAllKeys()).toEqual(['analysis/new']);
  });

  it('does not retry the save of a removed record', async () => {
    const stores = await createFullStores();
    await stores.saveAnalysis(buildRecord('new'));
    await stores.removeAnalysis('new');
    await retryWithFreeSpace(stores);

    expect(await stores.storage.getAllKeys()).toEqual(['analysis/stored']);
  });
});
