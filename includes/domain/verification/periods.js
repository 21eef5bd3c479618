import {maskDates} from './findDates';
import {LETTERS, normalizeText} from './normalizeText';
import {searchWrappedLines, UNAVAILABLE, UNVERIFIED} from './pageText';
import {getQualifierType, PERIOD_VOCABULARIES} from './periodWords';

const TOKEN = new RegExp(
  [
    '\\d+(?:[.,/]\\d+)*',
    '[一二两三四五六七八九十百]+|个月|星期|工作|自然|[\\u4e00-\\u9fff]',
    // Without diacritics, Vietnamese `làm` (work) alone equals `lăm` (five).
    'lam viec',
    // Ukrainian has an apostrophe inside words.
    `[${LETTERS}]+(?:-[a-z]+|'[\\u0400-\\u052f]+)*`,
    '[.,;|]',
  ].join('|'),
  'g',
);
const GERMAN_COMPOUND =
  /\b(werk|arbeits|bankarbeits|geschafts|kalender)(?=tag|woche|monat)/g;
// Arabic expresses 2 by a dual suffix, and 1 by a numeral after the unit.
const ARABIC_DUAL = /(يوم|اسبوع|شهر)(?:ين|ان)/g;
const ARABIC_SINGULAR = /(يوم|اسبوع|شهر)ا? واحدا?/g;
const CONJUNCTIONS = ['and', 'et', 'y', 'e', 'si', 'و'];

function splitTokens(line) {
  return (
    maskDates(line)
      .replace(GERMAN_COMPOUND, '$1 ')
      .replace(ARABIC_DUAL, '2 $1')
      .replace(ARABIC_SINGULAR, '1 $1')
      .match(TOKEN) ?? []
  );
}

/** Returns the count whose last token is `tokens[endIndex]`, or null. */
function readCount(tokens, endIndex, getCount) {
  if (/^\d+$/.test(tokens[endIndex])) {
    const isDayOfMonth = tokens[endIndex - 1] === '月';
    return isDayOfMonth ? null : Number(tokens[endIndex]);
  }
  const twoWordCount = getCount(`${tokens[endIndex - 1]} ${tokens[endIndex]}`);
  const count = twoWordCount ?? getCount(tokens[endIndex]);
  const previousToken = tokens[endIndex - (twoWordCount ? 2 : 1)];
  // `twenty one` and `cuarenta y cinco` are not 1 and 5.
  const isCompound =
    getCount(previousToken) || CONJUNCTIONS.includes(previousToken);
  return count && !isCompound ? Number(count) : null;
}

function readPeriod(tokens, unitIndex, {getUnit, getCount}) {
  const unitWord = tokens[unitIndex];
  const unit = getUnit(unitWord);
  if (!unit) {
    return null;
  }
  let countIndex = unitIndex - 1;
  while (getQualifierType(tokens[countIndex])) {
    countIndex -= 1;
  }
  const businessUnit = [tokens[unitIndex - 1], tokens[unitIndex + 1]]
    .map(getQualifierType)
    .find(type => type && type !== 'neutral');
  return {
    count: readCount(tokens, countIndex, getCount),
    unit: unit === 'days' ? (businessUnit ?? unit) : unit,
    unitWord,
  };
}

function findPeriod(line, {periodCount, periodUnit}, vocabulary) {
  const tokens = splitTokens(line);
  return tokens
    .map((token, index) => readPeriod(tokens, index, vocabulary))
    .find(
      period =>
        period?.count === Math.abs(periodCount) && period.unit === periodUnit,
    );
}

/** Returns the verification of `rule`, a `{periodCount, periodUnit, quote}`. */
export function checkPeriod(rule, pageText) {
  if (!pageText) {
    return UNAVAILABLE;
  }
  const quote = normalizeText(rule.quote).replace(/\s+/g, ' ');
  for (const vocabulary of PERIOD_VOCABULARIES) {
    const quoted = findPeriod(quote, rule, vocabulary);
    if (quoted) {
      return searchWrappedLines(pageText, quoted.unitWord, line =>
        findPeriod(line, rule, vocabulary),
      );
    }
  }
  return UNVERIFIED;
}
