import {screen} from '@testing-library/react-native';
import {
  buildPageText,
  buildPdf,
  buildTextPdf,
  INVALID_FILE_BUILDERS,
} from '../../dev/fakes/pdfFixtures';
import {pressButton, readStoredAnalyses, renderApp} from '../support/renderApp';
import {failMethod, importFile, listPdfPaths} from '../support/sources';

async function importPdf(base64, configureServices) {
  const app = await renderApp({configureServices});
  await importFile(app, base64);
  return app;
}

describe('Import PDF', () => {
  it('keeps the PDF with its record', async () => {
    const pdf = await buildTextPdf(2);

    const {services} = await importPdf(pdf);

    const [{pdfPath}] = await readStoredAnalyses(services);
    const {getPdfUri, readBase64} = services.fileSystem;
    expect(await readBase64(getPdfUri(pdfPath))).toBe(pdf);
  });

  it('sends an image only for the page without a text layer', async () => {
    const {device} = await importPdf(await buildPdf([buildPageText(1), '']));

    expect(device.getState().analysisRequests[0].pages).toEqual([
      {image: null, text: expect.stringContaining('Seite 1')},
      {image: expect.any(String), text: expect.stringContaining('Mahnung')},
    ]);
  });

  it('says that 5 of 12 pages were read', async () => {
    await importPdf(await buildTextPdf(12));

    expect(
      screen.getByText(
        'Pages 1–5 of 12 were read. A deadline may be on a later page.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows no notice when all 5 pages were read', async () => {
    await importPdf(await buildTextPdf(5));

    expect(screen.getByText('5 pages · saved on this phone')).toBeOnTheScreen();
    expect(screen.queryByText(/were read/)).toBeNull();
  });

  it('truncates page text over the request limit and says so', async () => {
    const {device} = await importPdf(await buildPdf(['']), ({textRecognizer}) =>
      jest
        .spyOn(textRecognizer, 'recognizeText')
        .mockResolvedValue('Wort '.repeat(5000)),
    );

    expect(device.getState().analysisRequests[0].pages[0].text).toHaveLength(
      20000,
    );
    expect(screen.getByText(/only its first part was read/)).toBeOnTheScreen();
  });

  it('stays on Home when the picker is cancelled', async () => {
    await importPdf(null);

    expect(screen.getByRole('button', {name: 'Take a photo'})).toBeEnabled();
  });

  it('keeps the result and says so when the copy cannot be written', async () => {
    const {services} = await importPdf(await buildTextPdf(1), ({fileSystem}) =>
      failMethod(fileSystem, 'writePdf'),
    );

    expect(screen.getByText(/could not keep a copy/)).toBeOnTheScreen();
    expect(await readStoredAnalyses(services)).toMatchObject([{pdfPath: null}]);
  });

  it.each([
    ['fileEmpty', 'This file is empty'],
    ['fileTooLarge', 'This file is too large'],
    ['fileUnsupported', 'Klarvo cannot read this type of file'],
    ['pdfDamaged', 'This PDF is damaged'],
    ['pdfLocked', 'This PDF needs a password'],
    ['tooManyPages', 'This PDF has too many pages'],
  ])(
    '%s shows "%s" and leaves no record or file',
    async (fixtureName, title) => {
      const app = await importPdf(await INVALID_FILE_BUILDERS[fixtureName]());

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(await readStoredAnalyses(app.services)).toEqual([]);
      expect(await listPdfPaths(app)).toEqual([]);
      expect(app.services.fileSystem.listTemporaryFiles()).toEqual([]);
    },
  );

  it.each([
    [20971520, 1],
    [20971521, 0],
  ])('reads a file of %i bytes %i time(s)', async (byteCount, readCount) => {
    const {services} = await importPdf(
      await buildTextPdf(1),
      ({fileSystem}) => {
        jest.spyOn(fileSystem, 'getFileSize').mockResolvedValue(byteCount);
        jest.spyOn(fileSystem, 'readBase64');
      },
    );

    expect(services.fileSystem.readBase64).toHaveBeenCalledTimes(readCount);
  });
});

describe('PDF viewer', () => {
  async function openViewer(configureServices) {
    const app = await importPdf(await buildTextPdf(3), configureServices);
    await pressButton('View your PDF');
    const [{pdfPath, title}] = await readStoredAnalyses(app.services);
    return {...app, title, uri: app.services.fileSystem.getPdfUri(pdfPath)};
  }

  it('shows the page position', async () => {
    await openViewer();

    expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  });

  it('shares the PDF under the title of its result', async () => {
    const {device, title, uri} = await openViewer();

    await pressButton('Share');

    expect(device.getState().sharedItems).toEqual([
      {uri, fileName: `${title}.pdf`},
    ]);
  });

  it('opens the PDF with another app', async () => {
    const {device, title, uri} = await openViewer();

    await pressButton('Open with');

    expect(device.getState().openedPdf).toEqual({uri, title});
  });

  it('reports that no other app can open it', async () => {
    await openViewer(({documentViewer}) =>
      failMethod(documentViewer, 'openPdf'),
    );

    await pressButton('Open with');

    expect(screen.getByText(/No other app/)).toBeOnTheScreen();
  });

  it('reports a missing file', async () => {
    const {services} = await importPdf(await buildTextPdf(1));
    await services.fileSystem.deleteAllPdfs();

    await pressButton('View your PDF');

    expect(screen.getByText('This PDF cannot be shown')).toBeOnTheScreen();
  });
});
