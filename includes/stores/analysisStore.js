import {createStore} from 'zustand';
import {getAnalysisKey, readAnalyses} from './analysisStorage';

function sortNewestFirst(analyses) {
  return analyses.sort((first, second) =>
    first.createdAt < second.createdAt ? 1 : -1,
  );
}

export function createAnalysisStore(storage, writeValue) {
  return createStore((set, get) => ({
    /** Newest first. */
    analyses: [],
    unreadableIds: [],
    loadStatus: 'loading',

    async loadAnalyses() {
      try {
        const {analyses, unreadableIds} = await readAnalyses(storage);
        const inMemoryIds = new Set(get().analyses.map(({id}) => id));
        const storedAnalyses = analyses.filter(({id}) => !inMemoryIds.has(id));
        set({
          analyses: sortNewestFirst([...get().analyses, ...storedAnalyses]),
          unreadableIds,
          loadStatus: 'loaded',
        });
      } catch {
        set({loadStatus: 'failed'});
      }
    },

    /** Inserts or replaces a record, in memory at once. Resolves whether storage took the write. */
    saveAnalysis(analysis) {
      const others = get().analyses.filter(({id}) => id !== analysis.id);
      set({analyses: sortNewestFirst([analysis, ...others])});
      return writeValue(getAnalysisKey(analysis.id), JSON.stringify(analysis));
    },

    /** Removes the record only, in memory at once. Resolves whether storage took the write. */
    removeAnalysis(analysisId) {
      set({analyses: get().analyses.filter(({id}) => id !== analysisId)});
      return writeValue(getAnalysisKey(analysisId), null);
    },
  }));
}
