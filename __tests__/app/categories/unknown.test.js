import {screen} from '@testing-library/react-native';
import {pressButton} from '../../support/renderApp';
import {openResult} from './openResult';

it('shows the generic explanation for a readable photo', async () => {
  await openResult('unknown');

  expect(screen.getByText(/pouring steamed milk/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Take a new photo'})).toBeNull();
});

describe('unreadable photo', () => {
  it("shows the model's advice", async () => {
    await openResult('unreadable');

    expect(screen.getByText(/Lay the page flat/)).toBeOnTheScreen();
  });

  it('shows fixed advice when the reply has none', async () => {
    await openResult('unreadable', {details: {explanation: ''}});

    expect(screen.getByText(/Use good light/)).toBeOnTheScreen();
  });

  it('returns to the camera', async () => {
    await openResult('unreadable');

    await pressButton('Take a new photo');

    expect(
      screen.getByRole('button', {name: 'Take a photo'}),
    ).toBeOnTheScreen();
  });
});
