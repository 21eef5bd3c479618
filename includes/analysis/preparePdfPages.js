import {AnalysisError} from '@klarvo/contract';
import {assertNotAborted} from './cancellation';
import {prepareImagePage} from './prepareImagePage';

// 200 dpi on A4: text recognition needs more pixels than the upload keeps.
const RENDERED_IMAGE = {maxDimension: 2340, quality: 0.9};

async function renderPage(pdfUri, pageIndex, {pdfRenderer}) {
  try {
    return await pdfRenderer.renderPage(pdfUri, pageIndex, RENDERED_IMAGE);
  } catch (error) {
    throw new AnalysisError(
      'pdf_damaged',
      `pageIndex ${pageIndex} could not be rendered: ${error.message}`,
    );
  }
}

async function prepareRenderedPage(pdfUri, pageIndex, options) {
  const {services, signal} = options;
  assertNotAborted(signal);
  const imageUri = await renderPage(pdfUri, pageIndex, services);
  try {
    return await prepareImagePage(imageUri, options);
  } finally {
    await services.fileSystem.deleteTemporaryFile(imageUri);
  }
}

/**
 * Resolves one request page per entry of `pageTexts`. A null entry is rendered
 * and read like a photo, one page at a time to limit memory use.
 */
export async function preparePdfPages(pdfUri, pageTexts, options) {
  const pages = [];
  for (const [pageIndex, text] of pageTexts.entries()) {
    pages.push(
      text === null
        ? await prepareRenderedPage(pdfUri, pageIndex, options)
        : {image: null, text},
    );
  }
  return pages;
}
