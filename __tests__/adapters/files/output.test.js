import {CACHES, DOCUMENTS} from '../../support/mockFileManager';
import {createMockDevice} from './mockDevice';

const SAVED_PATH = `${DOCUMENTS}/pdfs/a.pdf`;

describe('sharing', () => {
  function createSharing(path = SAVED_PATH) {
    const open = jest.fn().mockResolvedValue({success: true});
    const device = createMockDevice(
      {[path]: 'content'},
      {RNShare: {open, getConstants: () => ({})}},
    );
    return {...device, open, ...require('../../../includes/adapters/sharing')};
  }

  it('shares text as the message', async () => {
    const {open, sharing} = createSharing();

    await sharing.shareText('Pay 64.98 €');

    expect(open.mock.lastCall).toMatchObject([{message: 'Pay 64.98 €'}]);
  });

  it('resolves when the user closes the share sheet', async () => {
    const {open, sharing} = createSharing();
    open.mockResolvedValue({success: false});

    await expect(
      sharing.sharePdf(`file://${SAVED_PATH}`, 'a.pdf'),
    ).resolves.toBeUndefined();
  });

  it.each([SAVED_PATH, `${CACHES}/Letter.pdf`])(
    'shares a cache copy of %s',
    async path => {
      const {files, open, readUri, sharing} = createSharing(path);

      await sharing.sharePdf(`file://${path}`, 'Letter.pdf');

      const [url] = open.mock.lastCall[0].urls;
      expect(url).toMatch(/Caches\/klarvo-[^/]+\/Letter\.pdf$/);
      expect([readUri(url), files.get(path)]).toEqual(['content', 'content']);
    },
  );

  it.each([
    ['Bescheid März 100%.PDF', 'Bescheid März 100.pdf'],
    ['../../Miete 01/2027', 'Miete 01 2027.pdf'],
    ['تذكير بالدفع.pdf', 'تذكير بالدفع.pdf'],
    ['???', 'Klarvo.pdf'],
    ['账'.repeat(100), `${'账'.repeat(60)}.pdf`],
  ])('names the copy of "%s" safely', async (fileName, expectedName) => {
    const {open, sharing} = createSharing();

    await sharing.sharePdf(`file://${SAVED_PATH}`, fileName);

    const [url] = open.mock.lastCall[0].urls;
    expect(decodeURIComponent(url.split('/').at(-1))).toBe(expectedName);
  });
});

describe('documentViewer', () => {
  it('opens the PDF with read permission only', async () => {
    const viewDocument = jest.fn().mockResolvedValue(null);
    createMockDevice({}, {RNDocumentViewer: {viewDocument}});
    const {
      documentViewer,
    } = require('../../../includes/adapters/documentViewer');

    await documentViewer.openPdf(`file://${SAVED_PATH}`, 'Invoice');

    expect(viewDocument.mock.lastCall.slice(0, 4)).toEqual([
      `file://${SAVED_PATH}`,
      'read',
      'application/pdf',
      'Invoice',
    ]);
  });
});
