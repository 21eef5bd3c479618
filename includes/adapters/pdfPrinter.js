import {nanoid} from 'nanoid/non-secure';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import {
  embedFonts,
  insertStylesheet,
  PAGE_LAYOUT,
  PAGE_MARGIN_RULE,
} from '../pdf/export/printStyles';

// Longer than Android's own 30 s timeout, until which it refuses another conversion.
const PRINT_TIMEOUT_MS = 32000;

let lastPrint = Promise.resolve();

function readFont(fileName) {
  return Platform.OS === 'android'
    ? RNFS.readFileAssets(`fonts/${fileName}`, 'base64')
    : RNFS.readFile(`${RNFS.MainBundlePath}/${fileName}`, 'base64');
}

async function convertPage(page) {
  const {width, height, margin} = PAGE_LAYOUT;
  const html = await embedFonts(page, readFont);
  // Without `directory`, both platforms write to a temporary directory.
  // The page's `print-color-adjust` replaces `shouldPrintBackgrounds`, with which
  // iOS accesses its WKWebView off the main thread.
  const {filePath} = await generatePDF({
    // Android ignores `padding` and `bgColor`.
    html:
      Platform.OS === 'android'
        ? insertStylesheet(html, PAGE_MARGIN_RULE)
        : html,
    fileName: `klarvo-export-${nanoid()}`,
    width,
    height,
    padding: margin,
    bgColor: '#FFFFFF',
  });
  return filePath;
}

/** iOS never settles a conversion whose page fails to load. */
function convertPageWithTimeout(page) {
  return new Promise((resolve, reject) => {
    const conversion = convertPage(page);
    const timerId = setTimeout(() => {
      reject(new Error(`printing timed out after ${PRINT_TIMEOUT_MS} ms`));
      // The caller never learns the path of a file that arrives late.
      conversion.then(filePath => RNFS.unlink(filePath)).catch(() => {});
    }, PRINT_TIMEOUT_MS);
    conversion.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}

export const pdfPrinter = {
  /**
   * Prints `page`, a `{html, fontNames}`, and resolves the URI of a temporary PDF
   * that the caller deletes. Calls are serialized: iOS overwrites a pending promise.
   */
  async printPdf(page) {
    const print = lastPrint.then(() => convertPageWithTimeout(page));
    lastPrint = print.catch(() => {});
    return `file://${encodeURI(await print)}`;
  },
};
