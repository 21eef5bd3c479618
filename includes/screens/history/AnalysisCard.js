import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import StatusLabel from '../../components/StatusLabel';
import Touchable from '../../components/Touchable';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {buildExcerpt} from '../../domain/history/excerpt';
import {buildRowFacts} from '../../domain/history/rowFacts';
import {useFormatters} from '../../hooks/useFormatters';
import {useLanguage} from '../../hooks/useLanguage';
import {useTone} from '../../hooks/useTheme';
import {CATEGORY_ICONS} from '../../styles/categoryIcons';
import {SPACING} from '../../styles/theme';
import HighlightedText from './HighlightedText';

const BADGE_BY_DEADLINE_STATE = {
  detected: {tone: 'warning', icon: 'alarm-outline'},
  scheduled: {tone: 'warning', icon: 'notifications'},
  notified: {tone: 'warning', icon: 'alarm-outline'},
  dismissed: {tone: 'success', icon: 'checkmark'},
  expired: {tone: 'danger', icon: 'time-outline'},
};

export default function AnalysisCard({
  analysis,
  queryWords,
  now,
  onPress,
  onDelete,
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {formatAmount} = useFormatters();
  const {isNarrow, isExtraNarrow} = useWindowConstraints();
  const {color, tint} = useTone(analysis.category);
  const {subtitle, subtitleLanguage, deadline, warnings} = useMemo(
    () => buildRowFacts(analysis, {now, translate: t, formatAmount, language}),
    [analysis, now, t, formatAmount, language],
  );
  const excerpt = useMemo(
    () => buildExcerpt(analysis, queryWords),
    [analysis, queryWords],
  );
  const spokenDetails = [
    t(`category.${analysis.category}`),
    subtitle,
    deadline?.label,
    deadline?.state === 'scheduled' && t('history.row.reminderSet'),
    ...warnings,
    excerpt?.text,
  ].filter(Boolean);

  return (
    <Card isPadded={false}>
      <Touchable
        testID="history-row"
        aria-label={analysis.title}
        aria-valuetext={spokenDetails.join('. ')}
        accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={onPress}
        style={!isExtraNarrow && styles.row}>
        <View
          style={[
            isExtraNarrow ? styles.categoryBanner : styles.categoryColumn,
            {backgroundColor: tint},
          ]}>
          <Icon
            name={CATEGORY_ICONS[analysis.category]}
            size={24}
            color={color}
          />
        </View>
        <View style={styles.content}>
          <HighlightedText
            variant="bodyStrong"
            language={analysis.language}
            text={analysis.title}
            queryWords={queryWords}
            style={styles.text}
          />
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color="muted"
              language={subtitleLanguage}
              style={styles.text}
              // An amount must never be truncated.
              numberOfLines={analysis.category === 'document' ? undefined : 2}>
              {subtitle}
            </AppText>
          )}
          {excerpt && (
            <HighlightedText
              variant="caption"
              queryWords={queryWords}
              style={styles.detail}
              {...excerpt}
            />
          )}
          {deadline && (
            <Badge
              label={deadline.label}
              style={styles.detail}
              {...BADGE_BY_DEADLINE_STATE[deadline.state]}
            />
          )}
          {warnings.map(warning => (
            <View key={warning} style={styles.detail}>
              <StatusLabel
                icon="alert-circle"
                color="warning"
                label={warning}
              />
            </View>
          ))}
        </View>
        {!isNarrow && (
          <Icon
            name="chevron-forward"
            size={18}
            color="muted"
            style={styles.chevron}
          />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 66, flexDirection: 'row'},
  categoryColumn: {width: 54, alignItems: 'center', justifyContent: 'center'},
  categoryBanner: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    padding: SPACING.md,
  },
  text: {maxWidth: '100%'},
  detail: {maxWidth: '100%', marginTop: 6},
  chevron: {alignSelf: 'center', marginEnd: SPACING.sm},
});
