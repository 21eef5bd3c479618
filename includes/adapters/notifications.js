import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

const CHANNEL_ID = 'deadlines';
const DUPLICATE_PRESS_INTERVAL_MS = 5000;

let pressListener = null;
let bufferedNotification = null;
let lastPress = null;

function reportPress(notification) {
  if (!pressListener) {
    bufferedNotification = notification;
    return;
  }
  // Android reports a cold start both as an event and as the initial notification.
  const isDuplicate =
    lastPress?.id === notification.id &&
    Date.now() - lastPress.timestamp < DUPLICATE_PRESS_INTERVAL_MS;
  if (!isDuplicate) {
    lastPress = {id: notification.id, timestamp: Date.now()};
    pressListener(notification.data.analysisId);
  }
}

async function handleEvent({type, detail}) {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

// At module scope, because notifee drops an event that arrives without a handler.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

async function checkIsAllowed({authorizationStatus}) {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

// Android silently skips an exact alarm that the user has not permitted.
async function getAlarmType() {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export const notifications = {
  async requestPermission() {
    return checkIsAllowed(await notifee.requestPermission());
  },

  async checkHasPermission() {
    return checkIsAllowed(await notifee.getNotificationSettings());
  },

  /** Replaces a pending notification with the same `id`. Rejects a past `timestamp`. */
  async scheduleNotification({
    id,
    analysisId,
    timestamp,
    channelName,
    title,
    body,
  }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        data: {analysisId},
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: {type: await getAlarmType()},
      },
    );
  },

  async listPendingNotifications() {
    const entries = await notifee.getTriggerNotifications();
    return entries.map(({notification}) => ({
      id: notification.id,
      analysisId: notification.data.analysisId,
    }));
  },

  /** Removes the notification whether it is pending or displayed. */
  cancelNotification: id => notifee.cancelNotification(id),

  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  /** Calls `listener(analysisId)` for each press, including the one that launched the app. */
  subscribeToPresses(listener) {
    pressListener = listener;
    if (bufferedNotification) {
      reportPress(bufferedNotification);
      bufferedNotification = null;
    }
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => initial && reportPress(initial.notification));
    }
    return () => {
      pressListener = null;
    };
  },
};
