import {screen} from '@testing-library/react-native';
import {openResult} from './openResult';

it('shows grape, vintage, flavor and pairings', async () => {
  await openResult('wine');

  expect(screen.getByText('Riesling')).toBeOnTheScreen();
  expect(screen.getByText('2022')).toBeOnTheScreen();
  expect(screen.getByText(/green apple/)).toBeOnTheScreen();
  expect(screen.getByText('Asparagus')).toBeOnTheScreen();
});

it('links both rating sites', async () => {
  await openResult('wine');

  expect(
    screen.getByRole('link', {name: 'See ratings on Vivino'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('link', {name: 'See ratings on Wine-Searcher'}),
  ).toBeOnTheScreen();
});

it('says that the label has no vintage', async () => {
  await openResult('wine', {details: {vintage: null}});

  expect(screen.getByText('No year on the label')).toBeOnTheScreen();
});

it('says that the label has no grape', async () => {
  await openResult('wine', {details: {grapes: []}});

  expect(screen.getByText('No grape on the label')).toBeOnTheScreen();
});

it('marks an inferred grape as typical', async () => {
  await openResult('wine', {details: {isGrapeInferred: true}});

  expect(screen.getByText(/Typical for this region/)).toBeOnTheScreen();
});

it('does not mark a printed grape as typical', async () => {
  await openResult('wine');

  expect(screen.queryByText(/Typical for this region/)).toBeNull();
});
