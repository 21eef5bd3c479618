/** Keeps scheduled notifications in `notifications` of the device state. */
export function createFakeNotifications(device) {
  let pressListener = null;
  let launchAnalysisId = null;

  function removeNotification(id) {
    device.setState(state => ({
      notifications: state.notifications.filter(entry => entry.id !== id),
    }));
  }

  async function checkHasPermission() {
    return device.getState().hasNotificationPermission;
  }

  return {
    checkHasPermission,
    requestPermission: checkHasPermission,
    async scheduleNotification(notification) {
      if (notification.timestamp <= Date.now()) {
        throw new Error(
          `timestamp must be in the future, received ${notification.timestamp}`,
        );
      }
      removeNotification(notification.id);
      device.setState(state => ({
        notifications: [...state.notifications, notification],
      }));
    },
    listPendingNotifications: async () =>
      device
        .getState()
        .notifications.filter(({timestamp}) => timestamp > Date.now())
        .map(({id, analysisId}) => ({id, analysisId})),
    cancelNotification: async id => removeNotification(id),
    cancelAllNotifications: async () => device.setState({notifications: []}),
    subscribeToPresses(listener) {
      pressListener = listener;
      if (launchAnalysisId) {
        listener(launchAnalysisId);
        launchAnalysisId = null;
      }
      return () => {
        pressListener = null;
      };
    },

    // For the preview's panel and for tests; not part of the service.
    pressNotification(id) {
      const {analysisId} = device
        .getState()
        .notifications.find(entry => entry.id === id);
      removeNotification(id);
      if (pressListener) {
        pressListener(analysisId);
      } else {
        launchAnalysisId = analysisId;
      }
    },
  };
}
