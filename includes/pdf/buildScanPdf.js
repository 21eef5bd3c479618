import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {loadPdfLib} from './libraries';

const A4_HEIGHT_POINTS = 842;

/** Resolves a base64 PDF with one page per upright base64 JPEG, in the image's proportions. */
export async function buildScanPdf(images) {
  const {PDFDocument} = loadPdfLib();
  const pdfDocument = await PDFDocument.create({updateMetadata: false});
  for (const base64 of images) {
    const image = await pdfDocument.embedJpg(fromBase64(base64));
    const size = image.scaleToFit(A4_HEIGHT_POINTS, A4_HEIGHT_POINTS);
    pdfDocument.addPage([size.width, size.height]).drawImage(image, size);
  }
  // The default yields through timers, which Android suspends in the background.
  return toBase64(await pdfDocument.save({objectsPerTick: Infinity}));
}
