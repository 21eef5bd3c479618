import {fromBase64} from '@exodus/bytes/base64.js';
import {loadPdfJs} from './libraries';

// A multiple of 3, so that every range starts at a base64 group boundary.
const RANGE_CHUNK_BYTES = 3 * 32 * 1024;

function getByteCount(base64) {
  return (base64.length / 4 - 1) * 3 + fromBase64(base64.slice(-4)).length;
}

/**
 * Returns the `getDocument` options with which PDF.js decodes only the ranges
 * that it reads. On Hermes, decoding a whole large file blocks for seconds.
 */
export function buildRangeOptions(base64) {
  const {PDFDataRangeTransport} = loadPdfJs();
  const transport = new PDFDataRangeTransport(getByteCount(base64), null);

  transport.requestDataRange = (startByte, endByte) => {
    const bytes = fromBase64(
      base64.slice((startByte / 3) * 4, Math.ceil(endByte / 3) * 4),
    );
    // PDF.js registers the range's reader after this call returns.
    Promise.resolve().then(() => transport.onDataRange(startByte, bytes));
  };

  return {
    range: transport,
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
  };
}
