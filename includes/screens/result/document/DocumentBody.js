import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/Notice';
import {buildDocumentFacts} from '../../../domain/document/documentFacts';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import ListCard from '../components/ListCard';
import SummaryCard from '../components/SummaryCard';
import {useResult} from '../useResult';
import KeyFactsCard from './KeyFactsCard';
import OtherAmountsCard from './OtherAmountsCard';
import PaymentCard from './PaymentCard';
import ReplyCard from './ReplyCard';
import WarningsNotice from './WarningsNotice';

export default function DocumentBody() {
  const {t} = useTranslation();
  const {analysis, reply} = useResult();
  const now = useCurrentTime();
  const facts = useMemo(
    () => buildDocumentFacts(analysis, now),
    [analysis, now],
  );
  const {actionSteps, keyPoints, suggestedReply} = reply.details;

  return (
    <>
      <SummaryCard />
      <WarningsNotice warnings={facts.warnings} />
      {!facts.isVerificationAvailable && (
        <Notice tone="warning" message={t('verification.unavailable')} />
      )}
      <KeyFactsCard facts={facts} now={now} />
      <ListCard
        title={t('documentResult.actionSteps')}
        items={actionSteps}
        isNumbered
      />
      <PaymentCard facts={facts} />
      {suggestedReply && <ReplyCard facts={facts} />}
      <ListCard title={t('documentResult.keyPoints')} items={keyPoints} />
      <OtherAmountsCard amounts={facts.otherAmounts} />
    </>
  );
}
