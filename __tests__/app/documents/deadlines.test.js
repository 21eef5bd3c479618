import {screen} from '@testing-library/react-native';
import {PRINTED_RULE} from '../../domain/document/fixtures';
import {advanceTime, pressButton, setAppState} from '../../support/renderApp';
import {
  listNotificationTimes,
  openPaymentReminder,
  openSample,
  readStoredDeadline,
  saveReminder,
} from './support';

async function enterReceiptDate(date) {
  await pressButton('When did the letter arrive?');
  await pressButton(date);
}

describe('calculated dates', () => {
  it('counts a Jobcenter notice from its posting date, not from today', async () => {
    jest.setSystemTime(new Date('2027-03-20T10:00'));

    // The sample is dated 6 days before `now`.
    await openSample('notice', {now: new Date('2027-03-08T10:00')});

    expect(screen.getByText('6 Apr 2027')).toBeOnTheScreen();
    expect(screen.getByText('Calculated')).toBeOnTheScreen();
    expect(
      screen.getByText('Counts as received: 6 March 2027'),
    ).toBeOnTheScreen();
  });

  it('counts a fine from the letter date with no added days', async () => {
    await openSample('fine');

    expect(
      screen.getByText('Counted from the letter date: 7 January 2027'),
    ).toBeOnTheScreen();
    expect(screen.getByText('21 Jan 2027')).toBeOnTheScreen();
  });

  it('advises getting help once the date has passed', async () => {
    await openSample('fine', {now: new Date('2026-12-01T10:00')});

    expect(
      screen.getByText('This deadline may have passed. Get advice now.'),
    ).toBeOnTheScreen();
  });
});

describe('receipt date', () => {
  it('recomputes the due date', async () => {
    await openSample('fine');

    await enterReceiptDate('8 January 2027');

    expect(screen.getByText('22 Jan 2027')).toBeOnTheScreen();
  });

  it('moves a pending reminder', async () => {
    const {device} = await openSample('fine');
    await saveReminder();

    await enterReceiptDate('8 January 2027');

    expect(listNotificationTimes(device)).toEqual([
      new Date('2027-01-19T09:00'),
    ]);
  });

  it('can be removed again', async () => {
    await openSample('fine');
    await enterReceiptDate('8 January 2027');

    await pressButton('Change the day it arrived');
    await pressButton('Count from the letter date');

    expect(screen.getByText('21 Jan 2027')).toBeOnTheScreen();
  });

  it('lies between the letter date and today', async () => {
    await openSample('fine');

    await pressButton('When did the letter arrive?');

    const days = screen.getAllByRole('button', {
      name: /^\d+ January 2027$/,
      disabled: false,
    });
    expect(days.map(day => day.props.accessibilityLabel)).toEqual([
      '7 January 2027',
      '8 January 2027',
      '9 January 2027',
      '10 January 2027',
    ]);
  });
});

it('takes the earlier reading of 07/08/2026, names both and asks to compare', async () => {
  jest.setSystemTime(new Date('2026-06-20T10:00'));
  const rule = {
    ...PRINTED_RULE,
    quote: 'by 07/08/2026',
    dateQuote: '07/08/2026',
    referenceDate: '2026-08-07',
  };
  const details = {
    documentLanguage: 'en',
    issueDate: '2026-06-15',
    amount: null,
    iban: null,
    reference: null,
    deadlines: [rule],
  };

  await openSample('appointment', {
    details,
    text: 'Please reply by 07/08/2026.',
  });

  expect(screen.getByText('8 Jul 2026')).toBeOnTheScreen();
  expect(screen.getByText(/8 July 2026 or 7 August 2026/)).toBeOnTheScreen();
  expect(screen.getByText('Please compare with the page')).toBeOnTheScreen();
});

it('shows the time of an appointment', async () => {
  await openSample('appointment');

  expect(screen.getByText('26 Jan 2027 at 09:30')).toBeOnTheScreen();
});

describe('Mark as done', () => {
  it('dismisses the deadline and cancels its notification', async () => {
    const {device, services} = await openPaymentReminder();
    await saveReminder();

    await pressButton('Mark as done: Pay the electricity bill');

    expect(await readStoredDeadline(services)).toMatchObject({
      state: 'dismissed',
    });
    expect(device.getState().notifications).toEqual([]);
  });

  it('can be undone', async () => {
    await openPaymentReminder();
    await pressButton('Mark as done: Pay the electricity bill');

    await pressButton('Mark as not done: Pay the electricity bill');

    expect(screen.getByText('Due in 10 days')).toBeOnTheScreen();
  });
});

it('expires at midnight while the Result is open', async () => {
  await openPaymentReminder();
  jest.setSystemTime(new Date('2027-01-20T23:59:58'));
  await setAppState('active');
  expect(screen.getByText('Due today')).toBeOnTheScreen();

  await advanceTime(2000);

  expect(screen.getByText('Date has passed')).toBeOnTheScreen();
});
