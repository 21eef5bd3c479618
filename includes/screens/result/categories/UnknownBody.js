import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../hooks/useLanguage';
import ResultText from '../components/ResultText';
import SummaryCard from '../components/SummaryCard';
import TextCard from '../components/TextCard';
import {useResult} from '../useResult';
import RetakeCard from './RetakeCard';

export default function UnknownBody() {
  const {t} = useTranslation();
  const interfaceLanguage = useLanguage();
  const {analysis, reply} = useResult();
  const {isUnreadable, explanation} = reply.details;
  // RetakeCard uses the interface's font and direction.
  const hasUsableAdvice =
    explanation.trim() !== '' && analysis.language === interfaceLanguage;

  return (
    <>
      <SummaryCard />
      {isUnreadable ? (
        <RetakeCard
          icon="eye-off-outline"
          title={t('unknownResult.retakeTitle')}
          message={
            hasUsableAdvice ? (
              <ResultText color="muted">{explanation}</ResultText>
            ) : (
              t('unknownResult.retakeAdvice')
            )
          }
        />
      ) : (
        <TextCard title={t('unknownResult.explanation')} text={explanation} />
      )}
    </>
  );
}
