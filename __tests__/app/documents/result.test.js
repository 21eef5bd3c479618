import {screen} from '@testing-library/react-native';
import {pressButton, pressControl, renderApp} from '../../support/renderApp';
import {openPaymentReminder, openSample} from './support';

const GERMAN_REPLY = /^Sehr geehrte Damen und Herren,[^]*KD 4471 0926/;

describe('acceptance check 2: invoice photo', () => {
  it('shows type, amount and reply, and leaves no image', async () => {
    const {services} = await renderApp({device: {sampleId: 'invoice'}});

    await pressButton('Take a photo');

    expect(await screen.findByText('Document · Invoice')).toBeOnTheScreen();
    expect(screen.getByText('€86.40')).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', {name: 'Suggested reply'}),
    ).toBeOnTheScreen();
    expect(services.fileSystem.listTemporaryFiles()).toEqual([]);
  });
});

describe('verification marks', () => {
  it('shows the printed line when a verified amount is pressed', async () => {
    await openPaymentReminder();

    await pressButton(/€148\.20/);

    expect(
      screen.getByText(/Zu zahlender Betrag\s+148,20 €/),
    ).toBeOnTheScreen();
  });

  it.each([
    [1.471, '1.471', 'Betrag 1.471,60 €'],
    [10, '10,00 €', 'Betrag 110,00 €'],
  ])(
    'asks to compare %d quoted as "%s" from "%s"',
    async (value, quote, text) => {
      await openSample('refund', {
        text,
        details: {
          amount: {label: 'Total', value, quote, currency: 'EUR'},
          otherAmounts: [],
          reference: null,
        },
      });

      expect(
        screen.getByText('Please compare with the page'),
      ).toBeOnTheScreen();
      expect(screen.queryByText('Found on the page')).toBeNull();
    },
  );

  it('replaces the marks with one note without recognized text', async () => {
    await openSample('invoice', {text: ''});

    expect(screen.getByText(/nothing here was checked/)).toBeOnTheScreen();
    expect(screen.queryByText('Please compare with the page')).toBeNull();
  });
});

describe('payment', () => {
  it('copies the IBAN without spaces', async () => {
    const {device} = await openPaymentReminder();

    await pressButton('Copy IBAN');

    expect(device.getState().clipboardText).toBe('DE89370400440532013000');
  });

  it('says "Do not transfer" and offers no IBAN for a direct debit', async () => {
    await openSample('direct-debit');

    expect(screen.getByText(/^Do not transfer/)).toBeOnTheScreen();
    expect(screen.queryByText(/DE55/)).toBeNull();
    expect(
      screen.queryByRole('button', {name: /Copy (IBAN|reference)/}),
    ).toBeNull();
  });

  it('shows a refund as money that the user gets', async () => {
    await openSample('refund');

    expect(screen.getByText('You get back')).toBeOnTheScreen();
    expect(screen.getByText('€127.35')).toBeOnTheScreen();
  });

  it('marks an invalid IBAN and does not offer to copy it', async () => {
    await openSample('suspicious-demand');

    expect(screen.getByText('This IBAN is not valid')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Copy IBAN'})).toBeNull();
  });
});

describe('warnings', () => {
  it('gives the signs of fraud and does not say "You pay"', async () => {
    await openSample('suspicious-demand');

    expect(
      screen.getByText('It tells you not to talk to your bank.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('You pay')).toBeNull();
  });

  it('says that pages are missing', async () => {
    await openSample('invoice', {details: {printedPageCount: 3}});

    expect(
      screen.getByText(/has 3 pages, and Klarvo got only 1/),
    ).toBeOnTheScreen();
  });
});

describe('suggested reply', () => {
  it('shows the translation', async () => {
    await openPaymentReminder();

    await pressControl('radio', 'English, to read');

    expect(screen.getByText(/Dear Sir or Madam/)).toBeOnTheScreen();
  });

  it('copies the text to send while the translation is shown', async () => {
    const {device} = await openPaymentReminder();
    await pressControl('radio', 'English, to read');

    await pressButton('Copy reply');

    expect(device.getState().clipboardText).toMatch(GERMAN_REPLY);
  });

  it('shares the text to send', async () => {
    const {device} = await openPaymentReminder();

    await pressButton('Share reply');

    expect(device.getState().sharedItems).toEqual([
      {text: expect.stringMatching(GERMAN_REPLY)},
    ]);
  });

  it('says that an objection may need a signed letter', async () => {
    await openSample('notice');

    expect(screen.getByText(/may need a signed letter/)).toBeOnTheScreen();
  });

  it('warns when it quotes an unverified reference', async () => {
    await openSample('invoice', {text: 'Rechnung'});

    expect(
      screen.getByText(/numbers and dates in this reply/),
    ).toBeOnTheScreen();
  });
});
