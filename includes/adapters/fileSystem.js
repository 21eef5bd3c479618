import {nanoid} from 'nanoid/non-secure';
import RNFS from 'react-native-fs';
import {PDF_DIRECTORY} from '../domain/pdfFiles';

// The cache also holds databases of the OS and of libraries, which a purge must keep.
const TEMPORARY_NAME_PATTERNS = [
  /\.(jpe?g|png|hei[cf]|webp|gif|pdf)$/i,
  /^(klarvo-|VisionCamera_|rn_image_picker_|mlkit_docscan_)/,
  // The pickers' copies: a UUID, or the iOS inbox directory.
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i,
  /-Inbox$/,
];

// The iOS scanner writes its pages to the documents directory.
const SCANNER_PAGE_PREFIX = 'DOCUMENT_SCAN_';

/** iOS spells the same directory as /private/var and /var, with or without a trailing slash. */
function normalizePath(path) {
  return path
    .replace(/\/+/g, '/')
    .replace(/^\/private\/var\//, '/var/')
    .replace(/\/$/, '');
}

/** react-native-fs strips the scheme from a URI but does not percent-decode it. */
export function convertUriToPath(uri) {
  return uri.startsWith('file:')
    ? normalizePath(decodeURIComponent(uri.slice('file:'.length)))
    : uri;
}

function getDocumentsPath(relativePath = '') {
  return normalizePath(`${RNFS.DocumentDirectoryPath}/${relativePath}`);
}

function listTemporaryDirectories() {
  const paths = [RNFS.CachesDirectoryPath, RNFS.TemporaryDirectoryPath];
  return [...new Set(paths.filter(Boolean).map(normalizePath))];
}

function isTemporaryPath(path) {
  const prefixes = [
    ...listTemporaryDirectories().map(directory => `${directory}/`),
    getDocumentsPath(SCANNER_PAGE_PREFIX),
  ];
  return (
    !path.split('/').includes('..') &&
    prefixes.some(prefix => path.startsWith(prefix))
  );
}

async function deleteIfPresent(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

async function readDirectory(path) {
  return (await RNFS.exists(path)) ? RNFS.readDir(path) : [];
}

async function listPurgeableFiles() {
  const directories = [...listTemporaryDirectories(), getDocumentsPath()];
  const entryLists = await Promise.all(
    directories.map(directory => readDirectory(directory).catch(() => [])),
  );
  return entryLists
    .flat()
    .filter(({name}) =>
      TEMPORARY_NAME_PATTERNS.some(pattern => pattern.test(name)),
    )
    .map(({path, mtime}) => ({
      path: normalizePath(path),
      modifiedAt: Number(mtime),
    }))
    .filter(({path}) => isTemporaryPath(path));
}

/** A `pdfPath` is relative to the documents directory, whose location changes on iOS. */
export const fileSystem = {
  readBase64: async uri => RNFS.readFile(convertUriToPath(uri), 'base64'),

  async getFileSize(uri) {
    const {size} = await RNFS.stat(convertUriToPath(uri));
    return size;
  },

  /** Never rejects. Ignores a `uri` outside the app's temporary directories, such as a gallery original. */
  async deleteTemporaryFile(uri) {
    try {
      const path = convertUriToPath(uri);
      if (isTemporaryPath(path)) {
        await RNFS.unlink(path);
      }
    } catch {
      // The file is already deleted, or the next launch purges it.
    }
  },

  /** Never rejects. `modifiedBefore` is a timestamp in milliseconds. */
  async purgeTemporaryFiles({
    retainedUris = [],
    modifiedBefore = Infinity,
  } = {}) {
    for (const {path, modifiedAt} of await listPurgeableFiles()) {
      const isRetained = retainedUris.map(convertUriToPath).includes(path);
      if (!isRetained && modifiedAt < modifiedBefore) {
        await RNFS.unlink(path).catch(() => {});
      }
    }
  },

  getPdfUri: pdfPath => `file://${encodeURI(getDocumentsPath(pdfPath))}`,

  /** Writes to the cache first, so that a crash or a full disk leaves no partial PDF. */
  async writePdf(pdfPath, base64) {
    const cachePath = `${RNFS.CachesDirectoryPath}/klarvo-${nanoid()}.pdf`;
    try {
      await RNFS.mkdir(getDocumentsPath(PDF_DIRECTORY), {
        NSURLIsExcludedFromBackupKey: true,
      });
      await RNFS.writeFile(cachePath, base64, 'base64');
      await RNFS.moveFile(cachePath, getDocumentsPath(pdfPath));
    } catch (error) {
      await RNFS.unlink(cachePath).catch(() => {});
      throw error;
    }
  },

  /** Resolves `[{pdfPath, modifiedAt}]`. */
  async listPdfs() {
    const entries = await readDirectory(getDocumentsPath(PDF_DIRECTORY));
    return entries.map(({name, mtime}) => ({
      pdfPath: `${PDF_DIRECTORY}/${name}`,
      modifiedAt: Number(mtime),
    }));
  },

  /** Resolves for a missing file too. */
  async deletePdf(pdfPath) {
    // `unlink` is recursive, so an empty path would delete the documents directory.
    if (!pdfPath?.endsWith('.pdf')) {
      throw new Error(`pdfPath must name a PDF file, received "${pdfPath}"`);
    }
    await deleteIfPresent(getDocumentsPath(pdfPath));
  },

  deleteAllPdfs: () => deleteIfPresent(getDocumentsPath(PDF_DIRECTORY)),
};
