import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import StatusLabel from '../../../components/StatusLabel';
import {
  describePaymentDetails,
  describePaymentInstruction,
} from '../../../domain/document/documentText';
import {useTextActions} from '../../../hooks/useTextActions';
import {SPACING} from '../../../styles/theme';
import PageValue from './PageValue';

function PaymentDetailRow({detail}) {
  const {t} = useTranslation();
  const {copyText} = useTextActions();

  return (
    <View style={styles.row}>
      <PageValue verification={detail.verification} style={styles.value}>
        <AppText variant="caption" color="muted">
          {detail.label}
        </AppText>
        {/* Right-to-left text would reverse the order of the digit groups. */}
        <AppText variant="bodyStrong" language="en">
          {detail.text}
        </AppText>
        {detail.error && (
          <StatusLabel icon="warning" color="danger" label={detail.error} />
        )}
      </PageValue>
      {detail.isCopyable && (
        <IconButton
          icon="copy-outline"
          label={t('payment.copy', {context: detail.type})}
          onPress={() => copyText(detail.value)}
          style={styles.copyButton}
        />
      )}
    </View>
  );
}

export default function PaymentCard({facts}) {
  const {t} = useTranslation();
  const {isTransferDue} = facts.payment;
  const details = describePaymentDetails(facts, t);

  if (!isTransferDue && details.length === 0) {
    return null;
  }
  return (
    <Card
      title={
        isTransferDue ? t('payment.transferTitle') : t('payment.detailsTitle')
      }>
      {isTransferDue && (
        <AppText>{describePaymentInstruction(facts, t)}</AppText>
      )}
      {details.map((detail, index) => (
        <Fragment key={detail.type}>
          {index > 0 && <Divider bold />}
          <PaymentDetailRow detail={detail} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  value: {flex: 1},
  copyButton: {marginEnd: -SPACING.md},
});
