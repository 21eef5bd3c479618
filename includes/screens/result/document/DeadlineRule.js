import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {describeCalculationSteps} from '../../../domain/deadlines/deadlineText';
import {getLanguageCode} from '../../../domain/languages';
import {useFormatters} from '../../../hooks/useFormatters';
import {useTheme} from '../../../hooks/useTheme';
import {RADIUS, SPACING} from '../../../styles/theme';
import ResultText from '../components/ResultText';
import {useResult} from '../useResult';

/** The period as the letter words it, and the steps from it to the due date. */
export default function DeadlineRule({deadline}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const {reply} = useResult();
  // Each date starts a line, so that it does not wrap and the dates align.
  const steps = describeCalculationSteps(deadline, t, {
    formatDate: (date, style) => `\n${formatDate(date, style)}`,
  });

  return (
    <View
      accessible
      style={[
        styles.rule,
        {backgroundColor: colors.background, borderColor: colors.border},
      ]}>
      <ResultText
        variant="detail"
        color="muted"
        language={getLanguageCode(reply.details.documentLanguage)}>
        {t('calculation.quote', {quote: deadline.quote})}
      </ResultText>
      {steps.map((step, index) => (
        <AppText
          key={step}
          variant={index === steps.length - 1 ? 'label' : 'detail'}>
          {step}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: {
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
});
