import {fireEvent, screen} from '@testing-library/react-native';
import {buildSampleAnalysis} from '../../../dev/sampleAnalyses';
import {
  advanceTime,
  NOW,
  pressButton,
  renderApp,
} from '../../support/renderApp';

export const REMINDER_TITLE = 'Your electricity bill is overdue';
export const PARCEL_TITLE = 'A UPS parcel';
export const WINE_TITLE = 'A dry Riesling from the Mosel';

export const ANALYSES = [
  buildSampleAnalysis('wine', {now: new Date('2026-12-24T19:00')}),
  buildSampleAnalysis('payment-reminder', {now: NOW}),
  buildSampleAnalysis('parcel', {now: new Date('2027-01-09T12:00')}),
];

export async function openScreen(screenName, options) {
  const app = await renderApp({analyses: ANALYSES, ...options});
  await pressButton(screenName);
  return app;
}

/** FlashList recycles cells, so the tree's order is not the order on screen. */
export function listRowLabels(testId = 'history-row') {
  const getIndex = element => element.props.index ?? getIndex(element.parent);
  return screen
    .queryAllByTestId(testId)
    .sort((first, second) => getIndex(first) - getIndex(second))
    .map(row => row.props.accessibilityLabel);
}

export async function enterQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(100);
}

/** The screen reader's equivalent of the swipe, which needs a real gesture system. */
export async function requestDeletion(title) {
  fireEvent(screen.getByRole('button', {name: title}), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await advanceTime(600);
}
