export function createFakeMapView() {
  return null;
}
