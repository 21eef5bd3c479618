import {createContext, useContext} from 'react';

export const ResultContext = createContext(null);

/** Returns `{analysis, reply}` of the open Result. */
export function useResult() {
  return useContext(ResultContext);
}
