import {LANGUAGES, validateReply} from '@klarvo/contract';
import {XMLValidator} from 'fast-xml-parser';
import {electronicFormatIBAN, isValidIBAN} from 'ibantools';
import {DEFAULT_SAMPLE_ID, getSample, SAMPLES} from '../../dev/samples';
import {buildStubReply} from '../../dev/samples/stubReply';

const TODAY = new Date(2027, 0, 10);
const PAGES = [{image: null, text: 'Mietvertrag'}];

const REPLY_CASES = SAMPLES.flatMap(({id}) => {
  const languages = id === DEFAULT_SAMPLE_ID ? LANGUAGES : ['en', 'de', 'ar'];
  return languages.map(language => [id, language]);
});
const LETTER_IDS = SAMPLES.map(({id}) => id).filter(
  id => buildDetails(id).category === 'document',
);
const LETTER_REPLY_CASES = REPLY_CASES.filter(([id]) =>
  LETTER_IDS.includes(id),
);

function buildReply(id, language) {
  return getSample(id).buildReply(language, TODAY);
}

function buildDetails(id, language = 'en') {
  return buildReply(id, language).details;
}

describe('sample drawings', () => {
  it.each(SAMPLES)('draws $id as well-formed SVG', sample => {
    expect(XMLValidator.validate(sample.buildSvg(TODAY))).toBe(true);
  });

  it.each(LETTER_IDS)('prints every value that the %s reply quotes', id => {
    const {amount, otherAmounts, deadlines, iban, reference} = buildDetails(id);
    const quotes = [
      ...[amount, ...otherAmounts, ...deadlines].map(({quote}) => quote),
      ...deadlines.map(({dateQuote}) => dateQuote),
      iban,
      reference,
    ].filter(Boolean);
    const text = getSample(id).buildText(TODAY);

    expect(quotes.filter(quote => !text.includes(quote))).toEqual([]);
  });

  it('prints the dosing that the medicine reply quotes', () => {
    const text = getSample('medicine').buildText(TODAY).replaceAll('\n', ' ');

    expect(text).toContain(buildDetails('medicine').printedDosing.quote);
  });
});

describe('sample replies', () => {
  it.each(REPLY_CASES)('%s in %s satisfies the contract', (id, language) => {
    expect(() =>
      validateReply(buildReply(id, language), language),
    ).not.toThrow();
  });

  it.each(REPLY_CASES)('%s in %s uses each glossary term', (id, language) => {
    const {summary, details, glossaryTerms} = buildReply(id, language);
    const {actionSteps, keyPoints, explanation} = details;
    const text = [summary, actionSteps, keyPoints, explanation].join(' ');

    expect(glossaryTerms.filter(({term}) => !text.includes(term))).toEqual([]);
  });

  it.each(LETTER_REPLY_CASES)(
    '%s in %s has no digit in its title, summary or steps',
    (id, language) => {
      const {title, summary, details} = buildReply(id, language);

      expect([title, summary, ...details.actionSteps].join(' ')).not.toMatch(
        /\p{Nd}/u,
      );
    },
  );

  it.each(LETTER_REPLY_CASES)(
    '%s in %s quotes the reference in its suggested reply',
    (id, language) => {
      const {suggestedReply, reference} = buildDetails(id, language);

      expect(suggestedReply.translation ?? suggestedReply.text).toContain(
        reference,
      );
    },
  );

  it('omits the translation for a reader of the document language', () => {
    expect(buildDetails('invoice', 'de').suggestedReply.translation).toBeNull();
  });

  it('dates the payment reminder 10 days after today', () => {
    expect(buildDetails('payment-reminder').deadlines).toMatchObject([
      {referenceDate: '2027-01-20', dateQuote: '20.01.2027'},
    ]);
  });

  it('reports the refund as a negative amount', () => {
    expect(buildDetails('refund').amount).toMatchObject({
      value: -127.35,
      quote: '127,35 €',
    });
  });

  it('has an invalid IBAN only in the suspicious demand', () => {
    const invalidIds = LETTER_IDS.filter(id => {
      const {iban} = buildDetails(id);
      return iban && !isValidIBAN(electronicFormatIBAN(iban));
    });

    expect(invalidIds).toEqual(['suspicious-demand']);
  });

  it('returns null for a language that the sample lacks', () => {
    expect(buildReply('invoice', 'fr')).toBeNull();
  });
});

describe('buildStubReply', () => {
  it.each(LANGUAGES)(
    'satisfies the contract in %s without a sample',
    language => {
      const reply = buildStubReply({sampleId: null, pages: PAGES, language});

      expect(() => validateReply(reply, language)).not.toThrow();
    },
  );

  it.each(LANGUAGES)('satisfies the contract in %s with a sample', language => {
    const reply = buildStubReply({sampleId: 'wine', pages: PAGES, language});

    expect(() => validateReply(reply, language)).not.toThrow();
  });

  it('shows the recognized text of a file that is not a sample', () => {
    const reply = buildStubReply({
      sampleId: null,
      pages: PAGES,
      language: 'en',
    });

    expect(reply.details.explanation).toBe('Recognized text:\n\nMietvertrag');
  });

  it('says so when a file has no recognized text', () => {
    const pages = [{image: 'aW1hZ2U=', text: ''}];
    const reply = buildStubReply({sampleId: null, pages, language: 'en'});

    expect(reply.details.explanation).toBe('No text was recognized.');
  });

  it('reports a missing translation in the requested language', () => {
    const reply = buildStubReply({
      sampleId: 'wine',
      pages: PAGES,
      language: 'tr',
    });

    expect(reply.title).toBe('Türkçe örnek yanıt yok');
  });

  it('throws for a sampleId that does not exist', () => {
    expect(() =>
      buildStubReply({sampleId: 'menu', pages: PAGES, language: 'en'}),
    ).toThrow('sampleId must be an id in SAMPLES, received "menu"');
  });
});
