// Only the native module is mocked, so every call passes notifee's own validators.

const NOTIFICATION = {
  id: 'bill-0',
  analysisId: 'bill',
  timestamp: Date.parse('2027-01-17T09:00'),
  channelName: 'Deadline reminders',
  title: 'A deadline is coming up',
  body: 'It is on Wednesday 20 January.',
};
const NATIVE_NOTIFICATION = {id: 'bill-0', data: {analysisId: 'bill'}};
const PRESS_EVENT = {type: 1, detail: {notification: NATIVE_NOTIFICATION}};
const DELIVERED_EVENT = {...PRESS_EVENT, type: 3};

function loadAdapter(platform, {authorizationStatus = 1, alarm = 1} = {}) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const settings = {authorizationStatus, android: {alarm}, ios: {}};
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermission: async () => settings,
    getNotificationSettings: async () => settings,
    getTriggerNotifications: async () => [{notification: NATIVE_NOTIFICATION}],
    getInitialNotification: jest.fn(async () => null),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelNotification: jest.fn(async () => {}),
    cancelAllNotifications: jest.fn(async () => {}),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const taskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => taskProviders.set(name, provider));

  return {
    ...require('../../includes/adapters/notifications'),
    nativeModule,
    emitForegroundEvent: event =>
      DeviceEventEmitter.emit('app.notifee.notification-event', event),
    runHeadlessTask: event =>
      taskProviders.get('app.notifee.notification-event')()(event),
  };
}

async function subscribeListener(notifications) {
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-10T09:41')});
});

describe.each(['android', 'ios'])('on %s', platform => {
  it('schedules a timestamp trigger that carries analysisId', async () => {
    const {notifications, nativeModule} = loadAdapter(platform);

    await notifications.scheduleNotification(NOTIFICATION);

    expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
      [
        {...NATIVE_NOTIFICATION, title: 'A deadline is coming up'},
        {type: 0, timestamp: NOTIFICATION.timestamp},
      ],
    ]);
  });

  it('rejects a past timestamp', async () => {
    const {notifications} = loadAdapter(platform);

    await expect(
      notifications.scheduleNotification({
        ...NOTIFICATION,
        timestamp: Date.now(),
      }),
    ).rejects.toThrow('must be in the future');
  });

  it.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])(
    'maps authorizationStatus %d to %s',
    async (authorizationStatus, expected) => {
      const {notifications} = loadAdapter(platform, {authorizationStatus});

      expect(await notifications.requestPermission()).toBe(expected);
    },
  );

  it('lists pending notifications', async () => {
    const {notifications} = loadAdapter(platform);

    expect(await notifications.listPendingNotifications()).toEqual([
      {id: 'bill-0', analysisId: 'bill'},
    ]);
  });

  it('reports a press that precedes the subscription', async () => {
    const {notifications, emitForegroundEvent} = loadAdapter(platform);
    emitForegroundEvent(PRESS_EVENT);

    const listener = await subscribeListener(notifications);

    expect(listener.mock.calls).toEqual([['bill']]);
  });

  it('does not report a delivery as a press', async () => {
    const {notifications, emitForegroundEvent} = loadAdapter(platform);
    const listener = await subscribeListener(notifications);

    emitForegroundEvent(DELIVERED_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });

  it('cancels all notifications', async () => {
    const {notifications, nativeModule} = loadAdapter(platform);

    await notifications.cancelAllNotifications();

    expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

it('cancels one notification by id', async () => {
  const {notifications, nativeModule} = loadAdapter('ios');

  await notifications.cancelNotification('bill-0');

  expect(nativeModule.cancelNotification).toHaveBeenCalledWith('bill-0');
});

describe('only on Android', () => {
  it('posts to a channel that it has created, with a press action', async () => {
    const {notifications, nativeModule} = loadAdapter('android');

    await notifications.scheduleNotification(NOTIFICATION);

    expect(nativeModule.createChannel.mock.lastCall).toMatchObject([
      {id: 'deadlines', name: 'Deadline reminders'},
    ]);
    const [{android}] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(android).toMatchObject({
      channelId: 'deadlines',
      pressAction: {id: 'default', launchActivity: 'default'},
    });
  });

  it.each([
    [0, 'SET_AND_ALLOW_WHILE_IDLE'],
    [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ])('maps alarm permission %d to %s', async (alarm, expected) => {
    const {notifications, nativeModule} = loadAdapter('android', {alarm});
    const {AlarmType} = require('@notifee/react-native');

    await notifications.scheduleNotification(NOTIFICATION);

    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(AlarmType[trigger.alarmManager.type]).toBe(expected);
  });

  it('treats a blocked channel as denied permission', async () => {
    const {notifications, nativeModule} = loadAdapter('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await notifications.checkHasPermission()).toBe(false);
  });

  it('reports a press from the background', async () => {
    const {notifications, runHeadlessTask} = loadAdapter('android');
    const listener = await subscribeListener(notifications);

    await runHeadlessTask(PRESS_EVENT);

    expect(listener.mock.calls).toEqual([['bill']]);
  });

  it('reports the initial notification', async () => {
    const {notifications, nativeModule} = loadAdapter('android');
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    const listener = await subscribeListener(notifications);

    expect(listener.mock.calls).toEqual([['bill']]);
  });

  it('reports a cold start once when it also arrives as an event', async () => {
    const {notifications, nativeModule, runHeadlessTask} =
      loadAdapter('android');
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    await runHeadlessTask(PRESS_EVENT);

    const listener = await subscribeListener(notifications);

    expect(listener.mock.calls).toEqual([['bill']]);
  });
});
