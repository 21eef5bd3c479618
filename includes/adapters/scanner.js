import {nanoid} from 'nanoid/non-secure';
import DocumentScanner from 'react-native-document-scanner-plugin';
import RNFS from 'react-native-fs';
import {convertUriToPath} from './fileSystem';

/** iOS writes the page to the documents directory, which iCloud backs up. */
async function moveToCache(pageUri) {
  const cachePath = `${RNFS.CachesDirectoryPath}/klarvo-page-${nanoid()}.jpg`;
  try {
    await RNFS.moveFile(convertUriToPath(pageUri), cachePath);
    return `file://${cachePath}`;
  } catch {
    // The page is still readable, and `deleteTemporaryFile` accepts it there too.
    return pageUri;
  }
}

export const scanner = {
  /**
   * Resolves the URIs of the cropped pages, none when the user cancels. iOS
   * ignores `maxPageCount`.
   */
  async scanPages({maxPageCount}) {
    const {scannedImages = []} = await DocumentScanner.scanDocument({
      croppedImageQuality: 90,
      maxNumDocuments: maxPageCount,
    });
    return Promise.all(scannedImages.map(moveToCache));
  },
};
