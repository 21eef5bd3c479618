import {removeBidiControls} from '../bidi';
import {getTextDirection} from '../languages';
import {describeField} from './blocks';

const LEFT_TO_RIGHT_ENDING = /[A-Za-z\u00C0-\u024F]\P{L}*$/u;

function markWarning(text) {
  return `⚠ ${text}`;
}

/**
 * Plain text has no bidi controls. On the label's line, digit groups would be
 * reversed, and a label that ends in a Latin term would detach a date's day.
 */
function needsOwnLine({label, variant}, language) {
  return (
    getTextDirection(language) === 'rtl' &&
    (variant === 'identifier' || LEFT_TO_RIGHT_ENDING.test(label))
  );
}

function listFieldLines(field, language, translate) {
  const {label, value, quote, notes, warnings} = field;
  const valueLines = needsOwnLine(field, language)
    ? [label, value]
    : [describeField(field, translate)];
  return [...valueLines, ...warnings.map(markWarning), quote?.text, ...notes];
}

function listNoticeLines({tone, title, messages}) {
  if (tone === 'primary') {
    return [title, ...messages];
  }
  return title ? [markWarning(title), ...messages] : messages.map(markWarning);
}

function listBlockLines(block, language, translate) {
  switch (block.type) {
    case 'list':
      return block.items.map(({number, text}) =>
        number ? `${number}. ${text}` : `• ${text}`,
      );
    case 'field':
      return listFieldLines(block, language, translate);
    case 'notice':
      return listNoticeLines(block);
    case 'quote':
      return [block.label, block.text];
    case 'link':
      return [block.label, block.url];
    default:
      return [block.text];
  }
}

/** Without a blank line, a warning between two values could belong to either. */
function needsBlankLine(previousBlock, block) {
  return (
    previousBlock.warnings?.length > 0 ||
    block.type === 'quote' ||
    block.variant === 'figure'
  );
}

function listParagraphs({title, blocks}, language, translate) {
  const paragraphs = [[title]];
  blocks.forEach((block, index) => {
    if (index > 0 && needsBlankLine(blocks[index - 1], block)) {
      paragraphs.push([]);
    }
    paragraphs.at(-1).push(...listBlockLines(block, language, translate));
  });
  return paragraphs;
}

/** Formats the result of `buildResultText` for the clipboard and the share sheet. */
export function formatPlainText(resultText, translate) {
  const {language, title, categoryLabel, senderLine, sections} = resultText;
  const paragraphs = [
    [title, categoryLabel, senderLine],
    ...sections.flatMap(section =>
      listParagraphs(section, language, translate),
    ),
    [resultText.disclaimer, resultText.attribution],
  ];
  return removeBidiControls(
    paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n'),
  );
}
