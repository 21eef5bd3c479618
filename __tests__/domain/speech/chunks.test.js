import {splitIntoChunks} from '../../../includes/domain/speech/chunks';

describe('splitIntoChunks', () => {
  it('splits 4,500 characters into chunks below the Android limit', () => {
    const chunks = splitIntoChunks('Pay this bill. '.repeat(300));

    expect(chunks.map(chunk => chunk.length)).toEqual([2999, 1499]);
  });

  it.each([
    [
      'after a sentence',
      'Pay now. Then call us.',
      16,
      ['Pay now.', 'Then call us.'],
    ],
    [
      'after a Chinese sentence',
      '请付款。然后打电话。',
      8,
      ['请付款。', '然后打电话。'],
    ],
    [
      'before a sentence with an ordinal',
      'Ja. Am 20. Januar',
      14,
      ['Ja.', 'Am 20. Januar'],
    ],
    [
      'a long sentence between words',
      'pay 148.20 today',
      8,
      ['pay', '148.20', 'today'],
    ],
    ['outside a surrogate pair', 'ab😀c', 3, ['ab', '😀c']],
  ])('splits %s', (_description, text, maxLength, expected) => {
    expect(splitIntoChunks(text, maxLength)).toEqual(expected);
  });

  it('returns no chunk for blank text', () => {
    expect(splitIntoChunks(' \n\u200F')).toEqual([]);
  });
});
