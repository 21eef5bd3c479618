export function createPreviewLanguageServices() {
  return {};
}
