import AppText from '../../components/AppText';
import {splitTextByTerms} from '../../domain/glossaryMatching';
import HighlightedTerm from './glossary/HighlightedTerm';
import {useResultGlossary} from './glossary/useResultGlossary';
import {useResult} from './useResult';

/**
 * Text from the model's reply, in the result's language and direction. Glossary
 * terms are highlighted when `children` is a string.
 */
export default function ResultText({
  variant = 'body',
  language,
  children,
  ...textProps
}) {
  const {analysis} = useResult();
  const {glossaryTerms} = useResultGlossary();
  const fontProps = {variant, language: language ?? analysis.language};

  function renderSegment({text, glossaryTerm}, index) {
    if (!glossaryTerm) {
      return text;
    }
    return (
      <HighlightedTerm key={index} glossaryTerm={glossaryTerm} {...fontProps}>
        {text}
      </HighlightedTerm>
    );
  }

  return (
    <AppText {...fontProps} {...textProps}>
      {typeof children === 'string'
        ? splitTextByTerms(children, glossaryTerms).map(renderSegment)
        : children}
    </AppText>
  );
}
