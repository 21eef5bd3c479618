import {removeBidiControls} from '../bidi';
import {describeField} from './blocks';

// Limited to ASCII and Latin letters, because Chinese has no space after a URL.
const URL_PATTERN = /(?:https?:\/\/|www\.)[!-~\u00C0-\u024F]*[\w/]/gi;
const IDENTIFIER_GROUP = /\S{1,4}/gu;
const TRAILING_PUNCTUATION = /[.,:;!?…،؛؟।。，：；！？]["”»]?$/;
const TRAILING_DIGIT = /\p{N}$/u;

/** An engine reads `0044` as the number 44 and `DE` as a word. */
function spellIdentifier(identifier) {
  return identifier
    .match(IDENTIFIER_GROUP)
    .map(group => [...group].join(' '))
    .join(', ');
}

/** The voice of `language` cannot pronounce a quote in another language. */
function listQuoteLines(quote, language) {
  return quote?.language === language ? [quote.label, quote.text] : [];
}

function listFieldLines(field, language, translate) {
  const {label, variant, quote, notes, warnings} = field;
  const value =
    variant === 'identifier' ? spellIdentifier(field.value) : field.value;
  return [
    describeField({label, value}, translate),
    ...warnings,
    ...listQuoteLines(quote, language),
    ...notes,
  ];
}

function listBlockLines(block, language, translate) {
  switch (block.type) {
    case 'list':
      return block.items.map(({text}) => text);
    case 'field':
      return listFieldLines(block, language, translate);
    case 'notice':
      return [block.title, ...block.messages];
    case 'quote':
      return listQuoteLines(block, language);
    case 'link':
      return [];
    default:
      return [block.text];
  }
}

function listSectionLines({title, blocks}, language, translate) {
  const lines = blocks.flatMap(block =>
    listBlockLines(block, language, translate),
  );
  return lines.length > 0 ? [title, ...lines] : [];
}

/** Makes the engine pause after `line`. A period would turn a digit into a German ordinal. */
function terminateLine(line) {
  if (TRAILING_PUNCTUATION.test(line)) {
    return line;
  }
  return TRAILING_DIGIT.test(line) ? `${line};` : `${line}.`;
}

/** Formats the result of `buildResultText` for a voice of its language. */
export function formatSpeechText(resultText, translate) {
  const {language, title, senderLine, sections, disclaimer} = resultText;
  const lines = [
    title,
    senderLine,
    ...sections.flatMap(section =>
      listSectionLines(section, language, translate),
    ),
    disclaimer,
  ];
  return lines
    .filter(Boolean)
    .map(line => terminateLine(removeBidiControls(line).trim()))
    .join('\n')
    .replace(URL_PATTERN, translate('resultText.spokenUrl'));
}
