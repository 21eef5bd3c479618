import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {pressControl} from '../../support/renderApp';
import {openResult} from './openResult';

describe('acceptance check 12: medicine disclaimer', () => {
  it('shows ingredient, use, side effects, an insert link and the disclaimer', async () => {
    await openResult('medicine');

    expect(screen.getByRole('button', {name: '400 mg'})).toHaveTextContent(
      /^Ibuprofen/,
    );
    expect(
      screen.getByText('Mild to moderate pain, and fever'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Heartburn')).toBeOnTheScreen();
    expect(
      screen.getByRole('link', {name: 'Find the package insert'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('This does not replace medical advice.'),
    ).toBeOnTheScreen();
  });
});

it("opens the insert database of the package's country", async () => {
  await openResult('medicine');

  await pressControl('link', 'Find the package insert');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://www.gelbe-liste.de/suche?term=Ibuprofen',
  );
});

it('marks use and side effects as general information', async () => {
  await openResult('medicine');

  expect(screen.getByText(/are general information/)).toBeOnTheScreen();
});

it('asks to compare a strength that the package does not print', async () => {
  await openResult('medicine', {text: 'Ibuprofen 40,0 mg'});

  expect(screen.getByText('Please compare with the package')).toBeOnTheScreen();
});

it('shows verified dosing with its translation', async () => {
  await openResult('medicine');

  expect(screen.getByText(/höchstens 3 Tabletten am Tag/)).toBeOnTheScreen();
  expect(screen.getByText(/at most 3 tablets a day/)).toBeOnTheScreen();
});

it('replaces unverified dosing with a referral to the insert', async () => {
  await openResult('medicine', {text: 'Ibuprofen 400 mg'});

  expect(screen.queryByText(/3 Tabletten|3 tablets/)).toBeNull();
  expect(screen.getByText(/To know how much to take/)).toBeOnTheScreen();
});

it('says so when the reply has no side effects', async () => {
  await openResult('medicine', {details: {sideEffects: []}});

  expect(screen.getByText(/has no information on this/)).toBeOnTheScreen();
});
