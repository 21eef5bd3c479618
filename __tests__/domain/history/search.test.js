import {buildExcerpt} from '../../../includes/domain/history/excerpt';
import {splitAtMatches} from '../../../includes/domain/history/highlights';
import {
  normalizeSearchText,
  parseQuery,
} from '../../../includes/domain/history/searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['case', 'MAHNUNG', 'mahnung'],
    [
      'diacritics',
      'Gebühr échéance înștiințare',
      'gebuhr echeance instiintare',
    ],
    ['sharp s', 'Bußgeld STRAẞE', 'bussgeld strasse'],
    ['Turkish i', 'İHTAR ışık IŞIK', 'ihtar isik isik'],
    ['stroked letters', 'Opłata hóa Đơn', 'oplata hoa don'],
    ['Cyrillic yo', 'СЧЁТ', 'счет'],
    ['ligatures', 'Pﬂicht', 'pflicht'],
    ['soft hyphens', 'Mah\u00adnung', 'mahnung'],
    ['alef variants', 'أإآٱ', 'اااا'],
    ['Arabic vowel marks and tatweel', 'فَاتـورة', 'فاتوره'],
    ['Persian kaf and yeh', '\u06a9\u06cc\u0649', '\u0643\u064a\u064a'],
    ['zero-width non-joiners', 'نامه\u200cها', 'نامهها'],
    ['digit scripts', '١٤٨ ۱۴۸ १४८ １４８', '148 148 148 148'],
  ])('ignores %s', (_, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it('keeps Devanagari vowel signs, which distinguish words', () => {
    expect(normalizeSearchText('बिल बाल')).toBe('बिल बाल');
  });
});

describe('splitAtMatches', () => {
  it.each([
    ['Größe der Gebühr', 'gebuhr', 'Größe der [Gebühr]'],
    ['Bußgeld', 'bus', '[Buß]geld'],
    ['Cafe\u0301 noir', 'cafe', '[Cafe\u0301] noir'],
    ['😀 Tag für Tag', 'tag', '😀 [Tag] für [Tag]'],
    ['Mahnung', 'mahnung ahn', '[Mahnung]'],
    ['هذه فَاتورة', 'فاتوره', 'هذه [فَاتورة]'],
    ['Preis (netto)', '(net', 'Preis [(net]to)'],
  ])('marks %s for the query %s', (text, query, expected) => {
    const markedText = splitAtMatches(text, parseQuery(query))
      .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
      .join('');

    expect(markedText).toBe(expected);
  });
});

describe('buildExcerpt', () => {
  const analysis = {
    title: 'An overdue bill',
    summary: 'Pay soon.',
    language: 'en',
    bodyJson: '{"details":{"documentLanguage":"de"}}',
    fullText:
      'Offener Betrag: 1.234.567,89 EUR inklusive\nMahngebühr und Zinsen, zusammen mit weiteren 9.876,54 EUR',
  };

  it('is null when the title shows every word', () => {
    expect(buildExcerpt(analysis, ['bill', 'overdue'])).toBeNull();
  });

  it('quotes the summary for a word that the title lacks', () => {
    expect(buildExcerpt(analysis, ['overdue', 'pay'])).toEqual({
      text: 'Pay soon.',
      language: 'en',
    });
  });

  it('quotes the page without cutting a number', () => {
    expect(buildExcerpt(analysis, ['mahngebuhr'])).toEqual({
      text: '…EUR inklusive Mahngebühr und Zinsen, zusammen mit weiteren…',
      language: 'de',
    });
  });
});
