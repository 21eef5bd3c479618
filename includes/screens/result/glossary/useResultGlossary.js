import {createContext, useContext} from 'react';

// Text outside the result's body has no highlighted terms.
export const GlossaryContext = createContext({glossaryTerms: []});

/** Returns `{glossaryTerms, openTerm(glossaryTerm)}` of the open Result. */
export function useResultGlossary() {
  return useContext(GlossaryContext);
}
