/** ISO 639-1 codes. `zh` is Simplified Chinese. */
export const LANGUAGES = [
  'en',
  'de',
  'fr',
  'es',
  'it',
  'pt',
  'pl',
  'ro',
  'tr',
  'ru',
  'uk',
  'ar',
  'fa',
  'zh',
  'hi',
  'vi',
];

const KNOWN_CATEGORIES = [
  'document',
  'parcel',
  'medicine',
  'landmark',
  'wine',
  'quiz',
  'nature',
];
export const REQUEST_CATEGORIES = ['auto', ...KNOWN_CATEGORIES];
export const RESULT_CATEGORIES = [...KNOWN_CATEGORIES, 'unknown'];

export const CARRIERS = ['dhl', 'dpd', 'gls', 'hermes', 'ups'];

export const MAX_PAGE_COUNT = 5;
export const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
export const MAX_PAGE_TEXT_LENGTH = 20000;
export const MAX_BODY_BYTES = 15 * 1024 * 1024;

/** Starts with the first request and covers the automatic retry. */
export const REQUEST_TIMEOUT_MS = 30000;
