import {assertNotAborted} from './cancellation';

/** Writes a PDF to the documents directory, and deletes it again when `signal` aborted meanwhile. */
export async function savePdf(pdfPath, base64, {fileSystem, signal}) {
  await fileSystem.writePdf(pdfPath, base64);
  if (signal.aborted) {
    await fileSystem.deletePdf(pdfPath);
  }
  assertNotAborted(signal);
}
