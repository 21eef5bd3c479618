import {randomBytes} from 'node:crypto';
import {PDFDocument} from '@cantoo/pdf-lib';
import {
  buildPageText,
  buildPdf,
  buildTextPdf,
  INVALID_FILE_BUILDERS,
} from '../../dev/fakes/pdfFixtures';
import {readPdf} from '../../includes/pdf/readPdf';

// As on Hermes, so that PDF.js runs on the app's polyfills. TextDecoder
// stays, because Jest resolves the Node build of its polyfill, which needs it.
beforeAll(() => {
  for (const name of ['Iterator', 'ReadableStream', 'structuredClone']) {
    globalThis[name] = undefined;
  }
});

it('keeps line breaks, umlauts and the euro sign', async () => {
  expect(await readPdf(await buildTextPdf(1))).toEqual({
    pageCount: 1,
    pageTexts: [
      'Seite 1\nBitte überweisen Sie den offenen Betrag von 64,98 €\nauf das unten genannte Konto.',
    ],
  });
});

it('reads the first 5 of 30 pages in order', async () => {
  const {pageCount, pageTexts} = await readPdf(await buildTextPdf(30));

  expect(pageCount).toBe(30);
  expect(pageTexts.map(text => text.split('\n')[0])).toEqual([
    'Seite 1',
    'Seite 2',
    'Seite 3',
    'Seite 4',
    'Seite 5',
  ]);
});

it('judges the text layer per page', async () => {
  const {pageTexts} = await readPdf(await buildPdf(['', buildPageText(2)]));

  expect(pageTexts).toEqual([null, expect.stringContaining('Seite 2')]);
});

it('reads a PDF that has only an owner password', async () => {
  const pdf = await buildTextPdf(1, {encryption: {ownerPassword: 'secret'}});

  expect((await readPdf(pdf)).pageTexts[0]).toContain('64,98 €');
});

it.each([
  ['pdfDamaged', 'pdf_damaged'],
  ['pdfLocked', 'pdf_locked'],
  ['tooManyPages', 'too_many_pages'],
])('rejects the %s fixture with %s', async (fixtureName, code) => {
  const pdf = await INVALID_FILE_BUILDERS[fixtureName]();

  await expect(readPdf(pdf)).rejects.toMatchObject({code});
});

it('reads the value of a filled form field', async () => {
  const pdfDocument = await PDFDocument.load(await buildTextPdf(1));
  const field = pdfDocument.getForm().createTextField('Mahngebühr');
  field.setText('12,50 €');
  field.addToPage(pdfDocument.getPage(0));

  const {pageTexts} = await readPdf(await pdfDocument.saveAsBase64());

  expect(pageTexts[0]).toContain('Mahngebühr: 12,50 €');
});

it('reads a file that spans many ranges', async () => {
  const pdfDocument = await PDFDocument.load(await buildTextPdf(1));
  await pdfDocument.attach(randomBytes(1e6).toString('base64'), 'data.bin');

  const {pageTexts} = await readPdf(await pdfDocument.saveAsBase64());

  expect(pageTexts[0]).toContain('64,98 €');
});
