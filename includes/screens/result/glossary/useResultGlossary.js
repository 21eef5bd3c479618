import {createContext, useContext} from 'react';

export const GlossaryContext = createContext(null);

/** Returns `{glossaryTerms, openTerm(glossaryTerm)}` of the open Result. */
export function useResultGlossary() {
  return useContext(GlossaryContext);
}
