import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../hooks/useLanguage';
import SummaryCard from '../SummaryCard';
import {useResult} from '../useResult';
import RetakeCard from './RetakeCard';
import TextCard from './TextCard';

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
            hasUsableAdvice ? explanation : t('unknownResult.retakeAdvice')
          }
        />
      ) : (
        <TextCard title={t('unknownResult.explanation')} text={explanation} />
      )}
    </>
  );
}
