import {createFileManagerMock} from '../support/mockFileManager';

const PAGE = {html: '<head></head><p>Hello</p>', fontNames: ['Inter-Regular']};
const TIMEOUT_MS = 32000;

/** Loads a new adapter instance, with the real libraries, over mocked native modules. */
function loadPrinter(platform) {
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  Platform.OS = platform;
  const convert = jest.fn().mockResolvedValue({filePath: '/my cache/1.pdf'});
  const files = new Map([
    ['/Klarvo.app/Inter-Regular.ttf', 'bundleFont'],
    ['/android_asset/fonts/Inter-Regular.ttf', 'assetFont'],
  ]);
  NativeModules.HtmlToPdf = {convert};
  NativeModules.RNFSManager = createFileManagerMock(files);
  const {pdfPrinter} = require('../../includes/adapters/pdfPrinter');
  return {pdfPrinter, convert, files};
}

/** Keeps the next conversion pending, and returns the function that resolves it. */
function deferConversion(convert) {
  let resolveConversion;
  convert.mockReturnValueOnce(
    new Promise(resolve => {
      resolveConversion = resolve;
    }),
  );
  return resolveConversion;
}

beforeEach(() => jest.useFakeTimers());

it('resolves the URI of the printed file', async () => {
  const {pdfPrinter} = loadPrinter('ios');

  expect(await pdfPrinter.printPdf(PAGE)).toBe('file:///my%20cache/1.pdf');
});

it('prints white A4 pages to a temporary file', async () => {
  const {pdfPrinter, convert} = loadPrinter('ios');

  await pdfPrinter.printPdf(PAGE);

  expect(convert).toHaveBeenCalledWith({
    html: expect.stringContaining('<p>Hello</p>'),
    fileName: expect.stringMatching(/^klarvo-export-[\w-]+$/),
    width: 595,
    height: 842,
    padding: 40,
    bgColor: '#FFFFFF',
  });
});

it.each([
  ['ios', 'bundleFont'],
  ['android', 'assetFont'],
])("embeds the page's fonts from the %s assets", async (platform, content) => {
  const {pdfPrinter, convert} = loadPrinter(platform);

  await pdfPrinter.printPdf(PAGE);

  expect(convert.mock.calls[0][0].html.match(/@font-face {.*?}/g)).toEqual([
    `@font-face {font-family: 'Inter-Regular'; src: url(data:font/ttf;base64,${content});}`,
  ]);
});

it.each([
  ['android', true],
  ['ios', false],
])('sets a CSS page margin on %s: %s', async (platform, expected) => {
  const {pdfPrinter, convert} = loadPrinter(platform);

  await pdfPrinter.printPdf(PAGE);

  expect(convert.mock.calls[0][0].html.includes('@page {margin: 40pt;}')).toBe(
    expected,
  );
});

it('starts no conversion while another is pending', async () => {
  const {pdfPrinter, convert} = loadPrinter('ios');
  deferConversion(convert);

  pdfPrinter.printPdf(PAGE);
  pdfPrinter.printPdf(PAGE);
  await jest.advanceTimersByTimeAsync(1000);

  expect(convert).toHaveBeenCalledTimes(1);
});

it('rejects when the conversion fails', async () => {
  const {pdfPrinter, convert} = loadPrinter('android');
  convert.mockRejectedValueOnce(new Error('Layout failed'));

  await expect(pdfPrinter.printPdf(PAGE)).rejects.toThrow('Layout failed');
});

describe('a conversion that does not settle', () => {
  async function printUntilTimeout() {
    const printer = loadPrinter('ios');
    const resolveConversion = deferConversion(printer.convert);
    const errorPromise = printer.pdfPrinter
      .printPdf(PAGE)
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    return {...printer, resolveConversion, error: await errorPromise};
  }

  it('is rejected after the timeout', async () => {
    const {error} = await printUntilTimeout();

    expect(error.message).toBe('printing timed out after 32000 ms');
  });

  it('does not block the next one', async () => {
    const {pdfPrinter} = await printUntilTimeout();

    expect(await pdfPrinter.printPdf(PAGE)).toBe('file:///my%20cache/1.pdf');
  });

  it('has its late file deleted', async () => {
    const {files, resolveConversion} = await printUntilTimeout();
    files.set('/cache/late.pdf', 'content');

    resolveConversion({filePath: '/cache/late.pdf'});
    await jest.advanceTimersByTimeAsync(0);

    expect(files.has('/cache/late.pdf')).toBe(false);
  });
});
