import {createFakeDevice} from '../../dev/fakes/device';
import {createFakeStorage} from '../../dev/fakes/storage';
import {createStores} from '../../includes/stores';

async function createFixture(storedValues = {}) {
  const device = createFakeDevice();
  const storage = createFakeStorage(device);
  for (const [key, value] of Object.entries(storedValues)) {
    await storage.setItem(key, value);
  }
  const {getState} = createStores({storage}).settingsStore;
  return {device, storage, getState};
}

describe('settingsStore', () => {
  it('replaces only the invalid values with their defaults', async () => {
    const {getState} = await createFixture({
      'setting/appLanguage': '"tr"',
      'setting/ttsRate': '9',
      'setting/defaultLeadDays': '{',
    });

    await getState().loadSettings();

    expect(getState()).toMatchObject({
      appLanguage: 'tr',
      ttsRate: 1,
      defaultLeadDays: 3,
    });
  });

  it('keeps the stored settings when one is saved after a failed read', async () => {
    const {storage, getState} = await createFixture({
      'setting/appLanguage': '"tr"',
    });
    jest
      .spyOn(storage, 'getItem')
      .mockRejectedValueOnce(new Error('I/O error'));
    await getState().loadSettings();

    await getState().saveSetting('ttsRate', 2);

    expect(await storage.getItem('setting/appLanguage')).toBe('"tr"');
  });

  it('keeps a setting in memory after a failed write', async () => {
    const {device, getState} = await createFixture();
    device.setState({isStorageFull: true});

    await getState().saveSetting('ttsRate', 2);

    expect(getState().ttsRate).toBe(2);
  });

  it('resolves false when a reset cannot be stored', async () => {
    const {device, getState} = await createFixture();
    device.setState({isStorageFull: true});

    expect(await getState().resetSettings()).toBe(false);
  });
});
