import {AnalysisError, MAX_PAGE_COUNT} from '@klarvo/contract';
import {detectFileType} from '../domain/fileType';
import {MAX_FILE_MEGABYTES} from '../domain/pdfFiles';
import {readPdf} from '../pdf/readPdf';
import {prepareImagePage} from './prepareImagePage';
import {preparePdfPages} from './preparePdfPages';

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

async function readImage({sourceType, uri}, options) {
  const page = await prepareImagePage(uri, options);
  return {sourceType, pages: [page], pageCount: 1};
}

async function readScan({analysisId, pdfPath, pageCount}, options) {
  const pdfUri = options.services.fileSystem.getPdfUri(pdfPath);
  // A scan has no text layer.
  const pageTexts = Array(Math.min(pageCount, MAX_PAGE_COUNT)).fill(null);
  const pages = await preparePdfPages(pdfUri, pageTexts, options);
  return {sourceType: 'scan', pages, pageCount, analysisId, pdfPath};
}

function validateFileSize(byteCount) {
  if (byteCount === 0 || byteCount > MAX_FILE_BYTES) {
    throw new AnalysisError(
      byteCount === 0 ? 'file_empty' : 'file_too_large',
      `byteCount must be between 1 and ${MAX_FILE_BYTES}, received ${byteCount}`,
    );
  }
}

async function readFile({sourceType, uri}, options) {
  const {fileSystem} = options.services;
  validateFileSize(await fileSystem.getFileSize(uri));
  const base64 = await fileSystem.readBase64(uri);
  const fileType = detectFileType(base64);
  if (!fileType) {
    throw new AnalysisError(
      'file_unsupported',
      'uri must be an image or a PDF',
    );
  }
  if (fileType === 'image') {
    // Some Android file providers ignore the PDF picker's type filter.
    const imageSourceType = sourceType === 'shared' ? 'shared' : 'gallery';
    return readImage({sourceType: imageSourceType, uri}, options);
  }
  const {pageCount, pageTexts} = await readPdf(base64);
  const pages = await preparePdfPages(uri, pageTexts, options);
  return {sourceType: 'pdf', pages, pageCount, pdfBase64: base64};
}

const READER_BY_SOURCE_TYPE = {
  camera: readImage,
  gallery: readImage,
  scan: readScan,
  pdf: readFile,
  shared: readFile,
};

/**
 * `source` is `{sourceType, uri}`, or a pending scan with the `sourceType`
 * `scan`. Resolves `{sourceType, pages, pageCount}`, plus `analysisId` and
 * `pdfPath` for a scan and `pdfBase64` for any other PDF.
 */
export function readSource(source, options) {
  return READER_BY_SOURCE_TYPE[source.sourceType](source, options);
}
