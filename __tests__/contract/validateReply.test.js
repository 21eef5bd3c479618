import {validateReply} from '@klarvo/contract';

function buildReply(overrides) {
  return {
    title: 'Scissors',
    summary: 'A pair of scissors on a table.',
    confidence: 'likely',
    glossaryTerms: [],
    details: {category: 'unknown', isUnreadable: false, explanation: 'A tool.'},
    ...overrides,
  };
}

describe('validateReply', () => {
  it('removes properties that the schema does not define', () => {
    const reply = validateReply(buildReply({url: 'https://example.com'}), 'en');

    expect(reply).not.toHaveProperty('url');
  });

  it('names the path of a schema violation', () => {
    expect(() => validateReply(buildReply({title: ' '}), 'en')).toThrow(
      'reply violates the schema at title',
    );
  });

  it('rejects a body that is not an object', () => {
    expect(() => validateReply('<html>', 'en')).toThrow('at (root)');
  });

  it.each([
    ['ar', 'Das ist eine Mahnung für Ihre Stromrechnung.'],
    ['zh', 'This is a payment reminder.'],
    ['en', 'Это напоминание об оплате.'],
  ])('rejects a summary in the wrong script for %s', (language, summary) => {
    expect(() => validateReply(buildReply({summary}), language)).toThrow(
      'is not in the script',
    );
  });

  it.each([
    ['ar', 'هذه رسالة Mahnung من Stadtwerke Musterstadt.'],
    ['zh', '这是 Stadtwerke Musterstadt 寄来的催款信（Mahnung）。'],
    ['hi', 'यह Stadtwerke की Mahnung है।'],
  ])('accepts Latin terms inside a summary in %s', (language, summary) => {
    expect(validateReply(buildReply({summary}), language).summary).toBe(
      summary,
    );
  });
});
