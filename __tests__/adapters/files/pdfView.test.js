import {fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

// react-native-pdf reads this module when it loads.
NativeModules.ReactNativeBlobUtil = {
  getConstants: () => ({CacheDir: '/cache'}),
  unlink: (path, callback) => callback(null),
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const {PdfView} = require('../../../includes/adapters/pdfView');

function renderPdfView() {
  const handlers = {onPageChange: jest.fn(), onError: jest.fn()};
  render(<PdfView uri="file:///my%20app/pdfs/a.pdf" {...handlers} />);
  const nativeView = screen.UNSAFE_getByType('RNPDFPdfView');
  return {
    ...handlers,
    nativeView,
    emitMessage: message =>
      fireEvent(nativeView, 'change', {nativeEvent: {message}}),
  };
}

it('passes the decoded path to the native view', () => {
  expect(renderPdfView().nativeView).toHaveProp('path', '/my app/pdfs/a.pdf');
});

it.each([
  ['loadComplete|3|595|842', {pageNumber: 1, pageCount: 3}],
  ['pageChanged|2|3', {pageNumber: 2, pageCount: 3}],
])('reports the page position for %s', (message, expectedPosition) => {
  const {emitMessage, onPageChange} = renderPdfView();

  emitMessage(message);

  expect(onPageChange).toHaveBeenCalledWith(expectedPosition);
});

it('reports a native error', () => {
  const {emitMessage, onError} = renderPdfView();

  emitMessage('error|Load pdf failed');

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
