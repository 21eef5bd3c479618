const PDF_HEADER_BASE64 = btoa('%PDF-1.7\n');

/**
 * Records `printedPages`, a list of `{html, fontNames}`. `renderPdf(page)`
 * resolves the file's content as base64.
 */
export function createFakePdfPrinter(
  device,
  fileSystem,
  renderPdf = async () => PDF_HEADER_BASE64,
) {
  async function printPdf(page) {
    device.setState(state => ({printedPages: [...state.printedPages, page]}));
    return fileSystem.addTemporaryFile(await renderPdf(page));
  }

  return {printPdf};
}
