const BIDI_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const MARK_BY_DIRECTION = {ltr: '\u200E', rtl: '\u200F'};

const RTL_BLOCKS = '[\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC]';
const RTL_LETTER = new RegExp(`(?=${RTL_BLOCKS})\\p{L}`, 'u');
const LETTER = /\p{L}/u;
const DIGIT = /\p{N}/u;
const SINGLE_NUMBER = /^\p{N}+(?:[.,:٫٬]\p{N}+)*$/u;

const SPACE = '[ \\u00A0\\u202F]';
const LTR_LETTER = `(?!${RTL_BLOCKS})[\\p{L}\\p{M}]`;
const RUN_CHARACTER = `(?:${LTR_LETTER}|[\\p{N}\\p{Sc}%§#°*])`;
// Parentheses join a run only as a pair, as in `+49 (0)30`.
const RUN_UNIT = `(?:${RUN_CHARACTER}|\\(${RUN_CHARACTER}+\\))`;
const RUN_SIGN = '(?<![\\p{L}\\p{N}])[-−]|\\+';
const RUN_SEPARATOR = [
  "[-‐‑–−/\\\\|.,:;_@&'’+×=?!~^·٫٬]{1,3}",
  `${SPACE}+(?:[-/&+×=]${SPACE})?`,
  // Punctuation and a space continue `Nr. 12`, but separate the numbers `12, 14`.
  `(?<=${LTR_LETTER})[.,:;]${SPACE}`,
  `[.,:;]${SPACE}(?=${LTR_LETTER})`,
].join('|');
const LTR_RUN = new RegExp(
  `((?:${RUN_SIGN})?${RUN_UNIT}(?:(?:${RUN_SEPARATOR})?${RUN_UNIT})*)`,
  'u',
);

/** Invisible control characters make a pasted IBAN or reference invalid. */
export function removeBidiControls(text) {
  return text.replace(BIDI_CONTROLS, '');
}

/**
 * Splits right-to-left `text`, without its control characters, into
 * `{text, isIsolated}` segments. An isolated segment must be laid out left to
 * right as one unit. A single number keeps its order without isolation.
 */
export function segmentBidiText(text) {
  // `split` returns the captured runs at the odd indexes.
  return removeBidiControls(text)
    .split(LTR_RUN)
    .map((part, index) => ({
      text: part,
      isIsolated: index % 2 === 1 && !SINGLE_NUMBER.test(part),
    }))
    .filter(segment => segment.text !== '');
}

function getFirstStrongDirection(paragraph) {
  return RTL_LETTER.test(paragraph.match(LETTER)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/** Android takes each paragraph's base direction from its first strong character. */
function listParagraphMarks(text, direction) {
  return [...text.matchAll(/.+/g)]
    .filter(([paragraph]) => getFirstStrongDirection(paragraph) !== direction)
    .map(({index}) => ({index, character: MARK_BY_DIRECTION[direction]}));
}

function listIsolates(text) {
  const controls = [];
  let index = 0;
  for (const segment of segmentBidiText(text)) {
    const endIndex = index + segment.text.length;
    if (segment.isIsolated) {
      controls.push(
        {index, character: LEFT_TO_RIGHT_ISOLATE},
        {index: endIndex, character: POP_DIRECTIONAL_ISOLATE},
      );
    }
    index = endIndex;
  }
  return controls;
}

/**
 * Lists the `{index, character}` controls that `text` needs for the base
 * `direction`. `text` must hold no control characters.
 */
export function listBidiControls(text, direction) {
  const hasRtlLetter = RTL_LETTER.test(text);
  if (direction === 'ltr') {
    return hasRtlLetter ? listParagraphMarks(text, direction) : [];
  }
  const canReorder =
    hasRtlLetter || (DIGIT.test(text) && !SINGLE_NUMBER.test(text));
  return canReorder
    ? [...listParagraphMarks(text, direction), ...listIsolates(text)]
    : [];
}
