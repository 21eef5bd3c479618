import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../styles/theme';
import ResultText from '../ResultText';
import PageValue from './PageValue';

export default function OtherAmountsCard({amounts}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();

  if (amounts.length === 0) {
    return null;
  }
  return (
    <Card title={t('payment.otherAmounts')}>
      {amounts.map((amount, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          <PageValue verification={amount.verification}>
            <View style={styles.row}>
              <ResultText style={styles.label}>{amount.label}</ResultText>
              <AppText variant="bodyStrong">{formatAmount(amount)}</AppText>
            </View>
          </PageValue>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: {flexShrink: 1},
});
