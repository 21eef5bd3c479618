import {getSample} from './index';
import wordingByLanguage from './wording/stubReply.json';

function buildUnknownReply({title, summary}, explanation) {
  return {
    title,
    summary,
    confidence: 'uncertain',
    glossaryTerms: [],
    details: {category: 'unknown', isUnreadable: false, explanation},
  };
}

/** `sampleId` is null for someone's own file, which never gets a sample reply. */
export function buildStubReply({sampleId, pages, language}) {
  const wording = wordingByLanguage[language];
  const recognizedText = pages
    .map(page => page.text)
    .join('\n\n')
    .trim();
  const explanation = recognizedText
    ? `${wording.recognizedText}\n\n${recognizedText}`
    : wording.noText;
  if (!sampleId) {
    return buildUnknownReply(wording.noModel, explanation);
  }

  const sample = getSample(sampleId);
  if (!sample) {
    throw new Error(
      `sampleId must be an id in SAMPLES, received "${sampleId}"`,
    );
  }
  return (
    sample.buildReply(language, new Date()) ??
    buildUnknownReply(wording.noTranslation, explanation)
  );
}
