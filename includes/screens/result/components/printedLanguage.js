import {getLanguageCode} from '../../../domain/languages';

const SCRIPT_PATTERN_BY_LANGUAGE = {
  ar: /[\u0621-\u06d3]/,
  hi: /[\u0900-\u0963]/,
  zh: /[\u4e00-\u9fff]/,
};

/**
 * Returns the language that selects the font and direction of verbatim `text`.
 * Only a document's details name it; otherwise the script of `text` decides.
 */
export function getPrintedLanguage(text, {documentLanguage}) {
  if (documentLanguage) {
    return getLanguageCode(documentLanguage);
  }
  return (
    Object.keys(SCRIPT_PATTERN_BY_LANGUAGE).find(language =>
      SCRIPT_PATTERN_BY_LANGUAGE[language].test(text),
    ) ?? 'en'
  );
}
