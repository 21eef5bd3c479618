import {detectFileType} from '../../includes/domain/fileType';
import {parseTextLayer} from '../../includes/domain/textLayer';

const SENTENCE =
  'Bitte überweisen Sie den offenen Betrag auf das unten genannte Konto.';

describe('detectFileType', () => {
  it.each([
    ['a PDF', '%PDF-1.7', 'pdf'],
    ['a PDF after leading bytes', `${' '.repeat(1000)}%PDF-1.4`, 'pdf'],
    ['a JPEG', '\xff\xd8\xff\xe0', 'image'],
    [
      'a JPEG whose metadata mentions a PDF',
      '\xff\xd8\xff\xe1%PDF-1.4',
      'image',
    ],
    ['a PNG', '\x89PNG\r\n', 'image'],
    ['a WebP', 'RIFF\n\0\0\0WEBPVP8', 'image'],
    ['a HEIC', '\0\0\0\x18ftypheic', 'image'],
    ['an MP4', '\0\0\0\x18ftypmp42', null],
    ['a ZIP', 'PK\x03\x04', null],
  ])('detects %s', (description, content, expectedType) => {
    expect(
      detectFileType(Buffer.from(content, 'latin1').toString('base64')),
    ).toBe(expectedType);
  });
});

describe('parseTextLayer', () => {
  it.each([
    ['no text', ' \n'],
    ['only a stamp', 'Scanned with a scanner app\nPage 1 of 3'],
    ['a glyph without a character', `${SENTENCE}\0`],
    ['Arabic presentation forms', `${SENTENCE}\ufe8e\ufe91`],
    ['many private-use characters', SENTENCE + '\ue001'.repeat(10)],
    ['many control characters', SENTENCE + '\x03'.repeat(10)],
  ])('returns null for %s', (description, text) => {
    expect(parseTextLayer(text)).toBeNull();
  });

  it('accepts a bullet from a symbol font', () => {
    expect(parseTextLayer(`\uf0b7 ${SENTENCE}`)).toContain(SENTENCE);
  });

  it('expands ligatures', () => {
    expect(parseTextLayer(`${SENTENCE} P\ufb02icht`)).toContain('Pflicht');
  });
});
