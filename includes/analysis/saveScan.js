import {buildScanPath} from '../domain/pdfFiles';
import {buildScanPdf} from '../pdf/buildScanPdf';
import {createAnalysisId} from './analysisId';
import {rejectOnAbort} from './cancellation';
import {savePdf} from './savePdf';

// 200 dpi on A4.
const SCAN_IMAGE = {maxDimension: 2340, quality: 0.75};

// The resizer also applies the EXIF orientation, which a PDF ignores.
async function readScanImage(pageUri, {services, signal}) {
  const {fileSystem, imageResizer} = services;
  const resizedUri = await imageResizer.resizeImage(pageUri, SCAN_IMAGE);
  try {
    return await rejectOnAbort(fileSystem.readBase64(resizedUri), signal);
  } finally {
    await fileSystem.deleteTemporaryFile(resizedUri);
  }
}

/** Saves the pages as one PDF and resolves its pending scan. Keeps `pageUris`, so that a failure loses none. */
export async function saveScan(pageUris, {services, stores, signal}) {
  const images = [];
  for (const pageUri of pageUris) {
    images.push(await readScanImage(pageUri, {services, signal}));
  }
  const analysisId = createAnalysisId();
  const pageCount = pageUris.length;
  const pdfPath = buildScanPath(analysisId, pageCount);
  await savePdf(pdfPath, await buildScanPdf(images), {
    fileSystem: services.fileSystem,
    signal,
  });

  const scan = {analysisId, pdfPath, pageCount, createdAt: Date.now()};
  stores.pendingScanStore.getState().addPendingScan(scan);
  return scan;
}
