import {SAMPLES} from '../../../dev/samples';
import {
  buildAnalysis,
  buildOutputs,
  buildSampleOutputs,
} from '../../domain/resultText/support';

const MARKUP = '"><img src=x>';
const CONSTRAINED_KEY =
  /^(category|confidence|carrier|country|currency|time|\w+(Type|Method|Basis|Unit|Date))$/;

function appendMarkupToFreeText(analysis) {
  const reply = JSON.parse(analysis.bodyJson, (key, value) =>
    typeof value === 'string' && !CONSTRAINED_KEY.test(key)
      ? value + MARKUP
      : value,
  );
  const {title, summary} = reply;
  return {...analysis, title, summary, bodyJson: JSON.stringify(reply)};
}

describe('escaping', () => {
  it('keeps markup in the title as text', () => {
    const {html} = buildSampleOutputs('wine', {reply: {title: '<img src=x>'}});

    expect(html).toContain('<h1>&lt;img src=x&gt;</h1>');
  });

  it.each(
    SAMPLES.flatMap(({id}) => [
      [id, 'en'],
      [id, 'ar'],
    ]),
  )('covers every text of %s in %s', (sampleId, language) => {
    const analysis = appendMarkupToFreeText(
      buildAnalysis(sampleId, {language}),
    );

    expect(buildOutputs(analysis).html).not.toContain('<img');
  });
});

describe('an Arabic page', () => {
  const {html} = buildSampleOutputs('payment-reminder', {
    language: 'ar',
    reply: {summary: 'اتصل على 030 1234 567 اليوم'},
  });

  it('is right-to-left', () => {
    expect(html).toContain('<html lang="ar" dir="rtl">');
  });

  it('isolates the IBAN', () => {
    expect(html).toContain('<bdi dir="ltr">DE89 3704 0044 0532 0130 00</bdi>');
  });

  it('isolates a phone number inside a sentence', () => {
    expect(html).toContain('اتصل على <bdi dir="ltr">030 1234 567</bdi> اليوم');
  });

  it('keeps the German reply left-to-right', () => {
    expect(html).toMatch(/lang="de" dir="ltr"[^>]*>Sehr geehrte/);
  });
});

it('links to each URL', () => {
  expect(buildSampleOutputs('parcel').html).toContain(
    '<a href="https://www.ups.com/track?loc=en_US&amp;tracknum=1Z999AA10123456784">',
  );
});

it.each([
  ['wine', 'en', 'Inter-Regular Inter-SemiBold Montserrat-Bold'],
  [
    'payment-reminder',
    'uk',
    'Inter-Regular Inter-SemiBold Montserrat-Bold Oswald-Medium',
  ],
  ['wine', 'ar', 'Vazirmatn-Regular Vazirmatn-SemiBold Vazirmatn-Bold'],
  [
    'payment-reminder',
    'hi',
    'NotoSansDevanagari-Regular NotoSansDevanagari-SemiBold NotoSansDevanagari-Bold Inter-Regular',
  ],
  ['payment-reminder', 'zh', 'Inter-Regular'],
])(
  'lists only the fonts that %s uses in %s',
  (sampleId, language, expected) => {
    expect(buildSampleOutputs(sampleId, {language}).fontNames.join(' ')).toBe(
      expected,
    );
  },
);
