import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {useWindowConstraints} from '../../../hooks/useWindowConstraints';
import {useTheme} from '../../../hooks/useTheme';
import {RADIUS, SPACING} from '../../../styles/theme';
import FittedText from '../components/FittedText';
import {CARD_INSET_WIDTH} from '../components/textWidth';
import {useResult} from '../useResult';
import {useResultGlossary} from './useResultGlossary';

/**
 * Lists every term as a button. A screen reader often cannot activate a term
 * nested in a text, and a term from the page may occur in no text at all.
 */
export default function TermsCard() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {analysis} = useResult();
  const {glossaryTerms, openTerm} = useResultGlossary();
  const {isExtraNarrow} = useWindowConstraints();

  if (glossaryTerms.length === 0) {
    return null;
  }
  return (
    <Card title={t('resultGlossary.title')}>
      <View style={styles.terms}>
        {glossaryTerms.map(glossaryTerm => (
          <Touchable
            key={glossaryTerm.term}
            aria-label={glossaryTerm.term}
            accessibilityHint={t('resultGlossary.termHint')}
            onPress={() => openTerm(glossaryTerm)}
            style={[styles.term, {backgroundColor: colors.primaryTint}]}>
            {!isExtraNarrow && <Icon name="book-outline" size={18} />}
            <FittedText
              insetWidth={CARD_INSET_WIDTH + 2 * SPACING.md}
              variant="bodyStrong"
              color="primary"
              language={analysis.language}
              style={styles.label}>
              {glossaryTerm.term}
            </FittedText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  terms: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  term: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: {flexShrink: 1, minWidth: 0},
});
