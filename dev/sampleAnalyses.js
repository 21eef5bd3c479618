import moment from 'moment';
import {buildAnalysisRecord} from '../includes/domain/analysisRecord';
import {getSample, SAMPLES} from './samples';

const MAX_HISTORY_AGE_HOURS = 3 * 365 * 24;
const MAX_INTERVAL_HOURS = 9;

/**
 * Builds the record that analyzing a sample stores; in English when the sample
 * has no reply in `language`. `reply`, `details` and `text` override its content.
 */
export function buildSampleAnalysis(
  sampleId,
  {id = sampleId, language = 'en', now = new Date(), reply, details, text} = {},
) {
  const sample = getSample(sampleId);
  const localizedReply = sample.buildReply(language, now);
  const sampleReply = localizedReply ?? sample.buildReply('en', now);
  return buildAnalysisRecord({
    id,
    now,
    input: {
      sourceType: 'camera',
      pages: [{text: text ?? sample.buildText(now)}],
      pageCount: 1,
      isTextTruncated: false,
      pdfPath: null,
    },
    reply: {
      ...sampleReply,
      ...reply,
      details: {...sampleReply.details, ...details},
    },
    language: localizedReply ? language : 'en',
    leadDays: 3,
  });
}

/** Builds `count` records, newest first, that cycle through the samples. */
export function buildSampleHistory({count = SAMPLES.length, language} = {}) {
  const intervalHours = Math.min(
    MAX_INTERVAL_HOURS,
    MAX_HISTORY_AGE_HOURS / count,
  );
  return Array.from({length: count}, (_, index) =>
    buildSampleAnalysis(SAMPLES[index % SAMPLES.length].id, {
      id: `sample${index}`,
      language,
      now: moment()
        .subtract(index * intervalHours, 'hours')
        .toDate(),
    }),
  );
}
