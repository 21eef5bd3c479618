import {useTranslation} from 'react-i18next';
import {buildResultText} from '../domain/resultText/buildResultText';
import {formatPlainText} from '../domain/resultText/plainText';
import {formatSpeechText} from '../domain/resultText/speechText';
import {useFormatters} from './useFormatters';

/** Returns getters for the text of `analysis`, in its own language and not the interface's. */
export function useResultText(analysis) {
  const {i18n} = useTranslation();
  const formatters = useFormatters(analysis.language);
  const translate = i18n.getFixedT(analysis.language);

  function getResultText() {
    return buildResultText(analysis, {now: new Date(), translate, formatters});
  }

  return {
    getResultText,
    getPlainText: () => formatPlainText(getResultText(), translate),
    getSpeechText: () => formatSpeechText(getResultText(), translate),
  };
}
