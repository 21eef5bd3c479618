import {getTextDirection} from '../../domain/languages';
import {buildFontDeclarations} from './fonts';
import {
  escapeHtml,
  renderIsolatedText,
  renderLanguageAttribute,
  renderParagraph,
  renderText,
} from './htmlText';

function renderParagraphs(className, texts, direction) {
  return texts
    .map(text => renderParagraph(className, text, direction))
    .join('');
}

function renderQuotedText({text, language}) {
  const direction = language ? getTextDirection(language) : 'auto';
  const attributes = [
    renderLanguageAttribute(language),
    `dir="${direction}"`,
    `style="${buildFontDeclarations('body', language)}"`,
  ].join(' ');
  return `<p class="quoted" ${attributes}>${renderText(text, direction)}</p>`;
}

function renderList({items}, direction) {
  const listItems = items.map(({number, text}) => {
    const marker = number
      ? `<span class="number">${escapeHtml(number)}</span>`
      : '<span class="bullet"></span>';
    return `<li>${marker}${renderParagraph('body', text, direction)}</li>`;
  });
  return `<ul>${listItems.join('')}</ul>`;
}

function renderField(field, direction) {
  const {label, value, variant, quote, notes, warnings} = field;
  const valueHtml =
    variant === 'identifier'
      ? renderIsolatedText(value)
      : renderText(value, direction);
  return `<div class="field ${variant}">
    ${renderParagraph('label', label, direction)}
    <div class="content">
      <p class="value">${valueHtml}</p>
      ${renderParagraphs('caution', warnings, direction)}
      ${quote ? renderQuotedText(quote) : ''}
      ${renderParagraphs('caption', notes, direction)}
    </div>
  </div>`;
}

function renderNotice({tone, title, messages}, direction) {
  return `<div class="notice ${tone}">
    ${renderParagraph('title', title, direction)}
    ${renderParagraphs('body', messages, direction)}
  </div>`;
}

function renderQuote(quote, direction) {
  return `<blockquote>
    ${renderParagraph('title', quote.label, direction)}
    ${renderQuotedText(quote)}
  </blockquote>`;
}

/** The URL is printed too, for paper and for a printer that drops link annotations. */
function renderLink({label, url}, direction) {
  return `<a href="${escapeHtml(url)}">
    ${renderParagraph('title', label, direction)}
    <p class="caption">${renderIsolatedText(url)}</p>
  </a>`;
}

const RENDERER_BY_TYPE = {
  paragraph: ({variant, text}, direction) =>
    renderParagraph(variant, text, direction),
  list: renderList,
  field: renderField,
  notice: renderNotice,
  quote: renderQuote,
  link: renderLink,
};

/** Renders a block of `buildResultText` on a page whose base direction is `direction`. */
export function renderBlock(block, direction) {
  return RENDERER_BY_TYPE[block.type](block, direction);
}
