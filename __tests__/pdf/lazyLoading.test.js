import {screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../support/renderApp';

const mockLoadedLibraries = [];
jest.mock('@cantoo/pdf-lib', () => mockLoadedLibraries.push('pdf-lib'));
jest.mock('unpdf/pdfjs', () => mockLoadedLibraries.push('PDF.js'));

it('loads no PDF library for the launch and a photo', async () => {
  await renderApp();

  await pressButton('Take a photo');

  expect(screen.getByText('Document · Payment reminder')).toBeOnTheScreen();
  expect(mockLoadedLibraries).toEqual([]);
});
