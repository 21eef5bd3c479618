import {screen} from '@testing-library/react-native';
import {pressButton, pressControl, setAppState} from '../../support/renderApp';
import {
  listNotificationTimes,
  openPaymentReminder,
  openSample,
  readStoredDeadline,
  saveReminder,
} from './support';

describe('acceptance check 5: deadline reminder', () => {
  it('schedules a 3-day reminder for 7 days from now at 09:00', async () => {
    const {device, services} = await openPaymentReminder({
      settings: {defaultLeadDays: 1},
    });

    await pressButton('Set reminder');
    await pressControl('radio', '3 days');
    await pressButton('Save reminder');

    expect(listNotificationTimes(device)).toEqual([
      new Date('2027-01-17T09:00'),
    ]);
    expect(await readStoredDeadline(services)).toMatchObject({
      state: 'scheduled',
    });
  });
});

it('offers no reminder without a deadline', async () => {
  await openSample('refund');

  expect(screen.getByText('You get back')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Set reminder'})).toBeNull();
});

it('shows the time that results from the default lead time', async () => {
  await openPaymentReminder({settings: {defaultLeadDays: 7}});

  await pressButton('Set reminder');

  expect(screen.getByText('Wednesday 13 January at 09:00')).toBeOnTheScreen();
});

it('fires in one minute for a deadline due today, set at 20:00', async () => {
  const {device, services} = await openPaymentReminder();
  jest.setSystemTime(new Date('2027-01-20T20:00'));
  await setAppState('active');

  await saveReminder();

  expect(listNotificationTimes(device)[0].toString()).toContain(
    'Jan 20 2027 20:01:0',
  );
  expect(await readStoredDeadline(services)).toMatchObject({
    state: 'scheduled',
  });
});

it('schedules one notification for each deadline', async () => {
  const {device} = await openSample('notice');

  await saveReminder();

  expect(listNotificationTimes(device)).toEqual([
    new Date('2027-02-05T09:00'),
    new Date('2027-02-18T09:00'),
  ]);
});

it('replaces the notification when the lead time changes', async () => {
  const {device} = await openPaymentReminder();
  await saveReminder();

  await pressButton('Change reminder');
  await pressControl('radio', '1 day');
  await pressButton('Save reminder');

  expect(listNotificationTimes(device)).toEqual([new Date('2027-01-19T09:00')]);
});

it('cancels the notification of an unchecked deadline', async () => {
  const {device} = await openPaymentReminder();
  await saveReminder();

  await pressButton('Change reminder');
  await pressControl('checkbox', 'Pay the electricity bill');
  await pressButton('Save without a reminder');

  expect(device.getState().notifications).toEqual([]);
});

describe('date picker', () => {
  async function saveLaterDate() {
    await pressButton('Set reminder');
    await pressButton(/^Due date:/);
    await pressButton('Next month');
    await pressButton('5 February 2027');
    await pressButton('Save reminder');
  }

  it('schedules the reminder from the chosen date', async () => {
    const {device} = await openPaymentReminder();

    await saveLaterDate();

    expect(listNotificationTimes(device)).toEqual([
      new Date('2027-02-02T09:00'),
    ]);
  });

  it('removes "Found on the page" from the chosen date', async () => {
    await openPaymentReminder();

    await saveLaterDate();

    expect(screen.getByText('You set this date')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /5 Feb 2027/})).toBeNull();
  });

  it('warns when the chosen date is later than the printed one', async () => {
    await openPaymentReminder();

    await saveLaterDate();

    expect(
      screen.getByText(/later than the date from the letter: 20 January 2027/),
    ).toBeOnTheScreen();
  });

  it('opens when a deadline without a date is checked', async () => {
    const {device} = await openSample('contract');

    await pressButton('Set reminder');
    await pressControl('checkbox', 'Return the member card');
    await pressButton('29 January 2027');
    await pressButton('Save reminder');

    expect(listNotificationTimes(device)).toContainEqual(
      new Date('2027-01-26T09:00'),
    );
  });
});

describe('denied permission', () => {
  const DENIED = {device: {hasNotificationPermission: false}};

  it('saves the deadline as detected and shows a hint', async () => {
    const {device, services} = await openPaymentReminder(DENIED);

    await saveReminder();

    expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
    expect(await readStoredDeadline(services)).toMatchObject({
      state: 'detected',
    });
    expect(device.getState().notifications).toEqual([]);
  });

  it('opens the system settings from the hint', async () => {
    const {device} = await openPaymentReminder(DENIED);
    await saveReminder();

    await pressButton('Open settings');

    expect(device.getState().isAppSettingsOpen).toBe(true);
  });
});

it('reports a notification that the OS refuses and does not store it as scheduled', async () => {
  const {services} = await openPaymentReminder();
  jest
    .spyOn(services.notifications, 'scheduleNotification')
    .mockRejectedValue(new Error('alarm limit exceeded'));

  await saveReminder();

  expect(screen.getByText(/The reminder could not be set/)).toBeOnTheScreen();
  expect(await readStoredDeadline(services)).toMatchObject({state: 'detected'});
});
