import {PDFDocument} from '@cantoo/pdf-lib';

/** The text of a page, long enough to count as a text layer. */
export function buildPageText(pageNumber) {
  return `Seite ${pageNumber}\nBitte überweisen Sie den offenen Betrag von 64,98 €\nauf das unten genannte Konto.`;
}

/** Resolves a base64 PDF with one page per text. An empty text gives a page without a text layer. */
export async function buildPdf(pageTexts, {encryption} = {}) {
  const pdfDocument = await PDFDocument.create();
  for (const text of pageTexts) {
    pdfDocument.addPage().drawText(text, {x: 60, y: 740, size: 16});
  }
  if (encryption) {
    pdfDocument.encrypt(encryption);
  }
  return pdfDocument.saveAsBase64({objectsPerTick: Infinity});
}

export function buildTextPdf(pageCount, options) {
  const pageTexts = Array.from({length: pageCount}, (_, index) =>
    buildPageText(index + 1),
  );
  return buildPdf(pageTexts, options);
}

/** Builders of base64 files that the app rejects, by the key of their message. */
export const INVALID_FILE_BUILDERS = {
  fileEmpty: async () => '',
  fileTooLarge: async () =>
    Buffer.alloc(21 * 1024 * 1024, '%PDF-').toString('base64'),
  fileUnsupported: async () => Buffer.from('Dear Samira').toString('base64'),
  pdfDamaged: async () => (await buildTextPdf(2)).slice(0, 400),
  pdfLocked: () => buildTextPdf(1, {encryption: {userPassword: 'secret'}}),
  tooManyPages: () => buildTextPdf(31),
};
