import {CACHES, DOCUMENTS, TMP} from '../../support/mockFileManager';
import {createMockDevice} from './mockDevice';

describe('scanner', () => {
  const PAGE_PATH = `${DOCUMENTS}/DOCUMENT_SCAN_0.jpg`;
  const SUCCESS = {status: 'success', scannedImages: [`file://${PAGE_PATH}`]};

  function createScanner(response) {
    const scanDocument = jest.fn().mockResolvedValue(response);
    const device = createMockDevice(
      {[PAGE_PATH]: 'page'},
      {DocumentScanner: {scanDocument}},
    );
    return {
      ...device,
      scanDocument,
      ...require('../../../includes/adapters/scanner'),
    };
  }

  it('moves each page out of the documents directory', async () => {
    const {files, readUri, scanner} = createScanner(SUCCESS);

    const pageUris = await scanner.scanPages({maxPageCount: 30});

    expect(pageUris.map(readUri)).toEqual(['page']);
    expect(files.has(PAGE_PATH)).toBe(false);
  });

  it('keeps a page that cannot be moved', async () => {
    const {fileManager, readUri, scanner} = createScanner(SUCCESS);
    fileManager.moveFile.mockRejectedValue(new Error('ENOSPC'));

    const pageUris = await scanner.scanPages({maxPageCount: 30});

    expect(pageUris.map(readUri)).toEqual(['page']);
  });

  it('passes the page limit', async () => {
    const {scanDocument, scanner} = createScanner(SUCCESS);

    await scanner.scanPages({maxPageCount: 4});

    expect(scanDocument.mock.lastCall).toMatchObject([{maxNumDocuments: 4}]);
  });

  it('resolves no pages on cancel', async () => {
    const {scanner} = createScanner({status: 'cancel'});

    expect(await scanner.scanPages({maxPageCount: 30})).toEqual([]);
  });
});

describe('documentPicker', () => {
  function createPicker(overrides) {
    const RNDocumentPicker = {
      pick: jest.fn(async () => [{uri: `file://${TMP}/Bescheid%20100%25.PDF`}]),
      keepLocalCopy: async ({files: [{fileName}]}) => [
        {status: 'success', localUri: `file://${CACHES}/1/${fileName}`},
      ],
      ...overrides,
    };
    createMockDevice({}, {RNDocumentPicker});
    return {
      ...RNDocumentPicker,
      ...require('../../../includes/adapters/documentPicker'),
    };
  }

  it('resolves a copy with an ASCII name', async () => {
    const {documentPicker} = createPicker();

    expect(await documentPicker.pickPdf()).toBe(
      `file://${CACHES}/1/import.pdf`,
    );
  });

  it('asks for a copy of one PDF, never the original', async () => {
    const {documentPicker, pick} = createPicker();

    await documentPicker.pickPdf();

    expect(pick.mock.lastCall).toMatchObject([
      {mode: 'import', type: ['com.adobe.pdf'], allowMultiSelection: false},
    ]);
  });

  it('resolves null on cancel', async () => {
    const {documentPicker} = createPicker({
      pick: jest.fn().mockRejectedValue({code: 'OPERATION_CANCELED'}),
    });

    expect(await documentPicker.pickPdf()).toBeNull();
  });

  it('rejects when the copy fails', async () => {
    const {documentPicker} = createPicker({
      keepLocalCopy: async () => [{status: 'error', copyError: 'ENOSPC'}],
    });

    await expect(documentPicker.pickPdf()).rejects.toThrow('ENOSPC');
  });
});

describe('pdfRenderer', () => {
  const PDF_URI = `file://${CACHES}/a%20b.pdf`;
  const OPTIONS = {maxDimension: 2340, quality: 0.9};

  function createRenderer() {
    // Like the native module, `closePdf` deletes the rendered file.
    const PdfPageImage = {
      generate: jest.fn(async (path, pageIndex) => {
        device.files.set(`${TMP}/page.jpg`, `page ${pageIndex}`);
        return {uri: `file:///private${TMP}/page.jpg`};
      }),
      closePdf: jest.fn(async () => device.files.delete(`${TMP}/page.jpg`)),
    };
    const device = createMockDevice({}, {PdfPageImage});
    return {
      ...device,
      ...PdfPageImage,
      ...require('../../../includes/adapters/pdfRenderer'),
    };
  }

  it('passes a decoded path and the quality in percent', async () => {
    const {generate, pdfRenderer} = createRenderer();

    await pdfRenderer.renderPage(PDF_URI, 1, OPTIONS);

    expect(generate).toHaveBeenCalledWith(`${CACHES}/a b.pdf`, 1, 10, {
      format: 'jpeg',
      quality: 90,
      maxDimension: 2340,
    });
  });

  it('gives each of two concurrent calls its own image', async () => {
    const {pdfRenderer, readUri} = createRenderer();

    const uris = await Promise.all(
      [0, 1].map(pageIndex =>
        pdfRenderer.renderPage(PDF_URI, pageIndex, OPTIONS),
      ),
    );

    expect(uris.map(readUri)).toEqual(['page 0', 'page 1']);
  });

  it('closes the document after a failure', async () => {
    const {closePdf, generate, pdfRenderer} = createRenderer();
    generate.mockRejectedValue(new Error('INTERNAL_ERROR'));

    await expect(pdfRenderer.renderPage(PDF_URI, 0, OPTIONS)).rejects.toThrow(
      'INTERNAL_ERROR',
    );

    expect(closePdf).toHaveBeenCalledWith(`${CACHES}/a b.pdf`);
  });

  it('renders again after a failure', async () => {
    const {generate, pdfRenderer, readUri} = createRenderer();
    generate.mockRejectedValueOnce(new Error('INTERNAL_ERROR'));
    await pdfRenderer.renderPage(PDF_URI, 0, OPTIONS).catch(() => {});

    expect(readUri(await pdfRenderer.renderPage(PDF_URI, 1, OPTIONS))).toBe(
      'page 1',
    );
  });
});
