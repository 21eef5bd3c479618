import {screen} from '@testing-library/react-native';
import {createI18n} from '../../../includes/locales';
import {pressButton} from '../../support/renderApp';
import {openStoredResult} from './support';

const WHOLE_RESULT =
  /^Your electricity bill is overdue\n.*You pay: €148\.20.*This does not replace legal advice\./s;

it('copies the whole result', async () => {
  const {device} = await openStoredResult('payment-reminder');

  await pressButton('Copy explanation');

  expect(device.getState().clipboardText).toMatch(WHOLE_RESULT);
});

it('confirms the copy', async () => {
  await openStoredResult('quiz');

  await pressButton('Copy explanation');

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

it("uses the result's language and not the interface's", async () => {
  const {device} = await openStoredResult('payment-reminder', {language: 'de'});
  const germanLabel = createI18n('de').t('payment.heading.transfer');

  await pressButton('Copy explanation');

  expect(device.getState().clipboardText).toContain(
    `${germanLabel}: 148,20\u00A0€`,
  );
});

it('shares the whole result', async () => {
  const {device} = await openStoredResult('payment-reminder');

  await pressButton('Share explanation');

  expect(device.getState().sharedItems).toEqual([
    {text: expect.stringMatching(WHOLE_RESULT)},
  ]);
});

it('reports a share sheet that fails to open', async () => {
  const {services} = await openStoredResult('quiz');
  jest
    .spyOn(services.sharing, 'shareText')
    .mockRejectedValue(new Error('no activity'));

  await pressButton('Share explanation');

  expect(screen.getByText(/Sharing did not work/)).toBeOnTheScreen();
});
