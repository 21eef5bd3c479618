/** Follows `systemLocale` and `layoutDirection`, and records `restartDirection`. */
export function createFakeLocalization(device) {
  return {
    getSystemLocales: () => [device.getState().systemLocale],
    getLayoutDirection: () => device.getState().layoutDirection,
    lockLayoutDirection: () => device.setState({isLayoutDirectionLocked: true}),
    restartInDirection: async direction =>
      device.setState({
        layoutDirection: direction,
        restartDirection: direction,
      }),
    getRestartDirection: async () => device.getState().restartDirection,
  };
}
