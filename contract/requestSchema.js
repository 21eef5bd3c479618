import {z} from 'zod';
import {
  LANGUAGES,
  MAX_IMAGE_BYTES,
  MAX_PAGE_COUNT,
  MAX_PAGE_TEXT_LENGTH,
  REQUEST_CATEGORIES,
} from './constants.js';
import {AnalysisError} from './errors.js';

// The bytes FF D8 FF, with which every JPEG starts.
const JPEG_BASE64_PREFIX = '/9j/';
// Searching for one invalid character is six times faster than an anchored match.
const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/=]/;

function getUnpaddedLength(base64) {
  if (base64.endsWith('==')) {
    return base64.length - 2;
  }
  return base64.endsWith('=') ? base64.length - 1 : base64.length;
}

// Both image checks read the encoded string, which avoids a decoded copy.
function getDecodedByteCount(base64) {
  return Math.floor((getUnpaddedLength(base64) * 3) / 4);
}

function isBase64Jpeg(image) {
  return (
    image.startsWith(JPEG_BASE64_PREFIX) &&
    image.length % 4 === 0 &&
    !NON_BASE64_CHARACTER.test(image) &&
    !image.slice(0, getUnpaddedLength(image)).includes('=')
  );
}

function createEnumSchema(values) {
  return z.enum(values, `must be one of ${values.join(', ')}`);
}

const imageSchema = z
  .string('must be a string or null')
  .refine(image => getDecodedByteCount(image) <= MAX_IMAGE_BYTES, {
    abort: true,
    error: ({input}) =>
      `must be at most ${MAX_IMAGE_BYTES} bytes when decoded, received ${getDecodedByteCount(input)}`,
  })
  .refine(isBase64Jpeg, 'must be a base64 JPEG without prefix or line breaks');

const textSchema = z
  .string('must be a string')
  .refine(text => text.length <= MAX_PAGE_TEXT_LENGTH, {
    path: ['length'],
    error: ({input}) =>
      `must be at most ${MAX_PAGE_TEXT_LENGTH}, received ${input.length}`,
  });

const pageSchema = z
  .object(
    {image: imageSchema.nullable(), text: textSchema},
    'must be an object',
  )
  .refine(
    ({image, text}) => image !== null || text.trim() !== '',
    'must have an image or text',
  );

// The length is checked first, so that a huge array yields one issue, not one per element.
const pagesSchema = z
  .custom(Array.isArray, 'must be an array')
  .refine(pages => pages.length >= 1 && pages.length <= MAX_PAGE_COUNT, {
    path: ['length'],
    error: ({input}) =>
      `must be between 1 and ${MAX_PAGE_COUNT}, received ${input.length}`,
  })
  .pipe(z.array(pageSchema));

export const requestSchema = z.object(
  {
    pages: pagesSchema,
    category: createEnumSchema(REQUEST_CATEGORIES),
    language: createEnumSchema(LANGUAGES),
  },
  'must be a JSON object',
);

/**
 * Returns the validated request, or throws an `invalid_request` error.
 * The error message names paths and sizes only, never content.
 */
export function validateRequest(candidate) {
  const {success, data, error} = requestSchema.safeParse(candidate);
  if (!success) {
    const messages = error.issues.map(
      ({path, message}) => `${path.join('.') || 'body'} ${message}`,
    );
    throw new AnalysisError('invalid_request', messages.join('; '));
  }
  return data;
}
