import {LETTERS, normalizeText} from './normalizeText';
import {
  getMatchContext,
  searchLines,
  UNAVAILABLE,
  UNVERIFIED,
} from './pageText';
import {createWordLookup} from './vocabulary';

const NUMBER = "\\b\\d{1,3}(?: \\d{3})+(?![.,]?\\d)|\\d+(?:[.,'\\u066b]\\d+)*";
const UNIT = `i\\. ?[eu]\\b\\.?|u\\. ?i\\b\\.?|%|[毫微]?[克升]|[${LETTERS}]+`;
// `25 mg`, `250 mg/5 ml`, `20 mg/g` or `160/12,5 mg`.
const STRENGTH = new RegExp(
  `(?:${NUMBER})(?: *(?:${UNIT}))?(?: ?/ ?(?:(?:${NUMBER})(?: *(?:${UNIT}))?|${UNIT}))*`,
  'g',
);
const QUANTITY = new RegExp(`^(${NUMBER})? *(.*)$`);
// The tail of `2, 5 mg`, `.5 mg`, `1-2 mg` or a misread `1O5 mg`.
const FRAGMENT_PREFIX = /(?:\d ?[.,] ?|(?:^| )[.,]|\d[-o]|\b[ilo][.,]?)$/;
// After a slash, these units name a second ingredient and not a reference quantity.
const INGREDIENT_UNITS = ['mg', 'mcg', 'iu', ''];

const getStandardUnit = createWordLookup({
  mg: 'milligramm milligram milligrams мг ملغ ملغم مجم ملجم میلیگرم 毫克 मिग्रा मिलीग्राम',
  mcg: 'µg ug mikrogramm microgram micrograms мкг ميكروغرام 微克',
  g: 'gramm gram grams г غرام گرم 克 ग्राम',
  ml: 'мл مل 毫升 मिली',
  iu: 'ie ui ме мо',
});

function parseQuantity(text) {
  const [, number = '', unitText] = QUANTITY.exec(text.trim());
  const unit = unitText.replace(/[. ]/g, '');
  // Only zero groups count as grouping, because `1.125 mg` may be a decimal.
  const isGrouped = /^[1-9]\d{0,2}(?:[.,]000)+$/.test(number);
  return {
    number: number
      .replace(/[ ']/g, '')
      .replace(/[.,\u066b]/g, isGrouped ? '' : '.'),
    unit: getStandardUnit(unit) ?? unit,
  };
}

/** Returns one canonical string per ingredient: `160/12,5 mg` gives `160mg` and `12.5mg`. */
function parseStrengths(text) {
  const quantities = text.split('/').map(parseQuantity);
  const referenceIndex = quantities.findIndex(
    ({number, unit}, index) =>
      index > 0 && !(number && INGREDIENT_UNITS.includes(unit)),
  );
  const ingredients =
    referenceIndex < 0 ? quantities : quantities.slice(0, referenceIndex);
  const sharedUnit = ingredients.at(-1).unit;
  const reference = quantities
    .slice(ingredients.length)
    .map(({number, unit}) => `/${number}${unit}`)
    .join('');
  return ingredients.map(
    ({number, unit}) => `${number}${unit || sharedUnit}${reference}`,
  );
}

function findStrengths(line) {
  return [...line.matchAll(STRENGTH)]
    .filter(match => !FRAGMENT_PREFIX.test(getMatchContext(match).before))
    .flatMap(match => parseStrengths(match[0]));
}

/** Returns the verification of a medicine `strength`. Number and unit must both agree. */
export function checkStrength(strength, pageText) {
  if (!pageText) {
    return UNAVAILABLE;
  }
  const expected = findStrengths(
    normalizeText(strength ?? '').replace(/\s+/g, ' '),
  ).join(' ');
  const hasUnit = /[^\d. ]/.test(expected);
  if (!hasUnit) {
    return UNVERIFIED;
  }
  return searchLines(pageText, expected[0], line =>
    ` ${findStrengths(line).join(' ')} `.includes(` ${expected} `),
  );
}
