import {screen} from '@testing-library/react-native';
import {pressButton} from '../../support/renderApp';
import {
  enterQuery,
  listRowLabels,
  openScreen,
  REMINDER_TITLE,
  requestDeletion,
} from './support';

const listTerms = () => listRowLabels('glossary-row');

it('shows the empty state without terms', async () => {
  await openScreen('Glossary', {analyses: []});

  expect(screen.getByText('No terms yet')).toBeOnTheScreen();
});

it('lists the terms of every analysis alphabetically', async () => {
  await openScreen('Glossary');

  expect(listTerms()).toEqual(['Inkasso', 'Mahngebühr', 'Mahnung', 'trocken']);
});

it('searches terms and definitions', async () => {
  await openScreen('Glossary');
  await enterQuery('gebuhr fee');

  expect(listTerms()).toEqual(['Mahngebühr']);
});

it('returns to all terms from the no-match state', async () => {
  await openScreen('Glossary');
  await enterQuery('zeppelin');
  await pressButton('Show all terms');

  expect(listTerms()).toHaveLength(4);
});

it('opens the analysis that a term comes from', async () => {
  await openScreen('Glossary');
  await pressButton('Inkasso');

  expect(screen.getByText('Document · Payment reminder')).toBeOnTheScreen();
});

it('removes a term with its last analysis', async () => {
  await openScreen('History');
  await requestDeletion(REMINDER_TITLE);
  await pressButton('Delete');
  await pressButton('Back');
  await pressButton('Glossary');

  expect(listTerms()).toEqual(['trocken']);
});

it('loads again on Retry after a failed load', async () => {
  const {device} = await openScreen('Glossary', {
    device: {isKeyListingFailing: true},
  });
  device.setState({isKeyListingFailing: false});
  await pressButton('Retry');

  expect(listTerms()).toHaveLength(4);
});
