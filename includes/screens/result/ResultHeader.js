import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import GradientBackground from '../../components/GradientBackground';
import {describeCategory, joinLabels} from '../../domain/labels';
import {useFormatters} from '../../hooks/useFormatters';
import {ThemeContext} from '../../hooks/useTheme';
import {CATEGORY_ICONS} from '../../styles/categoryIcons';
import {LIGHT_THEME, SPACING} from '../../styles/theme';
import ResultText from './components/ResultText';
import {TOOLBAR_HEIGHT} from './ResultToolbar';
import {useResult} from './useResult';

export default function ResultHeader() {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const insets = useSafeAreaInsets();
  const {analysis, reply} = useResult();
  const {category, sender} = reply.details;
  const isToday = moment().isSame(analysis.createdAt, 'day');
  const createdAt = t('result.createdAt', {
    date: isToday ? t('common.today') : formatDate(analysis.createdAt),
    time: formatDate(analysis.createdAt, 'time'),
  });

  return (
    <View style={[styles.header, {paddingTop: insets.top + TOOLBAR_HEIGHT}]}>
      <GradientBackground hasCircles />
      {/* The dark tints have no contrast against the gradient. */}
      <ThemeContext value={LIGHT_THEME}>
        <Badge
          tone={category}
          icon={CATEGORY_ICONS[category]}
          label={describeCategory(reply.details, t)}
        />
      </ThemeContext>
      <ResultText
        role="heading"
        variant="title"
        color="onGradient"
        insetWidth={2 * SPACING.lg}
        style={styles.title}>
        {analysis.title}
      </ResultText>
      <AppText variant="caption" color="onGradientMuted">
        {joinLabels([sender, createdAt], t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    gap: SPACING.xs,
  },
  title: {marginTop: 6},
});
