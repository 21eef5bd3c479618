import {buildSampleAnalysis} from '../../../dev/sampleAnalyses';
import {createFormatters} from '../../../includes/domain/formatters';
import {resolveLocale} from '../../../includes/domain/languages';
import {buildResultText} from '../../../includes/domain/resultText/buildResultText';
import {formatPlainText} from '../../../includes/domain/resultText/plainText';
import {formatSpeechText} from '../../../includes/domain/resultText/speechText';
import {createI18n} from '../../../includes/locales';
import {buildExportPage} from '../../../includes/pdf/export/buildExportPage';

const NOW = new Date('2027-01-10T09:41:00');

export function buildAnalysis(sampleId, overrides) {
  return buildSampleAnalysis(sampleId, {now: NOW, ...overrides});
}

/** Returns `{plainText, speechText, html, fontNames}` of `analysis`. */
export function buildOutputs(analysis, now = NOW) {
  const translate = createI18n(analysis.language).t;
  const formatters = createFormatters(resolveLocale(analysis.language, []));
  const resultText = buildResultText(analysis, {now, translate, formatters});
  return {
    plainText: formatPlainText(resultText, translate),
    speechText: formatSpeechText(resultText, translate),
    ...buildExportPage(resultText),
  };
}

export function buildSampleOutputs(sampleId, overrides) {
  return buildOutputs(buildAnalysis(sampleId, overrides));
}
