import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import {useTheme} from '../../../hooks/useTheme';
import {useResultGlossary} from './useResultGlossary';

const STRONG_VARIANTS = {
  summary: 'summaryStrong',
  body: 'bodyStrong',
  caption: 'captionStrong',
};

/** A term nested in a text. `variant` and `language` are those of that text. */
export default function HighlightedTerm({
  glossaryTerm,
  variant,
  language,
  children,
}) {
  const {colors} = useTheme();
  const {openTerm} = useResultGlossary();

  return (
    <AppText
      role="link"
      variant={STRONG_VARIANTS[variant] ?? variant}
      color="primary"
      language={language}
      onPress={() => openTerm(glossaryTerm)}
      style={[styles.term, {backgroundColor: colors.primaryTint}]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  term: {textDecorationLine: 'underline', textDecorationStyle: 'dotted'},
});
