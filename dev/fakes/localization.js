export function createFakeLocalization(device) {
  return {getSystemLocales: () => [device.getState().systemLocale]};
}
