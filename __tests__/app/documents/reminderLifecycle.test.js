import {screen} from '@testing-library/react-native';
import {buildSampleAnalysis} from '../../../dev/sampleAnalyses';
import {advanceTime, renderApp, setAppState} from '../../support/renderApp';
import {
  listNotificationTimes,
  openPaymentReminder,
  pressNotification,
  readStoredDeadline,
  saveReminder,
} from './support';

const RESULT_BADGE = 'Document · Payment reminder';
const REGULAR_TIME = new Date('2027-01-17T09:00');
const NOTIFICATION = {
  id: 'bill-0',
  analysisId: 'bill',
  timestamp: REGULAR_TIME.getTime(),
};

function buildScheduledAnalysis({
  id = 'bill',
  dueDate = '2027-01-20',
  time = REGULAR_TIME,
} = {}) {
  const analysis = buildSampleAnalysis('payment-reminder', {id});
  const deadline = {
    ...analysis.deadlines[0],
    dueDate,
    state: 'scheduled',
    notificationId: `${id}-0`,
    notificationTime: time.toISOString(),
  };
  return {...analysis, deadlines: [deadline]};
}

function startWithReminder(overrides) {
  return renderApp({analyses: [buildScheduledAnalysis(overrides)]});
}

describe('notification press', () => {
  it('opens the Result', async () => {
    const {services} = await startWithReminder();

    await pressNotification(services, 'bill-0');

    expect(screen.getByText(RESULT_BADGE)).toBeOnTheScreen();
  });

  it('opens the Result from a cold start', async () => {
    await renderApp({
      analyses: [buildScheduledAnalysis()],
      device: {notifications: [NOTIFICATION]},
      configureServices: services =>
        services.notifications.pressNotification('bill-0'),
    });

    expect(await screen.findByText(RESULT_BADGE)).toBeOnTheScreen();
  });
});

it('names no sender or amount in the notification', async () => {
  const {device} = await startWithReminder();

  expect(device.getState().notifications).toMatchObject([
    {
      title: 'A deadline is coming up',
      body: 'It is on Wednesday 20 January. Tap to see what to do.',
    },
  ]);
});

it('does not fire again when the app is reopened after the reminder', async () => {
  const {device, services, restartApp} = await startWithReminder();
  jest.setSystemTime(new Date('2027-01-18T12:00'));
  device.setState({notifications: []});

  await restartApp();

  expect(device.getState().notifications).toEqual([]);
  expect(await readStoredDeadline(services)).toMatchObject({state: 'notified'});
});

it('keeps an inexact alarm that is late', async () => {
  const {device, services} = await startWithReminder();
  jest.setSystemTime(new Date('2027-01-17T09:20'));
  jest
    .spyOn(services.notifications, 'listPendingNotifications')
    .mockResolvedValue([NOTIFICATION]);

  await setAppState('active');

  expect(listNotificationTimes(device)).toEqual([REGULAR_TIME]);
});

it('stores a deadline as expired after its due date', async () => {
  const {services} = await renderApp({
    analyses: [buildSampleAnalysis('payment-reminder')],
  });
  jest.setSystemTime(new Date('2027-01-21T00:00'));

  await setAppState('active');

  expect(await readStoredDeadline(services)).toMatchObject({state: 'expired'});
});

it('restores a notification that the OS has lost', async () => {
  const {device} = await startWithReminder();
  device.setState({notifications: []});

  await setAppState('active');

  expect(listNotificationTimes(device)).toEqual([REGULAR_TIME]);
});

it('moves a reminder from another time zone to 09:00 local time', async () => {
  const {device} = await startWithReminder({
    time: new Date('2027-01-17T09:00+03:00'),
  });

  expect(listNotificationTimes(device)).toEqual([REGULAR_TIME]);
});

it('schedules only the nearest 50 reminders', async () => {
  const nearAnalyses = Array.from({length: 50}, (_, index) =>
    buildScheduledAnalysis({id: `near${index}`}),
  );
  const farAnalysis = buildScheduledAnalysis({
    dueDate: '2027-02-20',
    time: new Date('2027-02-17T09:00'),
  });

  const {device} = await renderApp({
    analyses: nearAnalyses.toSpliced(25, 0, farAnalysis),
  });

  expect(listNotificationTimes(device)).toEqual(Array(50).fill(REGULAR_TIME));
});

describe('a notification without a loaded record', () => {
  function startWithNotification(configureServices) {
    return renderApp({
      device: {notifications: [NOTIFICATION]},
      configureServices,
    });
  }

  it('is cancelled when the record does not exist', async () => {
    const {device} = await startWithNotification();

    expect(device.getState().notifications).toEqual([]);
  });

  it('is kept when the record is unreadable', async () => {
    const {device} = await startWithNotification(({storage}) =>
      storage.setItem('analysis/bill', '{'),
    );

    expect(device.getState().notifications).toEqual([NOTIFICATION]);
  });

  it('is kept when the history fails to load', async () => {
    const {device} = await startWithNotification(({storage}) => {
      jest
        .spyOn(storage, 'getAllKeys')
        .mockRejectedValue(new Error('disk I/O error'));
    });

    expect(device.getState().notifications).toEqual([NOTIFICATION]);
  });
});

it('reports a failed reconciliation', async () => {
  const {services} = await startWithReminder();
  jest
    .spyOn(services.notifications, 'scheduleNotification')
    .mockRejectedValue(new Error('alarm limit exceeded'));

  await setAppState('active');

  expect(
    await screen.findByText(/Your reminders could not be checked/),
  ).toBeOnTheScreen();
});

it('warns when permission is revoked after scheduling', async () => {
  const {device} = await openPaymentReminder();
  await saveReminder();

  device.setState({hasNotificationPermission: false});
  await setAppState('active');

  expect(screen.getByText(/You will not see this reminder/)).toBeOnTheScreen();
});

it('keeps a reminder that is being saved during a foreground event', async () => {
  const {device, services} = await openPaymentReminder();
  const {scheduleNotification} = services.notifications;
  jest
    .spyOn(services.notifications, 'scheduleNotification')
    .mockImplementationOnce(async notification => {
      await scheduleNotification(notification);
      await new Promise(resolve => setTimeout(resolve, 3000));
    });
  await saveReminder();

  await setAppState('active');
  await advanceTime(3000);

  expect(listNotificationTimes(device)).toEqual([REGULAR_TIME]);
});
