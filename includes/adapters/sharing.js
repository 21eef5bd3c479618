import {nanoid} from 'nanoid/non-secure';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {convertUriToPath} from './fileSystem';

// At up to 4 bytes per character, within the limit of 255 bytes for a file name.
const MAX_NAME_LENGTH = 60;

function sanitizeFileName(fileName) {
  const baseName = fileName
    .replace(/\.pdf$/i, '')
    .replace(/[\s\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const shortName = [...baseName].slice(0, MAX_NAME_LENGTH).join('').trim();
  return `${shortName || 'Klarvo'}.pdf`;
}

export const sharing = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },

  /**
   * Shares a copy in the cache: Android cannot share from the documents
   * directory. The receiver may read it later, so the next launch purges it.
   */
  async sharePdf(uri, fileName) {
    const directory = `${RNFS.CachesDirectoryPath}/klarvo-outgoing-${nanoid()}`;
    const safeName = sanitizeFileName(fileName);
    await RNFS.mkdir(directory);
    await RNFS.copyFile(convertUriToPath(uri), `${directory}/${safeName}`);
    await Share.open({
      url: `file://${encodeURI(directory)}/${encodeURIComponent(safeName)}`,
      type: 'application/pdf',
      failOnCancel: false,
    });
  },
};
