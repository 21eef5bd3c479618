// The globals that PDF.js needs and Hermes lacks.
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import cloneValue from '@ungap/structured-clone';
import {ReadableStream} from 'web-streams-polyfill';
import {installIteratorHelpers} from './iteratorHelpers';

// The sender gives up a transferred value, so copying it would only cost time.
function cloneOrTransferValue(value, options) {
  return options?.transfer?.length > 0 ? value : cloneValue(value);
}

installIteratorHelpers();
globalThis.ReadableStream ??= ReadableStream;
globalThis.TextDecoder ??= TextDecoder;
globalThis.structuredClone ??= cloneOrTransferValue;
