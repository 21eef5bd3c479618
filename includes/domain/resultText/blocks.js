// A builder returns null when it has nothing to show; `buildSection` drops those.

function isPresent(text) {
  return Boolean(text) && text.trim() !== '';
}

export function buildSection(title, blocks) {
  const presentBlocks = blocks.filter(Boolean);
  return presentBlocks.length > 0 ? {title, blocks: presentBlocks} : null;
}

/** `variant` is `body`, `summary` or `caption`. */
export function buildParagraph(text, variant = 'body') {
  return isPresent(text) ? {type: 'paragraph', text, variant} : null;
}

/** With `formatNumber` the items are numbered; otherwise their `number` is null. */
export function buildList(texts, formatNumber) {
  const items = texts.filter(isPresent).map((text, index) => ({
    number: formatNumber ? formatNumber(index + 1) : null,
    text,
  }));
  return items.length > 0 ? {type: 'list', items} : null;
}

/**
 * A labelled value. `variant` is `text`, `figure`, `identifier` or `definition`.
 * `quote` is the `{text, language}` of the printed words behind the value.
 */
export function buildField({
  label,
  value,
  variant = 'text',
  quote = null,
  notes = [],
  warnings = [],
}) {
  if (!isPresent(value)) {
    return null;
  }
  return {
    type: 'field',
    label,
    value,
    variant,
    quote,
    notes: notes.filter(isPresent),
    warnings: warnings.filter(isPresent),
  };
}

/** Returns "label: value", or only `value` when the model left `label` blank. */
export function describeField({label, value}, translate) {
  return isPresent(label)
    ? translate('resultText.field', {label, value})
    : value;
}

/** `tone` is `primary`, `warning` or `danger`. */
export function buildNotice(tone, texts, title = null) {
  const messages = texts.filter(isPresent);
  return messages.length > 0 ? {type: 'notice', tone, title, messages} : null;
}

/** Text in its own `language`, which is null when it is foreign but unknown. */
export function buildQuote({label = null, text, language}) {
  return isPresent(text) ? {type: 'quote', label, text, language} : null;
}

export function buildLink({label, url}) {
  return {type: 'link', label, url};
}
