import {validateRequest} from '@klarvo/contract';

const TEXT_PAGE = {image: null, text: 'Rechnung'};

function createJpegBase64(byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.set([0xff, 0xd8, 0xff]);
  return bytes.toString('base64');
}

function buildRequest(overrides) {
  return {pages: [TEXT_PAGE], category: 'auto', language: 'en', ...overrides};
}

function validatePage(page) {
  return validateRequest(buildRequest({pages: [page]})).pages[0];
}

describe('validateRequest', () => {
  it.each([
    ['only text', TEXT_PAGE],
    ['only an image', {image: createJpegBase64(100), text: ''}],
    ['an image of 2 MB', {image: createJpegBase64(2097152), text: ''}],
    ['20,000 characters', {image: null, text: 'ä'.repeat(20000)}],
  ])('accepts a page with %s', (description, page) => {
    expect(validatePage(page)).toEqual(page);
  });

  it('accepts 5 pages', () => {
    const request = buildRequest({pages: Array(5).fill(TEXT_PAGE)});

    expect(validateRequest(request).pages).toHaveLength(5);
  });

  it.each([0, 6])('rejects %i pages', pageCount => {
    const request = buildRequest({pages: Array(pageCount).fill(TEXT_PAGE)});

    expect(() => validateRequest(request)).toThrow(
      `pages.length must be between 1 and 5, received ${pageCount}`,
    );
  });

  it('skips the elements of an oversized pages array', () => {
    const request = buildRequest({pages: Array(1000).fill(0)});

    expect(() => validateRequest(request)).toThrow(
      new Error('pages.length must be between 1 and 5, received 1000'),
    );
  });

  it('rejects a page with no image and blank text', () => {
    expect(() => validatePage({image: null, text: ' \n'})).toThrow(
      'pages.0 must have an image or text',
    );
  });

  it('rejects an image one byte over 2 MB', () => {
    const page = {image: createJpegBase64(2097153), text: ''};

    expect(() => validatePage(page)).toThrow(
      'pages.0.image must be at most 2097152 bytes when decoded, received 2097153',
    );
  });

  it('rejects text one character over the limit', () => {
    expect(() => validatePage({image: null, text: 'a'.repeat(20001)})).toThrow(
      'pages.0.text.length must be at most 20000, received 20001',
    );
  });

  it.each([
    ['an empty string', ''],
    ['a PNG', 'iVBORw0KGgo='],
    ['a data URL', 'data:image/jpeg;base64,/9j/4AAQA'],
    ['a line break', '/9j/4AA\n'],
    ['the URL-safe alphabet', '/9j/4A-_'],
    ['an incomplete group', '/9j/4AA'],
    ['padding before the end', '/9j/4A==AAAA'],
    ['excess padding', '/9j/4==='],
  ])('rejects %s in image', (description, image) => {
    expect(() => validatePage({image, text: 'Rechnung'})).toThrow(
      'pages.0.image must be a base64 JPEG',
    );
  });

  it.each([
    [{category: 'unknown'}, 'category must be one of auto, document'],
    [{language: 'nl'}, 'language must be one of en, de'],
    [{pages: null}, 'pages must be an array'],
    [{pages: [{text: 'a'}]}, 'pages.0.image must be a string or null'],
  ])('rejects %j', (overrides, expectedMessage) => {
    expect(() => validateRequest(buildRequest(overrides))).toThrow(
      expectedMessage,
    );
  });

  it('removes properties that the schema does not define', () => {
    const request = validateRequest(buildRequest({model: 'other'}));

    expect(request).not.toHaveProperty('model');
  });
});
