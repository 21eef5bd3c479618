let fileCount = 0;

function createCacheUri() {
  fileCount += 1;
  return `file:///cache/${fileCount}`;
}

/** An in-memory file system. `createUri(base64)` names each temporary file. */
export function createFakeFileSystem({createUri = createCacheUri} = {}) {
  const temporaryFiles = new Map();

  return {
    async readBase64(uri) {
      if (!temporaryFiles.has(uri)) {
        throw new Error(`ENOENT: no such file, open '${uri}'`);
      }
      return temporaryFiles.get(uri);
    },
    async deleteTemporaryFile(uri) {
      temporaryFiles.delete(uri);
    },
    async purgeTemporaryFiles() {
      temporaryFiles.clear();
    },

    // For other fakes and for tests; not part of the service.
    addTemporaryFile(base64) {
      const uri = createUri(base64);
      temporaryFiles.set(uri, base64);
      return uri;
    },
    listTemporaryFiles: () => [...temporaryFiles.keys()],
  };
}
