import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import {
  describePaymentDetails,
  describePaymentInstruction,
} from '../../../domain/document/documentText';
import {useTextActions} from '../../../hooks/useTextActions';
import {SPACING} from '../../../styles/theme';
import IdentifierField from '../components/IdentifierField';

export default function PaymentCard({facts}) {
  const {t} = useTranslation();
  const {copyText} = useTextActions();
  const {isTransferDue} = facts.payment;
  const details = describePaymentDetails(facts, t);

  if (!isTransferDue && details.length === 0) {
    return null;
  }
  return (
    <Card
      isPadded={false}
      title={
        isTransferDue ? t('payment.transferTitle') : t('payment.detailsTitle')
      }
      style={details.length > 0 ? styles.card : styles.cardWithoutDetails}>
      {isTransferDue && (
        <AppText style={styles.instruction}>
          {describePaymentInstruction(facts, t)}
        </AppText>
      )}
      {details.map(
        (
          {type, label, text, value, error, isCopyable, verification},
          index,
        ) => (
          <Fragment key={type}>
            {index > 0 && <Divider bold />}
            <IdentifierField
              label={label}
              text={text}
              verification={verification}
              status={error && {icon: 'warning', color: 'danger', label: error}}
              copyAction={
                isCopyable && {
                  label: t('payment.copy', {context: type}),
                  onPress: () => copyText(value),
                }
              }
            />
          </Fragment>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: SPACING.xs},
  cardWithoutDetails: {paddingBottom: SPACING.lg},
  instruction: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
});
