import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {I18nManager, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {getTextDirection} from '../../domain/languages';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';
import HighlightedText from '../history/HighlightedText';

/** The rows of one letter join into one card, while each stays its own list item. */
function TermRow({entry, letter, isFirstOfLetter, isLastOfLetter, queryWords}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {term, definition, language, firstAnalysisId, firstAnalysisTitle} =
    entry;
  const isOppositeDirection =
    (getTextDirection(language) === 'rtl') !== I18nManager.isRTL;

  return (
    <View style={styles.item}>
      {isFirstOfLetter && (
        <AppText
          role="heading"
          variant="figure"
          color="primary"
          style={styles.letter}>
          {letter}
        </AppText>
      )}
      <View
        style={[
          styles.card,
          isFirstOfLetter && styles.cardTop,
          isLastOfLetter && styles.cardBottom,
          {backgroundColor: colors.surface, borderColor: colors.border},
        ]}>
        <Touchable
          testID="glossary-row"
          aria-label={term}
          aria-valuetext={definition}
          accessibilityHint={t('glossary.openHint')}
          onPress={() =>
            navigation.navigate('Result', {analysisId: firstAnalysisId})
          }
          style={[
            styles.content,
            isOppositeDirection && styles.oppositeContent,
          ]}>
          <HighlightedText
            variant="bodyStrong"
            language={language}
            text={term}
            queryWords={queryWords}
            style={styles.text}
          />
          <HighlightedText
            color="muted"
            language={language}
            text={definition}
            queryWords={queryWords}
            style={styles.text}
          />
          <View
            style={[
              styles.source,
              isOppositeDirection && styles.oppositeSource,
            ]}>
            <AppText
              variant="captionStrong"
              color="primary"
              language={language}
              style={styles.sourceTitle}>
              {firstAnalysisTitle}
            </AppText>
            <Icon
              name={isOppositeDirection ? 'chevron-back' : 'chevron-forward'}
              size={14}
            />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

export default memo(TermRow);

const styles = StyleSheet.create({
  item: {paddingHorizontal: SPACING.lg},
  letter: {
    marginTop: SPACING.sm,
    marginBottom: 2,
    marginHorizontal: SPACING.xs,
    fontSize: 22,
  },
  card: {borderWidth: 1, borderTopWidth: 0},
  cardTop: {
    borderTopWidth: 1,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  cardBottom: {
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
  content: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  oppositeContent: {alignItems: 'flex-end'},
  text: {maxWidth: '100%'},
  source: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginTop: 6,
  },
  oppositeSource: {flexDirection: 'row-reverse'},
  sourceTitle: {flexShrink: 1},
});
