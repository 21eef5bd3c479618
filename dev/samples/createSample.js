import {renderSvg, renderText} from './drawing/render';

function buildGlossaryTerms(glossary = {}) {
  return Object.entries(glossary).map(([term, definition]) => ({
    term,
    definition,
  }));
}

/**
 * `wordingByLanguage` is the sample's JSON in wording/, whose translations are
 * model-made. `buildDetails(wording, today)` adds the language-independent facts.
 */
export function createSample({
  id,
  label,
  confidence = 'likely',
  wordingByLanguage,
  buildDrawing,
  buildDetails,
}) {
  function buildReply(language, today) {
    const wording = wordingByLanguage[language];
    if (!wording) {
      return null;
    }
    return {
      title: wording.title,
      summary: wording.summary,
      confidence,
      glossaryTerms: buildGlossaryTerms(wording.glossary),
      details: buildDetails(wording, today),
    };
  }

  return {
    id,
    label,
    buildSvg: today => renderSvg(buildDrawing(today)),
    buildText: today => renderText(buildDrawing(today)),
    buildReply,
  };
}
