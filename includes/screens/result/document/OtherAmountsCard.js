import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import RowGroup from '../../../components/RowGroup';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../styles/theme';
import FittedText from '../components/FittedText';
import ResultText from '../components/ResultText';
import VerifiedValue from '../components/VerifiedValue';

export default function OtherAmountsCard({amounts}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();

  if (amounts.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('payment.otherAmounts')}>
      {amounts.map((amount, index) => (
        <VerifiedValue
          key={index}
          verification={amount.verification}
          style={styles.amount}>
          <View style={styles.row}>
            <ResultText style={styles.label}>{amount.label}</ResultText>
            <FittedText variant="bodyStrong">{formatAmount(amount)}</FittedText>
          </View>
        </VerifiedValue>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  amount: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: {flexShrink: 1},
});
