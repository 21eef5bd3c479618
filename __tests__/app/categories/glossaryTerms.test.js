import {screen} from '@testing-library/react-native';
import {pressButton, pressControl} from '../../support/renderApp';
import {openResult} from './openResult';

it('opens the definition of a highlighted term', async () => {
  await openResult('quiz');

  await pressControl('link', 'photosynthesis');

  expect(screen.getByText(/The way plants use sunlight/)).toBeOnTheScreen();
});

it('highlights a term in a list', async () => {
  await openResult('nature', {
    reply: {glossaryTerms: [{term: 'Birch', definition: 'A tree.'}]},
  });

  expect(screen.getByRole('link', {name: 'birch'})).toBeOnTheScreen();
});

it('opens the definition of a term in the title', async () => {
  await openResult('payment-reminder', {
    reply: {
      glossaryTerms: [{term: 'overdue', definition: 'Not paid in time.'}],
    },
  });

  await pressControl('link', 'overdue');

  expect(screen.getByText('Not paid in time.')).toBeOnTheScreen();
});

it('highlights a term in the suggested reply', async () => {
  await openResult('payment-reminder', {
    reply: {
      glossaryTerms: [{term: 'Kundennummer', definition: 'Your number.'}],
    },
  });

  expect(screen.getByRole('link', {name: 'Kundennummer'})).toBeOnTheScreen();
});

it("highlights a term in a deadline's quote", async () => {
  await openResult('notice', {
    reply: {glossaryTerms: [{term: 'Bekanntgabe', definition: 'Delivery.'}]},
  });

  expect(screen.getByRole('link', {name: 'Bekanntgabe'})).toBeOnTheScreen();
});

it('opens the definition of a term that occurs in no text', async () => {
  await openResult('parcel', {
    reply: {glossaryTerms: [{term: 'Leitcode', definition: 'A routing code.'}]},
  });

  await pressButton('Leitcode');

  expect(screen.getByText('A routing code.')).toBeOnTheScreen();
});

it("lists a document's terms as buttons", async () => {
  await openResult('payment-reminder');

  expect(screen.getByRole('button', {name: 'Mahnung'})).toBeOnTheScreen();
});

it('shows no list when every term is blank', async () => {
  await openResult('quiz', {
    reply: {glossaryTerms: [{term: ' ', definition: 'Blank.'}]},
  });

  expect(screen.queryByText('Words explained')).toBeNull();
});

it('opens Glossary from the sheet', async () => {
  await openResult('quiz');
  await pressButton('photosynthesis');

  await pressButton('Open glossary');

  expect(screen.getByRole('heading', {name: 'Glossary'})).toBeOnTheScreen();
});
