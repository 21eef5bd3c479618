import {screen} from '@testing-library/react-native';
import {openResult} from './openResult';

it('shows the answer and its explanation', async () => {
  await openResult('quiz');

  expect(screen.getByText('B · Carbon dioxide')).toBeOnTheScreen();
  expect(screen.getByText(/leaves combine carbon dioxide/)).toBeOnTheScreen();
});

it('shows "Likely" when the model is confident', async () => {
  await openResult('quiz');

  expect(screen.getByText('Likely')).toBeOnTheScreen();
});

it('shows "Uncertain" when the model is', async () => {
  await openResult('quiz', {reply: {confidence: 'uncertain'}});

  expect(screen.getByText('Uncertain')).toBeOnTheScreen();
});

it('shows a question that the title does not contain', async () => {
  await openResult('quiz', {details: {question: 'What do leaves absorb?'}});

  expect(screen.getByText('What do leaves absorb?')).toBeOnTheScreen();
});
