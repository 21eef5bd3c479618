import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import {getTextDirection} from '../../../domain/languages';
import {useTheme} from '../../../hooks/useTheme';
import {useResultGlossary} from './useResultGlossary';

const STRONG_VARIANTS = {
  summary: 'summaryStrong',
  body: 'bodyStrong',
  detail: 'label',
  caption: 'captionStrong',
};

/** A term nested in a text. All props but `glossaryTerm` and `children` are those of that text. */
export default function HighlightedTerm({
  glossaryTerm,
  variant,
  color,
  language,
  children,
  ...textProps
}) {
  const {colors} = useTheme();
  const {openTerm} = useResultGlossary();
  const isOnGradient = color === 'onGradient';
  const backgroundColor = isOnGradient
    ? colors.onGradientTint
    : colors.primaryTint;
  // Dots below Arabic script read as part of its letters.
  const textDecorationStyle =
    getTextDirection(language) === 'rtl' ? 'solid' : 'dotted';

  return (
    <AppText
      role="link"
      variant={STRONG_VARIANTS[variant] ?? variant}
      color={isOnGradient ? color : 'primary'}
      language={language}
      onPress={() => openTerm(glossaryTerm)}
      style={[styles.term, {backgroundColor, textDecorationStyle}]}
      {...textProps}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  term: {textDecorationLine: 'underline'},
});
