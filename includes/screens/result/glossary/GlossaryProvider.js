import {useMemo, useState} from 'react';
import {listUsableTerms} from '../../../domain/glossaryMatching';
import {useResult} from '../useResult';
import TermSheet from './TermSheet';
import {GlossaryContext} from './useResultGlossary';

/** Provides the result's terms to `children` and shows the definition sheet. */
export default function GlossaryProvider({children}) {
  const {reply} = useResult();
  // The term outlives `isSheetOpen`, so that the sheet keeps its text while it fades out.
  const [selectedTerm, setSelectedTerm] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const glossary = useMemo(
    () => ({
      glossaryTerms: listUsableTerms(reply.glossaryTerms),
      openTerm(glossaryTerm) {
        setSelectedTerm(glossaryTerm);
        setIsSheetOpen(true);
      },
    }),
    [reply],
  );

  return (
    <GlossaryContext value={glossary}>
      {children}
      {selectedTerm && (
        <TermSheet
          glossaryTerm={selectedTerm}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </GlossaryContext>
  );
}
