import {removeBidiControls} from '../bidi';
import {getTextDirection} from '../languages';

function markWarning(text) {
  return `⚠ ${text}`;
}

function listFieldLines(field, language, translate) {
  const {label, value, variant, quote, notes, warnings} = field;
  // Without bidi controls, digit groups after a right-to-left label are shown in reverse.
  const needsOwnLine =
    variant === 'identifier' && getTextDirection(language) === 'rtl';
  const valueLines = needsOwnLine
    ? [label, value]
    : [translate('resultText.field', {label, value})];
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
