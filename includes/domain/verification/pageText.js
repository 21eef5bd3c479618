import {normalizeText} from './normalizeText';

const LINE_BREAK = /\r\n|[\n\r\f]/;
const CONTEXT_LENGTH = 24;

export const UNVERIFIED = Object.freeze({status: 'unverified', excerpt: null});
export const UNAVAILABLE = Object.freeze({
  status: 'unavailable',
  excerpt: null,
});

/**
 * Normalizes `recognizedText` once for any number of checks. `lines[index]` is
 * the normalized form of `originalLines[index]`. Returns null for blank text.
 */
export function buildPageText(recognizedText) {
  if (!recognizedText?.trim()) {
    return null;
  }
  const originalLines = recognizedText.split(LINE_BREAK);
  const text = normalizeText(originalLines.join('\n'));
  return {text, lines: text.split('\n'), originalLines};
}

export function isVerified(verification) {
  return verification.status === 'verified';
}

/** Returns the text on both sides of a regular expression match. */
export function getMatchContext({0: matchedText, index, input}) {
  const endIndex = index + matchedText.length;
  return {
    before: input.slice(Math.max(0, index - CONTEXT_LENGTH), index),
    after: input.slice(endIndex, endIndex + CONTEXT_LENGTH),
  };
}

function buildVerified(pageText, firstLineIndex, lastLineIndex) {
  const excerpt = pageText.originalLines
    .slice(firstLineIndex, lastLineIndex + 1)
    .map(line => line.trim())
    .filter(Boolean)
    .join(' ');
  return {status: 'verified', excerpt};
}

/**
 * Verifies by the first line for which `isMatch(line)` holds. Only lines that
 * contain `substring` are parsed, which keeps long documents fast.
 */
export function searchLines(pageText, substring, isMatch) {
  const index = pageText.lines.findIndex(
    line => line.includes(substring) && isMatch(line),
  );
  return index < 0 ? UNVERIFIED : buildVerified(pageText, index, index);
}

/** Like `searchLines`, for a value that may start on the preceding line. */
export function searchWrappedLines(pageText, substring, isMatch) {
  const verification = searchLines(pageText, substring, isMatch);
  if (isVerified(verification)) {
    return verification;
  }
  const lastIndex = pageText.lines.findIndex(
    (line, index, lines) =>
      index > 0 &&
      line.includes(substring) &&
      isMatch(`${lines[index - 1].trim()} ${line.trim()}`),
  );
  return lastIndex < 0
    ? UNVERIFIED
    : buildVerified(pageText, lastIndex - 1, lastIndex);
}

function countLineBreaks(text) {
  return text.split('\n').length - 1;
}

/** Verifies by the first match of the global `pattern` for which `isWhole({before, after})` holds. */
export function searchPattern(pageText, pattern, isWhole) {
  for (const match of pageText.text.matchAll(pattern)) {
    if (isWhole(getMatchContext(match))) {
      const lineIndex = countLineBreaks(pageText.text.slice(0, match.index));
      return buildVerified(
        pageText,
        lineIndex,
        lineIndex + countLineBreaks(match[0]),
      );
    }
  }
  return UNVERIFIED;
}

export function escapeRegExp(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
