export function createPreviewPdfServices() {
  return {};
}
