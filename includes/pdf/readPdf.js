import {AnalysisError, MAX_PAGE_COUNT} from '@klarvo/contract';
import {MAX_PDF_PAGE_COUNT} from '../domain/pdfFiles';
import {parseTextLayer} from '../domain/textLayer';
import {buildRangeOptions} from './base64Transport';
import {loadPdfJs} from './libraries';

// No option that fetches a file or needs a DOM.
const DOCUMENT_OPTIONS = {
  useSystemFonts: true,
  disableFontFace: true,
  useWasm: false,
  useWorkerFetch: false,
  // Warnings quote the document's content.
  verbosity: 0,
};

async function waitForDocument(loadingTask) {
  try {
    return await loadingTask.promise;
  } catch (error) {
    throw new AnalysisError(
      error.name === 'PasswordException' ? 'pdf_locked' : 'pdf_damaged',
      `the PDF could not be opened: ${error.message}`,
    );
  }
}

function validatePageCount(pageCount) {
  if (pageCount < 1 || pageCount > MAX_PDF_PAGE_COUNT) {
    throw new AnalysisError(
      pageCount < 1 ? 'pdf_damaged' : 'too_many_pages',
      `pageCount must be between 1 and ${MAX_PDF_PAGE_COUNT}, received ${pageCount}`,
    );
  }
}

/** The values of a filled form are annotations, which the page's text content omits. */
async function readFormLines(page) {
  const annotations = await page.getAnnotations();
  return annotations
    .filter(
      ({fieldType, fieldValue, hidden}) =>
        fieldType === 'Tx' && fieldValue && !hidden,
    )
    .map(
      ({alternativeText, fieldName, fieldValue}) =>
        `${alternativeText || fieldName}: ${fieldValue}`,
    );
}

async function readPageText(pdfDocument, pageNumber) {
  try {
    const page = await pdfDocument.getPage(pageNumber);
    const {items} = await page.getTextContent();
    const text = parseTextLayer(
      items.map(({str, hasEOL}) => (hasEOL ? `${str}\n` : str)).join(''),
    );
    return text && [text, ...(await readFormLines(page))].join('\n');
  } catch {
    // The system's renderer may still draw a page that PDF.js cannot parse.
    return null;
  }
}

/**
 * Resolves `{pageCount, pageTexts}`. `pageTexts` covers the pages that are
 * analyzed, with null for a page that has no usable text layer.
 */
export async function readPdf(base64) {
  const loadingTask = loadPdfJs().getDocument({
    ...DOCUMENT_OPTIONS,
    ...buildRangeOptions(base64),
  });
  try {
    const pdfDocument = await waitForDocument(loadingTask);
    const pageCount = pdfDocument.numPages;
    validatePageCount(pageCount);
    const pageTexts = await Promise.all(
      Array.from({length: Math.min(pageCount, MAX_PAGE_COUNT)}, (_, index) =>
        readPageText(pdfDocument, index + 1),
      ),
    );
    return {pageCount, pageTexts};
  } finally {
    await loadingTask.destroy();
  }
}
