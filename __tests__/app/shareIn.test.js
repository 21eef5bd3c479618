import {act, screen} from '@testing-library/react-native';
import {buildTextPdf} from '../../dev/fakes/pdfFixtures';
import {
  advanceTime,
  pressButton,
  readStoredAnalyses,
  renderApp,
} from '../support/renderApp';
import {
  delayMethod,
  JPEG_BASE64,
  openScanner,
  shareFile,
} from '../support/sources';

const PHOTO_BADGE = 'Document · Payment reminder';

async function listSourceTypes({services}) {
  const analyses = await readStoredAnalyses(services);
  return analyses.map(({sourceType}) => sourceType).sort();
}

async function launchWithSharedPdf(configureServices) {
  const pdf = await buildTextPdf(2);
  return renderApp({
    configureServices(services) {
      services.shareReceiver.shareFile(pdf);
      configureServices?.(services);
    },
  });
}

describe('acceptance check 10: share-in PDF', () => {
  it('opens Analyzing and saves a Result with sourceType pdf', async () => {
    const {services} = await launchWithSharedPdf(({analysisClient}) =>
      delayMethod(analysisClient, 'analyze', 5000),
    );
    expect(screen.getByText('Taking a close look')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.getByText('2 pages · saved on this phone')).toBeOnTheScreen();
    expect(await readStoredAnalyses(services)).toMatchObject([
      {sourceType: 'pdf', pageCount: 2},
    ]);
  });
});

describe('the purge at launch', () => {
  it('deletes the files of an earlier launch', async () => {
    const {services} = await renderApp({
      configureServices: ({fileSystem}) =>
        fileSystem.addTemporaryFile(JPEG_BASE64),
    });

    expect(services.fileSystem.listTemporaryFiles()).toEqual([]);
  });

  it('keeps a cold-start share that has not been read yet', async () => {
    const app = await launchWithSharedPdf(({fileSystem}) =>
      delayMethod(fileSystem, 'getFileSize', 5000),
    );

    await advanceTime(5000);

    expect(await listSourceTypes(app)).toEqual(['pdf']);
  });

  it('waits until a cold-start share is claimed', async () => {
    const {services} = await renderApp({
      configureServices({fileSystem, shareReceiver}) {
        fileSystem.addTemporaryFile(JPEG_BASE64);
        jest.spyOn(shareReceiver, 'subscribe').mockReturnValue({
          initialShareClaimed: new Promise(() => {}),
          unsubscribe: jest.fn(),
        });
      },
    });

    expect(services.fileSystem.listTemporaryFiles()).toHaveLength(1);
  });
});

describe('a shared file', () => {
  it('is not analyzed again after a restart', async () => {
    const app = await launchWithSharedPdf();

    await app.restartApp();

    expect(await listSourceTypes(app)).toEqual(['pdf']);
  });

  it('can directly follow another one', async () => {
    const app = await renderApp();
    const files = [await buildTextPdf(1), JPEG_BASE64];

    await act(async () => files.forEach(app.services.shareReceiver.shareFile));
    await advanceTime(1000);

    expect(await listSourceTypes(app)).toEqual(['pdf', 'shared']);
  });

  it('is reported when it cannot be copied', async () => {
    const {services} = await renderApp();

    await act(async () => services.shareReceiver.failShare());

    expect(
      screen.getByText(/shared file could not be opened/),
    ).toBeOnTheScreen();
  });
});

describe('a share during', () => {
  async function startSlowPhotoAnalysis() {
    const app = await renderApp({
      configureServices: ({analysisClient}) =>
        delayMethod(analysisClient, 'analyze', 10000),
    });
    await pressButton('Take a photo');
    await advanceTime(5000);
    return app;
  }

  it('another analysis saves both results', async () => {
    const app = await startSlowPhotoAnalysis();

    await shareFile(app, await buildTextPdf(1));
    await advanceTime(5000);
    await advanceTime(5000);

    expect(await listSourceTypes(app)).toEqual(['camera', 'pdf']);
  });

  it('another analysis stays in front of the Result of that one', async () => {
    const app = await startSlowPhotoAnalysis();

    await shareFile(app, await buildTextPdf(1));
    await advanceTime(5000);
    await pressButton('Cancel');

    expect(screen.getByText(PHOTO_BADGE)).toBeOnTheScreen();
  });

  it('the consent sheet keeps the waiting photo', async () => {
    const app = await renderApp({settings: {hasConsented: false}});
    await pressButton('Take a photo');

    await shareFile(app, await buildTextPdf(1));
    await pressButton('Agree and continue');

    expect(await listSourceTypes(app)).toEqual(['camera', 'pdf']);
  });

  it('an unfinished scan keeps its pages', async () => {
    const app = await renderApp();
    await openScanner(app, 2);

    await shareFile(app, await buildTextPdf(1));
    await pressButton('Back');
    await pressButton('Done');

    expect(await listSourceTypes(app)).toEqual(['pdf', 'scan']);
  });

  it('the saving of a scan saves both results', async () => {
    const app = await renderApp({
      configureServices: ({fileSystem}) =>
        delayMethod(fileSystem, 'writePdf', 5000),
    });
    await openScanner(app, 2);
    await pressButton('Done');

    await shareFile(app, JPEG_BASE64);
    await advanceTime(5000);

    expect(await listSourceTypes(app)).toEqual(['scan', 'shared']);
  });
});
