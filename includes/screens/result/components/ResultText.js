import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import {getMaxFontScale} from '../../../styles/typography';
import {highlightTerms} from '../glossary/highlightTerms';
import {useResultGlossary} from '../glossary/useResultGlossary';
import {useResult} from '../useResult';
import {useFittingFontScale} from './useFittingFontScale';

const DISPLAY_VARIANTS = ['figure', 'title', 'heading'];

/**
 * A string from the model's reply, in the result's language and direction, with
 * its glossary terms highlighted. A display variant follows the system's text
 * size only as far as its longest word fits on one line.
 */
export default function ResultText({
  variant = 'body',
  color,
  language,
  insetWidth,
  style,
  children,
  ...textProps
}) {
  const {analysis} = useResult();
  const {glossaryTerms} = useResultGlossary();
  const fontProps = {variant, language: language ?? analysis.language};
  const fontScale = useFittingFontScale(children, fontProps, insetWidth);
  const sharedProps = {
    ...fontProps,
    color,
    maxFontSizeMultiplier: DISPLAY_VARIANTS.includes(variant)
      ? fontScale
      : getMaxFontScale(variant),
  };

  return (
    <AppText style={[styles.text, style]} {...sharedProps} {...textProps}>
      {highlightTerms(children, glossaryTerms, sharedProps)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {maxWidth: '100%'},
});
