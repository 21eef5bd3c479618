import {clear, createStore, del, entries, get, set} from 'idb-keyval';
import {createFakeFileSystem} from '../../fakes/fileSystem';
import {decodeBlob} from './browserFiles';

/**
 * Temporary files have object URLs, so that an Image can show them. PDFs are
 * in IndexedDB, so that they survive a reload.
 */
export function createPreviewFileSystem() {
  const store = createStore('documents', 'pdfs');
  return createFakeFileSystem({
    createUri: base64 => URL.createObjectURL(decodeBlob(base64)),
    pdfFiles: {
      get: pdfPath => get(pdfPath, store),
      set: (pdfPath, file) => set(pdfPath, file, store),
      delete: pdfPath => del(pdfPath, store),
      entries: () => entries(store),
      clear: () => clear(store),
    },
  });
}
