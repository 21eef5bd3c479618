import {removeBidiControls, segmentBidiText} from '../../domain/bidi';

const ENTITY_BY_CHARACTER = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, character => ENTITY_BY_CHARACTER[character]);
}

/** The script subtag selects Simplified glyphs from the system font. `language` may be null. */
export function renderLanguageAttribute(language) {
  const languageTag = language === 'zh' ? 'zh-Hans' : language;
  return `lang="${escapeHtml(languageTag ?? '')}"`;
}

/** Keeps `text` in left-to-right order as one unit. */
export function renderIsolatedText(text) {
  return `<bdi dir="ltr">${escapeHtml(removeBidiControls(text))}</bdi>`;
}

/** Escapes `text`, and isolates its left-to-right runs when `direction` is `rtl`. */
export function renderText(text, direction) {
  if (direction !== 'rtl') {
    return escapeHtml(removeBidiControls(text));
  }
  return segmentBidiText(text)
    .map(segment =>
      segment.isIsolated
        ? renderIsolatedText(segment.text)
        : escapeHtml(segment.text),
    )
    .join('');
}

/** Returns an empty string when `text` is null. */
export function renderParagraph(className, text, direction) {
  return text
    ? `<p class="${className}">${renderText(text, direction)}</p>`
    : '';
}
