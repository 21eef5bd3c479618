import {useTranslation} from 'react-i18next';
import AppText from '../../../components/AppText';
import {
  describeAmountHeading,
  describeMainAmount,
} from '../../../domain/document/documentText';
import {useFormatters} from '../../../hooks/useFormatters';
import FittedText from '../components/FittedText';
import ResultText from '../components/ResultText';
import VerifiedValue from '../components/VerifiedValue';

export default function AmountFigure({facts, hasLabel = false, style}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {amount, payment} = facts;

  return (
    <VerifiedValue verification={amount.verification} style={style}>
      <AppText variant="caption" color="muted">
        {describeAmountHeading(facts, t)}
      </AppText>
      <FittedText
        variant="figure"
        color={payment.method === 'refund' ? 'success' : 'text'}>
        {describeMainAmount(facts, formatters)}
      </FittedText>
      {hasLabel && <ResultText>{amount.label}</ResultText>}
    </VerifiedValue>
  );
}
