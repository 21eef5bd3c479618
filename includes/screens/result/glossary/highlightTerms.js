import {splitTextByTerms} from '../../../domain/glossaryMatching';
import HighlightedTerm from './HighlightedTerm';

/** Returns `text` as the children of an AppText. `termProps` are passed to each HighlightedTerm. */
export function highlightTerms(text, glossaryTerms, termProps) {
  return splitTextByTerms(text, glossaryTerms).map((segment, index) =>
    segment.glossaryTerm ? (
      <HighlightedTerm
        key={index}
        glossaryTerm={segment.glossaryTerm}
        {...termProps}>
        {segment.text}
      </HighlightedTerm>
    ) : (
      segment.text
    ),
  );
}
