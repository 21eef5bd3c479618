import {AnalysisError} from './errors.js';
import {replySchema} from './replySchema.js';

const ANY_LETTER = /[\p{L}\p{M}]/gu;
const LATIN_LETTER = /\p{Script=Latin}/gu;
const CYRILLIC_LETTER = /\p{Script=Cyrillic}/gu;
const ARABIC_LETTER = /\p{Script=Arabic}/gu;

const NON_LATIN_LETTER_BY_LANGUAGE = {
  ru: CYRILLIC_LETTER,
  uk: CYRILLIC_LETTER,
  ar: ARABIC_LETTER,
  fa: ARABIC_LETTER,
  zh: /\p{Script=Han}/gu,
  hi: /\p{Script=Devanagari}/gu,
};

// Low, because names and glossary terms stay in the script of the page.
const MIN_SCRIPT_RATIO = 0.15;

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

function isInExpectedScript(text, language) {
  const expectedLetter = NON_LATIN_LETTER_BY_LANGUAGE[language] ?? LATIN_LETTER;
  return (
    countMatches(text, expectedLetter) >
    countMatches(text, ANY_LETTER) * MIN_SCRIPT_RATIO
  );
}

/**
 * Returns the validated reply, or throws an `invalid_model_output` error.
 * The error message names paths only, never content, so it is safe to log.
 */
export function validateReply(candidate, language) {
  const {success, data, error} = replySchema.safeParse(candidate);
  if (!success) {
    const paths = error.issues.map(issue => issue.path.join('.') || '(root)');
    throw new AnalysisError(
      'invalid_model_output',
      `reply violates the schema at ${paths.join(', ')}`,
    );
  }
  if (!isInExpectedScript(data.summary, language)) {
    throw new AnalysisError(
      'invalid_model_output',
      `reply.summary is not in the script of language "${language}"`,
    );
  }
  return data;
}
