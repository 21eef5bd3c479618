// Node 20 lacks these, and PDF.js then draws no text.
import 'core-js/es/array-buffer/transfer-to-fixed-length';
import '../../includes/pdf/polyfills';
import {getDocumentProxy, renderPageAsImage} from 'unpdf';

// PDF.js detaches the buffer that it is given, so every call decodes its own.
function decodePdf(base64) {
  return new Uint8Array(Buffer.from(base64, 'base64'));
}

/** Resolves `[{width, height}]` in points, with each page's rotation applied. */
export async function readPageSizes(base64) {
  const pdfDocument = await getDocumentProxy(decodePdf(base64));
  try {
    const pageSizes = [];
    for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber++) {
      const page = await pdfDocument.getPage(pageNumber);
      const {width, height} = page.getViewport({scale: 1});
      pageSizes.push({width, height});
    }
    return pageSizes;
  } finally {
    await pdfDocument.loadingTask.destroy();
  }
}

/** Node's counterpart of the phone's PDF renderer. Resolves a base64 JPEG; `quality` is 0 to 1. */
export async function renderPdfPage(
  base64,
  pageIndex,
  {maxDimension, quality},
) {
  const {width, height} = (await readPageSizes(base64))[pageIndex];
  const bytes = await renderPageAsImage(decodePdf(base64), pageIndex + 1, {
    canvasImport: async () => require('@napi-rs/canvas'),
    scale: maxDimension / Math.max(width, height),
    format: 'jpeg',
    quality,
  });
  return Buffer.from(bytes).toString('base64');
}
