import PdfPageImage from '@dariyd/react-native-pdf-page-image';
import {nanoid} from 'nanoid/non-secure';
import RNFS from 'react-native-fs';
import {convertUriToPath} from './fileSystem';

// The library's maximum; `maxDimension` only lowers the scale.
const SCALE = 10;

// Calls run sequentially, because the library's document cache on iOS has no lock.
let lastRender = Promise.resolve();

async function renderToCache(pdfPath, pageIndex, {maxDimension, quality}) {
  try {
    const {uri} = await PdfPageImage.generate(pdfPath, pageIndex, SCALE, {
      format: 'jpeg',
      quality: quality * 100,
      maxDimension,
    });
    // `close` deletes the library's own file.
    const cachePath = `${RNFS.CachesDirectoryPath}/klarvo-page-${nanoid()}.jpg`;
    await RNFS.moveFile(convertUriToPath(uri), cachePath);
    return `file://${cachePath}`;
  } finally {
    await PdfPageImage.close(pdfPath);
  }
}

export const pdfRenderer = {
  /** Resolves the URI of a temporary JPEG. `pageIndex` starts at 0; `quality` is 0 to 1. */
  renderPage(pdfUri, pageIndex, options) {
    // The library does not percent-decode a URI on Android, so it gets a path.
    const startRender = () =>
      renderToCache(convertUriToPath(pdfUri), pageIndex, options);
    lastRender = lastRender.then(startRender, startRender);
    return lastRender;
  },
};
