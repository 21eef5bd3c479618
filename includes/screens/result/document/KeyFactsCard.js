import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import {sortByDueDate} from '../../../domain/deadlines/sortOrder';
import {describePaymentInstruction} from '../../../domain/document/documentText';
import {SPACING} from '../../../styles/theme';
import AmountFigure from './AmountFigure';
import DeadlineDetails from './DeadlineDetails';
import DeadlineFigure from './DeadlineFigure';
import FigurePair from './FigurePair';
import ReminderButton from './reminder/ReminderButton';

/** A date beside an amount reads as "pay by", so any other date needs its own label. */
function isSinglePayment({amount, payment, deadlines}) {
  return (
    amount !== null &&
    payment.isTransferDue &&
    deadlines.length === 1 &&
    deadlines[0].deadlineType === 'payment' &&
    deadlines[0].dueDate !== null
  );
}

/** The amount and every deadline. Renders nothing for a document with neither. */
export default function KeyFactsCard({facts, now}) {
  const {t} = useTranslation();
  const deadlines = sortByDueDate(facts.deadlines);
  // PaymentCard gives the instruction for a transfer.
  const instruction = facts.payment.isTransferDue
    ? null
    : describePaymentInstruction(facts, t);
  const hasPayment = facts.amount !== null || instruction !== null;

  if (!hasPayment && deadlines.length === 0) {
    return null;
  }
  const reminderButton = <ReminderButton deadlines={deadlines} now={now} />;
  if (isSinglePayment(facts)) {
    return (
      <Card>
        <FigurePair facts={facts} now={now} />
        <DeadlineDetails
          deadline={facts.primaryDeadline}
          now={now}
          mainAction={reminderButton}
        />
      </Card>
    );
  }
  return (
    <Card>
      {facts.amount && <AmountFigure facts={facts} hasLabel />}
      {instruction && <Notice message={instruction} />}
      {deadlines.map((deadline, index) => (
        <Fragment key={deadline.id}>
          {(hasPayment || index > 0) && <Divider bold style={styles.divider} />}
          <DeadlineFigure deadline={deadline} now={now} hasLabel />
          <DeadlineDetails deadline={deadline} now={now} />
        </Fragment>
      ))}
      {reminderButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: {marginHorizontal: -SPACING.lg},
});
