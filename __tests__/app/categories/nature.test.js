import {screen} from '@testing-library/react-native';
import {openResult} from './openResult';

it('shows name, scientific name and facts', async () => {
  await openResult('nature', {reply: {title: 'A red mushroom'}});

  expect(screen.getByText('Fly agaric')).toBeOnTheScreen();
  expect(screen.getByText('Amanita muscaria')).toBeOnTheScreen();
  expect(
    screen.getByText('Heavy rain can wash the spots away.'),
  ).toBeOnTheScreen();
});

it.each(['fungus', 'wild_plant'])(
  'shows the never-eat warning for %s',
  async organismType => {
    await openResult('nature', {details: {organismType}});

    expect(
      screen.getByText('Never eat this based on a photo'),
    ).toBeOnTheScreen();
  },
);

it.each(['cultivated_plant', 'animal'])(
  'shows no never-eat warning for %s',
  async organismType => {
    await openResult('nature', {details: {organismType}});

    expect(screen.queryByText('Never eat this based on a photo')).toBeNull();
  },
);

it('shows "Uncertain" when the model is', async () => {
  await openResult('nature', {reply: {confidence: 'uncertain'}});

  expect(screen.getByText('Uncertain')).toBeOnTheScreen();
});

it('does not show "Uncertain" when the model is confident', async () => {
  await openResult('nature');

  expect(screen.queryByText('Uncertain')).toBeNull();
});
