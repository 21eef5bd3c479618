import {screen} from '@testing-library/react-native';
import {buildPageText, buildPdf} from '../../dev/fakes/pdfFixtures';
import {readAnalyses} from '../../includes/stores/analysisStorage';
import {advanceTime, pressButton, renderApp} from '../support/renderApp';
import {
  delayMethod,
  failMethod,
  finishScan,
  importFile,
  JPEG_BASE64,
  listPdfPaths,
  shareFile,
} from '../support/sources';

// Longer than the preparation and request timeouts.
const STALL_DURATION_MS = 70000;

const IMAGE_STEPS = [
  'imageResizer.resizeImage',
  'textRecognizer.recognizeText',
  'fileSystem.readBase64',
];
const SCAN_STEPS = ['pdfRenderer.renderPage', ...IMAGE_STEPS];
const PDF_STEPS = [
  'fileSystem.getFileSize',
  ...SCAN_STEPS,
  'fileSystem.writePdf',
];
const REQUEST_STEPS = ['network.checkIsOffline', 'analysisClient.analyze'];

// The analysis succeeds without the result of these steps.
const OPTIONAL_STEPS = ['textRecognizer.recognizeText', 'fileSystem.writePdf'];

function buildMixedPdf() {
  return buildPdf([buildPageText(1), '']);
}

const SOURCES = [
  {
    name: 'camera',
    steps: IMAGE_STEPS,
    startAnalysis: () => pressButton('Take a photo'),
  },
  {
    name: 'gallery',
    steps: IMAGE_STEPS,
    startAnalysis: () => pressButton('Gallery'),
  },
  {
    name: 'shared image',
    steps: ['fileSystem.getFileSize', ...IMAGE_STEPS],
    startAnalysis: app => shareFile(app, JPEG_BASE64),
  },
  {
    name: 'imported PDF',
    steps: PDF_STEPS,
    startAnalysis: async app => importFile(app, await buildMixedPdf()),
  },
  {
    name: 'shared PDF',
    steps: PDF_STEPS,
    startAnalysis: async app => shareFile(app, await buildMixedPdf()),
  },
  {
    name: 'scan',
    steps: SCAN_STEPS,
    startAnalysis: () => pressButton('Analyze'),
    scanCount: 1,
  },
];

/** A PDF is accounted for by a record or by a pending scan on Home. */
async function readPersistedState(app) {
  const {fileSystem, storage} = app.services;
  const {analyses, unreadableIds} = await readAnalyses(storage);
  const pdfPaths = await listPdfPaths(app);
  const pendingScanCount = screen.queryAllByText('Scan not analyzed yet', {
    includeHiddenElements: true,
  }).length;
  const unreferencedPaths = pdfPaths.filter(
    path => !analyses.some(({pdfPath}) => pdfPath === path),
  );
  return {
    recordCount: analyses.length,
    pendingScanCount,
    orphanPdfCount: unreferencedPaths.length - pendingScanCount,
    partialRecordIds: [
      ...unreadableIds,
      ...analyses
        .filter(({pdfPath}) => pdfPath && !pdfPaths.includes(pdfPath))
        .map(({id}) => id),
    ],
    temporaryFiles: fileSystem.listTemporaryFiles(),
    notifications: app.device.getState().notifications,
  };
}

const CONSISTENT_STATE = {
  orphanPdfCount: 0,
  partialRecordIds: [],
  temporaryFiles: [],
  notifications: [],
};
const WITH_RECORD = {...CONSISTENT_STATE, recordCount: 1, pendingScanCount: 0};

describe.each(SOURCES)('$name', ({steps, startAnalysis, scanCount = 0}) => {
  const WITHOUT_RECORD = {
    ...CONSISTENT_STATE,
    recordCount: 0,
    pendingScanCount: scanCount,
  };

  // The steps that save a scan are tested with the Scanner screen.
  async function prepareApp(settings) {
    const app = await renderApp({
      settings,
      device: {isOnline: scanCount === 0},
    });
    if (scanCount > 0) {
      await finishScan(app);
      await pressButton('Back to camera');
      app.device.setState({isOnline: true});
    }
    return app;
  }

  describe.each([...steps, ...REQUEST_STEPS])('at %s', step => {
    const [serviceName, methodName] = step.split('.');

    async function stallAtStep() {
      const app = await prepareApp();
      const method = delayMethod(
        app.services[serviceName],
        methodName,
        STALL_DURATION_MS,
      );
      await startAnalysis(app);
      expect(method).toHaveBeenCalled();
      method.mockRestore();
      return app;
    }

    it('a failure leaves nothing behind', async () => {
      const app = await prepareApp();
      const method = failMethod(app.services[serviceName], methodName);

      await startAnalysis(app);

      expect(method).toHaveBeenCalled();
      expect(await readPersistedState(app)).toEqual(
        OPTIONAL_STEPS.includes(step) ? WITH_RECORD : WITHOUT_RECORD,
      );
    });

    it('Cancel leaves nothing behind', async () => {
      const app = await stallAtStep();

      await pressButton('Cancel');
      await advanceTime(STALL_DURATION_MS);

      expect(await readPersistedState(app)).toEqual(WITHOUT_RECORD);
    });
  });

  it('success leaves only the record', async () => {
    const app = await prepareApp();

    await startAnalysis(app);

    expect(await readPersistedState(app)).toEqual(WITH_RECORD);
  });

  it('a preparation timeout leaves nothing behind', async () => {
    const app = await prepareApp();
    delayMethod(
      app.services.textRecognizer,
      'recognizeText',
      STALL_DURATION_MS,
    );

    await startAnalysis(app);
    await advanceTime(60000);

    expect(screen.getByText('Reading took too long')).toBeOnTheScreen();
    expect(await readPersistedState(app)).toEqual(WITHOUT_RECORD);
  });

  it('declining consent leaves nothing behind', async () => {
    const app = await prepareApp({hasConsented: false});
    await startAnalysis(app);

    await pressButton('Don’t send');

    expect(await readPersistedState(app)).toEqual(WITHOUT_RECORD);
  });

  it('a restart after a failed record write leaves nothing behind', async () => {
    const app = await prepareApp();
    const setItem = failMethod(app.services.storage, 'setItem');
    await startAnalysis(app);

    await app.restartApp();

    expect(setItem).toHaveBeenCalled();
    expect(await readPersistedState(app)).toEqual(WITHOUT_RECORD);
  });
});
