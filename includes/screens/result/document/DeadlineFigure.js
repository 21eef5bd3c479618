import {useTranslation} from 'react-i18next';
import AppText from '../../../components/AppText';
import StatusLabel from '../../../components/StatusLabel';
import {
  describeDateOrigin,
  describeDueDate,
  describeTimeLeft,
} from '../../../domain/deadlines/deadlineText';
import {isVerified, UNAVAILABLE} from '../../../domain/verification';
import {useFormatters} from '../../../hooks/useFormatters';
import FittedText from '../components/FittedText';
import ResultText from '../components/ResultText';
import VerifiedValue from '../components/VerifiedValue';

const COLOR_BY_STATE = {expired: 'danger', dismissed: 'success'};

export default function DeadlineFigure({
  deadline,
  now,
  hasLabel = false,
  style,
}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {state, verification, needsComparison} = deadline;
  const stateColor = COLOR_BY_STATE[state];
  const dueDate = describeDueDate(deadline, t, formatters);
  const origin = describeDateOrigin(deadline, t);
  const hasMark = isVerified(verification) || needsComparison;

  return (
    <VerifiedValue
      verification={hasMark ? verification : UNAVAILABLE}
      style={style}>
      <AppText
        variant={stateColor ? 'captionStrong' : 'caption'}
        color={stateColor ?? 'muted'}>
        {describeTimeLeft(deadline, now, t)}
      </AppText>
      {dueDate && (
        <FittedText
          variant="figure"
          color={state === 'dismissed' ? 'muted' : 'text'}>
          {dueDate}
        </FittedText>
      )}
      {hasLabel && <ResultText>{deadline.label}</ResultText>}
      {origin && (
        <StatusLabel
          icon={deadline.isCalculated ? 'calculator-outline' : 'create-outline'}
          color="primary"
          label={origin}
        />
      )}
    </VerifiedValue>
  );
}
