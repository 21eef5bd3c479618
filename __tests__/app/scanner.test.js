import {screen} from '@testing-library/react-native';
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
  listPdfPaths,
  openScanner,
} from '../support/sources';

async function scanPages(pageCount, configureServices) {
  const app = await renderApp({configureServices});
  await openScanner(app, pageCount);
  return {...app, pageUris: app.services.fileSystem.listTemporaryFiles()};
}

describe('pages', () => {
  it('adds pages to those already scanned', async () => {
    await scanPages(2);

    await pressButton('Add page');

    expect(screen.getByText(/^4 pages/)).toBeOnTheScreen();
  });

  it('builds the PDF in the changed order', async () => {
    const {services, pageUris} = await scanPages(3);
    const resizeImage = jest.spyOn(services.imageResizer, 'resizeImage');

    await pressButton('Move page 3 earlier');
    await pressButton('Move page 1 later');
    await pressButton('Done');

    expect(resizeImage.mock.calls.slice(0, 3).map(([uri]) => uri)).toEqual([
      pageUris[2],
      pageUris[0],
      pageUris[1],
    ]);
  });

  it('shows one page enlarged', async () => {
    const {pageUris} = await scanPages(3);

    await pressButton('View page 2');

    expect(screen.getByRole('img', {name: 'Page 2 of 3'})).toHaveProp(
      'source',
      {uri: pageUris[1]},
    );
  });

  it('deletes the image of a deleted page', async () => {
    const {services, pageUris} = await scanPages(2);

    await pressButton('Delete page 1');
    await pressButton('Delete');

    expect(services.fileSystem.listTemporaryFiles()).toEqual([pageUris[1]]);
  });

  it('shows the empty state after the last page is deleted', async () => {
    await scanPages(1);

    await pressButton('Delete page 1');
    await pressButton('Delete');

    expect(screen.getByText('No pages yet')).toBeOnTheScreen();
  });

  it('offers Done but no further page at 30 pages', async () => {
    await scanPages(30);

    expect(screen.getByLabelText('Done')).toBeEnabled();
    expect(screen.queryByLabelText('Add page')).toBeNull();
  });

  it('lets the user choose which pages over the limit to delete', async () => {
    await scanPages(32);

    expect(screen.getByText(/Please delete 2 pages/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Done')).toBeDisabled();
  });
});

describe('system scanner', () => {
  it('returns to Home when it is cancelled without a page', async () => {
    await scanPages(0);

    expect(screen.getByRole('button', {name: 'Take a photo'})).toBeEnabled();
  });

  it('keeps the pages when a later run is cancelled', async () => {
    const {services} = await scanPages(2);
    jest.spyOn(services.scanner, 'scanPages').mockResolvedValue([]);

    await pressButton('Add page');

    expect(screen.getByText(/^2 pages/)).toBeOnTheScreen();
  });

  it('keeps the pages when a later run fails', async () => {
    const {services} = await scanPages(2);
    failMethod(services.scanner, 'scanPages');

    await pressButton('Add page');

    expect(screen.getByText(/could not be added/)).toBeOnTheScreen();
    expect(screen.getByText(/^2 pages/)).toBeOnTheScreen();
  });

  it('can be retried after it did not start', async () => {
    const {services} = await scanPages(1, ({scanner}) =>
      failMethod(scanner, 'scanPages'),
    );

    services.scanner.scanPages.mockRestore();
    await pressButton('Retry');

    expect(screen.getByText(/^1 page/)).toBeOnTheScreen();
  });

  it('deletes pages that arrive after the screen has closed', async () => {
    const {services} = await scanPages(2, ({scanner}) =>
      delayMethod(scanner, 'scanPages', 5000),
    );

    await pressButton('Back');
    await advanceTime(5000);

    expect(services.fileSystem.listTemporaryFiles()).toEqual([]);
  });
});

describe('leaving', () => {
  it('keeps the pages when the user does not confirm', async () => {
    const {services} = await scanPages(2);

    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByRole('button', {name: 'Done'})).toBeEnabled();
    expect(services.fileSystem.listTemporaryFiles()).toHaveLength(2);
  });

  it('deletes the page images when the user confirms', async () => {
    const {services} = await scanPages(2);

    await pressButton('Back');
    await pressButton('Discard scan');

    expect(services.fileSystem.listTemporaryFiles()).toEqual([]);
  });
});

describe('Done', () => {
  const SAVING_STEPS = [
    ['imageResizer', 'resizeImage'],
    ['fileSystem', 'readBase64'],
    ['fileSystem', 'writePdf'],
  ];

  it('saves all 7 pages and analyzes the first 5', async () => {
    const app = await renderApp();

    await finishScan(app, 7);

    const [pdfPath] = await listPdfPaths(app);
    expect(await readStoredAnalyses(app.services)).toMatchObject([
      {sourceType: 'scan', pageCount: 7, analyzedPageCount: 5, pdfPath},
    ]);
  });

  it.each(SAVING_STEPS)(
    'keeps the pages when %s.%s fails',
    async (serviceName, methodName) => {
      const app = await scanPages(2, services =>
        failMethod(services[serviceName], methodName),
      );

      await pressButton('Done');

      expect(screen.getByText(/scan could not be saved/)).toBeOnTheScreen();
      expect(app.services.fileSystem.listTemporaryFiles()).toEqual(
        app.pageUris,
      );
      expect(await listPdfPaths(app)).toEqual([]);
    },
  );

  it.each(SAVING_STEPS)(
    'leaves no file when discarded during %s.%s',
    async (serviceName, methodName) => {
      const app = await scanPages(2, services =>
        delayMethod(services[serviceName], methodName, 10000),
      );
      await pressButton('Done');

      await pressButton('Back');
      await pressButton('Discard scan');
      await advanceTime(10000);

      expect(app.services.fileSystem.listTemporaryFiles()).toEqual([]);
      expect(await listPdfPaths(app)).toEqual([]);
    },
  );
});
