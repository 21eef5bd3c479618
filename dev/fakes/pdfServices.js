export function createFakePdfServices() {
  return {};
}
