import {screen} from '@testing-library/react-native';
import {buildSampleAnalysis} from '../../../dev/sampleAnalyses';
import {createI18n} from '../../../includes/locales';
import {pressButton, readStoredAnalyses} from '../../support/renderApp';
import {openSettings} from './openSettings';

async function confirmDeletion(language = 'en') {
  const {t} = createI18n(language);
  await pressButton(t('deleteAllData.label'));
  await pressButton(t('deleteAllData.confirm'));
}

describe('Delete all data', () => {
  it('deletes nothing when it is cancelled', async () => {
    const {services} = await openSettings({
      analyses: [buildSampleAnalysis('invoice')],
    });

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(await readStoredAnalyses(services)).toHaveLength(1);
  });

  it('leaves no key in storage', async () => {
    const {services} = await openSettings({
      analyses: [buildSampleAnalysis('invoice')],
      settings: {ttsRate: 2},
    });

    await confirmDeletion();

    expect(await services.storage.getAllKeys()).toEqual([]);
    expect(screen.getByText('All your data was deleted')).toBeOnTheScreen();
  });

  it('deletes PDFs and temporary files', async () => {
    const {fileSystem} = (await openSettings()).services;
    await fileSystem.writePdf('pdfs/scan.pdf', 'JVBERg==');
    fileSystem.addTemporaryFile('AAAA');

    await confirmDeletion();

    expect(await fileSystem.listPdfs()).toEqual([]);
    expect(fileSystem.listTemporaryFiles()).toEqual([]);
  });

  it('cancels the notifications', async () => {
    const {device, services} = await openSettings();
    await services.notifications.scheduleNotification({
      id: 'reminder',
      timestamp: Date.now() + 3600000,
    });

    await confirmDeletion();

    expect(device.getState().notifications).toEqual([]);
  });

  it('asks for consent again', async () => {
    await openSettings();
    await confirmDeletion();

    await pressButton('Back');
    await pressButton('Take a photo');

    expect(
      await screen.findByText('Before your first analysis'),
    ).toBeOnTheScreen();
  });

  it('offers the restart that ends a right-to-left layout', async () => {
    const {device} = await openSettings({
      device: {layoutDirection: 'rtl'},
      settings: {appLanguage: 'fa'},
    });
    await confirmDeletion('fa');

    await pressButton('Restart now');

    expect(device.getState().restartDirection).toBe('ltr');
  });

  it('reports a storage failure', async () => {
    const {device} = await openSettings();
    device.setState({isStorageFull: true});

    await confirmDeletion();

    expect(
      screen.getByText(/Some data could not be deleted/),
    ).toBeOnTheScreen();
  });

  it('reports a file error and still runs the later steps', async () => {
    const {services} = await openSettings();
    jest
      .spyOn(services.fileSystem, 'deleteAllPdfs')
      .mockRejectedValue(new Error('EACCES'));

    await confirmDeletion();

    expect(
      screen.getByText(/Some data could not be deleted/),
    ).toBeOnTheScreen();
    expect(await services.storage.getAllKeys()).toEqual([]);
  });
});
