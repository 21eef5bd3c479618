import {
  CACHES,
  DOCUMENTS,
  MODIFICATION_TIME_MS,
  TMP,
} from '../../support/mockFileManager';
import {createMockDevice} from './mockDevice';

const UUID = '0F8FAD5B-D9CB-469F-A165-70867728950E';

function createDeviceWithFiles(paths) {
  const device = createMockDevice(
    Object.fromEntries(paths.map(path => [path, 'QUJD'])),
  );
  return {...device, ...require('../../../includes/adapters/fileSystem')};
}

describe('reading', () => {
  const PATH = `${CACHES}/Bescheid März 100%.PDF`;
  const URI = `file://${CACHES}/Bescheid%20M%C3%A4rz%20100%25.PDF`;

  it('percent-decodes the URI', async () => {
    const {fileSystem} = createDeviceWithFiles([PATH]);

    expect(await fileSystem.readBase64(URI)).toBe('QUJD');
  });

  it('resolves the size of a file', async () => {
    const {fileSystem} = createDeviceWithFiles([PATH]);

    expect(await fileSystem.getFileSize(URI)).toBe(4);
  });
});

describe('deleteTemporaryFile', () => {
  it.each([
    [`file://${CACHES}/a.jpg`, `${CACHES}/a.jpg`],
    [`file:///private${CACHES}/a.jpg`, `${CACHES}/a.jpg`],
    [`file://${TMP}/a.jpg`, `${TMP}/a.jpg`],
    [`file:///private${TMP}//a.jpg`, `${TMP}/a.jpg`],
    [
      `file://${DOCUMENTS}/DOCUMENT_SCAN_0.jpg`,
      `${DOCUMENTS}/DOCUMENT_SCAN_0.jpg`,
    ],
  ])('deletes %s', async (uri, path) => {
    const {fileSystem, listPaths} = createDeviceWithFiles([path]);

    await fileSystem.deleteTemporaryFile(uri);

    expect(listPaths()).toEqual([]);
  });

  it.each([
    ['file:///storage/DCIM/a.jpg', '/storage/DCIM/a.jpg'],
    [`file://${DOCUMENTS}/pdfs/a.pdf`, `${DOCUMENTS}/pdfs/a.pdf`],
    [`file://${TMP}2/a.jpg`, `${TMP}2/a.jpg`],
    [`file://${TMP}/%2E%2E/a.jpg`, `${TMP}/../a.jpg`],
    [`file://${TMP}/`, `${TMP}/a.jpg`],
    ['content://media/1', 'content://media/1'],
  ])('ignores %s', async (uri, path) => {
    const {fileSystem, listPaths} = createDeviceWithFiles([path]);

    await fileSystem.deleteTemporaryFile(uri);

    expect(listPaths()).toEqual([path]);
  });

  it.each([`file://${TMP}/missing.jpg`, `file://${TMP}/100%.jpg`, undefined])(
    'resolves for %s',
    async uri => {
      const {fileSystem} = createDeviceWithFiles([]);

      await expect(
        fileSystem.deleteTemporaryFile(uri),
      ).resolves.toBeUndefined();
    },
  );
});

describe('purgeTemporaryFiles', () => {
  it('deletes the files of every producer', async () => {
    const {fileSystem, listPaths} = createDeviceWithFiles([
      `${CACHES}/VisionCamera_1.jpg`,
      `${CACHES}/rn_image_picker_lib_temp_1.null`,
      `${CACHES}/${UUID}.JPEG`,
      `${CACHES}/${UUID}/import.pdf`,
      `${CACHES}/mlkit_docscan_ui_client/1.jpg`,
      `${CACHES}/klarvo-share-1`,
      `${TMP}/app.klarvo-Inbox/letter.pdf`,
      `${DOCUMENTS}/DOCUMENT_SCAN_0.jpg`,
    ]);

    await fileSystem.purgeTemporaryFiles();

    expect(listPaths()).toEqual([]);
  });

  it('keeps saved PDFs, unclaimed shares and system caches', async () => {
    const paths = [
      `${DOCUMENTS}/pdfs/a.pdf`,
      `${DOCUMENTS}/Inbox/b.pdf`,
      `${CACHES}/app.klarvo/Cache.db`,
    ];
    const {fileSystem, listPaths} = createDeviceWithFiles(paths);

    await fileSystem.purgeTemporaryFiles();

    expect(listPaths()).toEqual(paths);
  });

  it.each([
    {retainedUris: [`file:///private${TMP}/a.jpg`]},
    {modifiedBefore: MODIFICATION_TIME_MS},
  ])('keeps a file for %j', async options => {
    const {fileSystem, listPaths} = createDeviceWithFiles([`${TMP}/a.jpg`]);

    await fileSystem.purgeTemporaryFiles(options);

    expect(listPaths()).toEqual([`${TMP}/a.jpg`]);
  });
});

describe('PDFs', () => {
  it('lists a written PDF by its relative path', async () => {
    const {fileSystem} = createDeviceWithFiles([]);

    await fileSystem.writePdf('pdfs/a.pdf', 'QUJD');

    expect(await fileSystem.listPdfs()).toEqual([
      {pdfPath: 'pdfs/a.pdf', modifiedAt: 5000},
    ]);
  });

  it('lists none before the directory exists', async () => {
    const {fileSystem} = createDeviceWithFiles([]);

    expect(await fileSystem.listPdfs()).toEqual([]);
  });

  it('excludes the directory from backups', async () => {
    const {fileManager, fileSystem} = createDeviceWithFiles([]);

    await fileSystem.writePdf('pdfs/a.pdf', 'QUJD');

    expect(fileManager.mkdir).toHaveBeenCalledWith(`${DOCUMENTS}/pdfs`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('leaves no partial file when the disk is full', async () => {
    const {fileManager, files, fileSystem, listPaths} = createDeviceWithFiles(
      [],
    );
    fileManager.writeFile.mockImplementation(async path => {
      files.set(path, 'QU');
      throw new Error('ENOSPC');
    });

    await expect(fileSystem.writePdf('pdfs/a.pdf', 'QUJD')).rejects.toThrow(
      'ENOSPC',
    );

    expect(listPaths()).toEqual([]);
  });

  it('deletes one PDF, also when asked twice', async () => {
    const {fileSystem, listPaths} = createDeviceWithFiles([
      `${DOCUMENTS}/pdfs/a.pdf`,
      `${DOCUMENTS}/pdfs/b.pdf`,
    ]);

    await fileSystem.deletePdf('pdfs/a.pdf');
    await fileSystem.deletePdf('pdfs/a.pdf');

    expect(listPaths()).toEqual([`${DOCUMENTS}/pdfs/b.pdf`]);
  });

  it.each(['', null, 'pdfs'])(
    'refuses to delete the pdfPath %j',
    async pdfPath => {
      const {fileSystem} = createDeviceWithFiles([]);

      await expect(fileSystem.deletePdf(pdfPath)).rejects.toThrow(
        'pdfPath must name a PDF file',
      );
    },
  );

  it('deletes all PDFs and nothing else', async () => {
    const {fileSystem, listPaths} = createDeviceWithFiles([
      `${DOCUMENTS}/pdfs/a.pdf`,
      `${DOCUMENTS}/Inbox/b.pdf`,
    ]);

    await fileSystem.deleteAllPdfs();

    expect(listPaths()).toEqual([`${DOCUMENTS}/Inbox/b.pdf`]);
  });
});
