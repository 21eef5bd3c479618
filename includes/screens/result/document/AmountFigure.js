import {useTranslation} from 'react-i18next';
import AppText from '../../../components/AppText';
import {
  describeAmountHeading,
  describeMainAmount,
} from '../../../domain/document/documentText';
import {useFormatters} from '../../../hooks/useFormatters';
import ResultText from '../ResultText';
import PageValue from './PageValue';

export default function AmountFigure({facts, hasLabel = false, style}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {amount, payment} = facts;

  return (
    <PageValue verification={amount.verification} style={style}>
      <AppText variant="caption" color="muted">
        {describeAmountHeading(facts, t)}
      </AppText>
      <AppText
        variant="figure"
        color={payment.method === 'refund' ? 'success' : 'text'}>
        {describeMainAmount(facts, formatters)}
      </AppText>
      {hasLabel && <ResultText>{amount.label}</ResultText>}
    </PageValue>
  );
}
