import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import {
  getConfidenceLabel,
  getUncertaintyWarning,
} from '../../../domain/confidence';
import {useTheme, useTone} from '../../../hooks/useTheme';
import {SPACING} from '../../../styles/theme';
import ResultText from '../components/ResultText';
import TextCard from '../components/TextCard';
import {useResult} from '../useResult';

const BADGE_BY_CONFIDENCE = {
  likely: {tone: 'success', icon: 'checkmark-circle'},
  uncertain: {tone: 'warning', icon: 'help-circle'},
};

const MAX_LARGE_ANSWER_LENGTH = 60;

export default function QuizBody() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {color, tint} = useTone('quiz');
  const {analysis, reply} = useResult();
  const {question, answer, explanation} = reply.details;
  const warning = getUncertaintyWarning(reply, t);
  const hasDistinctQuestion = !analysis.title.includes(question.trim());

  return (
    <>
      <Card style={[styles.answerCard, {backgroundColor: tint}]}>
        <View style={styles.answerHeader}>
          <AppText variant="caption" color="muted">
            {t('quiz.answer')}
          </AppText>
          <Badge
            {...BADGE_BY_CONFIDENCE[reply.confidence]}
            label={getConfidenceLabel(reply, t)}
            style={{backgroundColor: colors.surface}}
          />
        </View>
        <ResultText
          variant={
            answer.length > MAX_LARGE_ANSWER_LENGTH ? 'summaryStrong' : 'title'
          }
          color={color}>
          {answer}
        </ResultText>
        {warning && (
          <AppText variant="caption" color="warning">
            {warning.message}
          </AppText>
        )}
      </Card>
      <TextCard title={t('quiz.explanation')} text={explanation} />
      <Card title={t('quiz.question')}>
        {hasDistinctQuestion && (
          <ResultText variant="bodyStrong">{question}</ResultText>
        )}
        <ResultText>{analysis.summary}</ResultText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  answerCard: {gap: SPACING.xs},
  answerHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
