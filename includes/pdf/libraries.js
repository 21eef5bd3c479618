// Both libraries are large, so they are evaluated on first use and not at launch.

export function loadPdfJs() {
  require('./polyfills');
  return require('unpdf/pdfjs');
}

export function loadPdfLib() {
  require('./polyfills');
  return require('@cantoo/pdf-lib');
}
