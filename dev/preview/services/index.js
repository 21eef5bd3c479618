import * as indexedDatabase from 'idb-keyval';
import {createFakeServices} from '../../fakes';
import {createFakeStorage} from '../../fakes/storage';
import {createPreviewAnalysisClient} from './analysisClient';
import {createPreviewFileSystem} from './fileSystem';
import {createPreviewImageServices} from './imageServices';
import {createPreviewLanguageServices} from './languageServices';
import {createPreviewOutputServices} from './outputServices';
import {createPreviewPdfServices} from './pdfServices';

/** The in-memory fakes, replaced where the browser can do the real work. */
export function createPreviewServices(device) {
  const fileSystem = createPreviewFileSystem();
  return {
    ...createFakeServices(device, fileSystem),
    ...createPreviewImageServices(device, fileSystem),
    ...createPreviewLanguageServices(device),
    ...createPreviewOutputServices(device, fileSystem),
    ...createPreviewPdfServices(device, fileSystem),
    analysisClient: createPreviewAnalysisClient(device),
    storage: createFakeStorage(device, indexedDatabase),
  };
}
