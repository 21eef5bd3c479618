import {parseReply} from '../analysisRecord';
import {getLanguageCode} from '../languages';
import {buildPageText} from './pageText';
import {createWordLookup} from './vocabulary';

const getScriptOfLanguage = createWordLookup({
  han: 'zh',
  devanagari: 'hi mr ne',
  arabic: 'ar fa ps sd ug ur',
  cyrillic: 'be bg kk ky mk mn ru sr tg uk',
  other: 'am bn el gu he hy ja ka km kn ko lo ml my pa si ta te th ti yi',
});

const WORD_BY_SCRIPT = {
  han: /[\u4e00-\u9fff]{2}/,
  devanagari: /[\u0900-\u0963]{2}/,
  arabic: /[\u0621-\u064a\u0671-\u06d3\ufb50-\ufdff\ufe70-\ufefc]{2}/,
  cyrillic: /[\u0400-\u052f]{2}/,
  other:
    /[\u0370-\u03ff\u0530-\u05ff\u0980-\u17ff\u3040-\u30ff\uac00-\ud7af]{2}/,
};

// Recognition reads Latin, plus the script of these app languages.
const RECOGNIZED_SCRIPT_BY_LANGUAGE = {zh: 'han', hi: 'devanagari'};

/** Returns a key of `WORD_BY_SCRIPT`, or undefined for Latin. */
function getPrintedScript(details) {
  if (details.category === 'document') {
    return getScriptOfLanguage(getLanguageCode(details.documentLanguage));
  }
  if (details.category === 'medicine') {
    return Object.keys(WORD_BY_SCRIPT).find(script =>
      WORD_BY_SCRIPT[script].test(details.productName),
    );
  }
  return undefined;
}

function isScriptReadable(script, {language, sourceType, fullText}) {
  if (!script || script === RECOGNIZED_SCRIPT_BY_LANGUAGE[language]) {
    return true;
  }
  // A PDF without a text layer is recognized like a photo and lacks the script.
  return sourceType === 'pdf' && WORD_BY_SCRIPT[script].test(fullText);
}

/**
 * Returns the `pageText` that the checks take, or null when verification is
 * unavailable for `analysis`. Pass `details` when the reply is already parsed.
 */
export function getPageText(analysis, details = parseReply(analysis).details) {
  return isScriptReadable(getPrintedScript(details), analysis)
    ? buildPageText(analysis.fullText)
    : null;
}
