import {screen} from '@testing-library/react-native';
import {buildTextPdf} from '../../dev/fakes/pdfFixtures';
import {buildSampleAnalysis} from '../../dev/sampleAnalyses';
import {
  advanceTime,
  pressButton,
  readStoredAnalyses,
  renderApp,
} from '../support/renderApp';
import {
  delayMethod,
  failMethod,
  finishScan,
  importFile,
  listPdfPaths,
} from '../support/sources';

const PENDING_TITLE = 'Scan not analyzed yet';

describe('a pending scan', () => {
  async function createPendingScan() {
    const app = await renderApp({device: {isOnline: false}});
    await finishScan(app);
    await pressButton('Back to camera');
    app.device.setState({isOnline: true});
    return app;
  }

  it('is offered on Home after a failed analysis', async () => {
    await createPendingScan();

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const {restartApp} = await createPendingScan();

    await restartApp();

    expect(screen.getByText('2 pages · 10 Jan 2027, 09:41')).toBeOnTheScreen();
  });

  it('is not replaced by a later scan', async () => {
    const app = await createPendingScan();

    await finishScan(app, 3);
    await pressButton('Back');

    expect(screen.getByText(/^2 pages/)).toBeOnTheScreen();
  });

  it('becomes a record with Analyze', async () => {
    const app = await createPendingScan();
    const [pdfPath] = await listPdfPaths(app);

    await pressButton('Analyze');
    await pressButton('Back');

    expect(await readStoredAnalyses(app.services)).toMatchObject([{pdfPath}]);
    expect(screen.queryByText(PENDING_TITLE)).toBeNull();
  });

  it('is still pending after a restart when its record was never written', async () => {
    const {device, restartApp} = await createPendingScan();
    device.setState({isStorageFull: true});
    await pressButton('Analyze');

    await restartApp();

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  it('opens the share sheet with Save', async () => {
    const {device} = await createPendingScan();

    await pressButton('Save');

    expect(device.getState().sharedItems).toMatchObject([
      {fileName: 'Scan 2027-01-10 09.41.pdf'},
    ]);
  });

  it('is deleted with Discard', async () => {
    const app = await createPendingScan();

    await pressButton('Discard');
    await pressButton('Discard scan');

    expect(await listPdfPaths(app)).toEqual([]);
    expect(screen.queryByText(PENDING_TITLE)).toBeNull();
  });

  it('stays pending when its PDF cannot be deleted', async () => {
    const {services} = await createPendingScan();
    failMethod(services.fileSystem, 'deletePdf');

    await pressButton('Discard');
    await pressButton('Discard scan');

    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });
});

describe('the cleanup at launch', () => {
  async function restartWithPdf(pdfPath, {analyses, beforeRestart} = {}) {
    const app = await renderApp({
      analyses,
      configureServices: ({fileSystem}) =>
        fileSystem.writePdf(pdfPath, 'JVBERi0x'),
    });
    await beforeRestart?.(app.services);
    await app.restartApp();
    return app;
  }

  it('deletes an imported PDF without a record', async () => {
    const app = await restartWithPdf('pdfs/abc.pdf');

    expect(await listPdfPaths(app)).toEqual([]);
  });

  it.each(['pdfs/invoice.pdf', 'pdfs/invoice-scan-2.pdf'])(
    'leaves %s to its record',
    async pdfPath => {
      const app = await restartWithPdf(pdfPath, {
        analyses: [{...buildSampleAnalysis('invoice'), pdfPath}],
      });

      expect(await listPdfPaths(app)).toEqual([pdfPath]);
      expect(screen.queryByText(PENDING_TITLE)).toBeNull();
    },
  );

  it.each(['pdfs/abc.pdf', 'pdfs/abc-scan-2.pdf'])(
    'leaves %s to its unreadable record',
    async pdfPath => {
      const app = await restartWithPdf(pdfPath, {
        beforeRestart: ({storage}) => storage.setItem('analysis/abc', '{'),
      });

      expect(await listPdfPaths(app)).toEqual([pdfPath]);
      expect(screen.queryByText(PENDING_TITLE)).toBeNull();
    },
  );

  it.each([
    [
      'is still loading',
      ({storage}) => delayMethod(storage, 'getAllKeys', 60000),
    ],
    ['cannot be read', ({storage}) => failMethod(storage, 'getAllKeys')],
  ])(
    'deletes nothing while the history %s',
    async (description, beforeRestart) => {
      const app = await restartWithPdf('pdfs/abc.pdf', {beforeRestart});

      expect(await listPdfPaths(app)).toEqual(['pdfs/abc.pdf']);
    },
  );

  it.each([
    ['is only in memory', ({storage}) => failMethod(storage, 'setItem')],
    [
      'is not built yet',
      ({fileSystem}) => delayMethod(fileSystem, 'writePdf', 60000),
    ],
  ])('keeps a new PDF whose record %s', async (description, injectFault) => {
    const app = await renderApp({
      configureServices: ({storage}) =>
        delayMethod(storage, 'getAllKeys', 10000),
    });
    injectFault(app.services);

    await importFile(app, await buildTextPdf(1));
    await advanceTime(10000);

    expect(await listPdfPaths(app)).toHaveLength(1);
  });
});
