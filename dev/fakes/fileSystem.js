const DOCUMENTS_URI = 'file:///documents/';

let fileCount = 0;

function createCacheUri() {
  fileCount += 1;
  return `file:///cache/${fileCount}`;
}

/**
 * An in-memory file system. `createUri(base64)` names each temporary file.
 * `pdfFiles` has the API of a Map; its methods may be asynchronous.
 */
export function createFakeFileSystem({
  createUri = createCacheUri,
  pdfFiles = new Map(),
} = {}) {
  const temporaryFiles = new Map();

  async function readBase64(uri) {
    const file = uri.startsWith(DOCUMENTS_URI)
      ? await pdfFiles.get(uri.slice(DOCUMENTS_URI.length))
      : temporaryFiles.get(uri);
    if (!file) {
      throw new Error(`ENOENT: no such file, open '${uri}'`);
    }
    return file.base64;
  }

  return {
    readBase64,
    async getFileSize(uri) {
      const base64 = await readBase64(uri);
      return Math.floor((base64.replaceAll('=', '').length * 3) / 4);
    },
    async deleteTemporaryFile(uri) {
      temporaryFiles.delete(uri);
    },
    async purgeTemporaryFiles({
      retainedUris = [],
      modifiedBefore = Infinity,
    } = {}) {
      for (const [uri, {modifiedAt}] of temporaryFiles) {
        // Inclusive, because a fake clock does not advance between a test's setup and the launch.
        if (!retainedUris.includes(uri) && modifiedAt <= modifiedBefore) {
          temporaryFiles.delete(uri);
        }
      }
    },
    getPdfUri: pdfPath => DOCUMENTS_URI + pdfPath,
    async writePdf(pdfPath, base64) {
      await pdfFiles.set(pdfPath, {base64, modifiedAt: Date.now()});
    },
    async listPdfs() {
      return Array.from(
        await pdfFiles.entries(),
        ([pdfPath, {modifiedAt}]) => ({
          pdfPath,
          modifiedAt,
        }),
      );
    },
    async deletePdf(pdfPath) {
      await pdfFiles.delete(pdfPath);
    },
    async deleteAllPdfs() {
      await pdfFiles.clear();
    },

    // For other fakes and for tests; not part of the service.
    addTemporaryFile(base64) {
      const uri = createUri(base64);
      temporaryFiles.set(uri, {base64, modifiedAt: Date.now()});
      return uri;
    },
    listTemporaryFiles: () => [...temporaryFiles.keys()],
  };
}
