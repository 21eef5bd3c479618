export function createPreviewOutputServices() {
  return {};
}
