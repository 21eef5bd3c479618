import {createStore} from 'zustand';
import {findPartitionIndex} from '../domain/history/binarySearch';
import {createSearchIndex} from '../domain/history/searchIndex';
import {compareNewestFirst} from '../domain/history/sortOrder';
import {
  ANALYSIS_KEY_PATTERN,
  getAnalysisKey,
  readAnalyses,
} from './analysisStorage';
import {forEachInChunks} from './forEachInChunks';

export function createAnalysisStore(storage, writeValue) {
  const searchIndex = createSearchIndex();
  const analysisById = new Map();
  // Storage can lag behind memory, so a load must not restore what was removed.
  const removedIds = new Set();
  let areAllRemoved = false;
  let pendingLoad = null;

  function isSuperseded(analysisId) {
    return (
      areAllRemoved ||
      removedIds.has(analysisId) ||
      analysisById.has(analysisId)
    );
  }

  return createStore((set, get) => {
    function copyAnalysesWithout(analysisId) {
      const analyses = get().analyses.slice();
      if (analysisById.has(analysisId)) {
        analyses.splice(analyses.indexOf(analysisById.get(analysisId)), 1);
      }
      return analyses;
    }

    function mergeStoredAnalyses(storedAnalyses) {
      const additions = storedAnalyses.filter(({id}) => !isSuperseded(id));
      additions.forEach(analysis => analysisById.set(analysis.id, analysis));
      set({
        analyses: get().analyses.concat(additions).sort(compareNewestFirst),
      });
    }

    function completeLoad({analyses, unreadableIds}) {
      mergeStoredAnalyses(analyses);
      set({
        unreadableIds: unreadableIds.filter(id => !isSuperseded(id)),
        loadStatus: 'loaded',
      });
    }

    function reportLoadFailure() {
      set({loadStatus: areAllRemoved ? 'loaded' : 'failed'});
    }

    return {
      /** Newest first; incomplete until loaded. Records are immutable: save a changed copy. */
      analyses: [],
      unreadableIds: [],
      /** `loading`, `loaded` or `failed`. */
      loadStatus: 'loading',
      searchIndex,

      /** Never writes. Concurrent calls share one read. */
      loadAnalyses() {
        if (!pendingLoad) {
          set({loadStatus: 'loading'});
          pendingLoad = readAnalyses(storage, {
            onFirstPage: mergeStoredAnalyses,
          })
            .then(completeLoad, reportLoadFailure)
            .finally(() => {
              pendingLoad = null;
            });
        }
        return pendingLoad;
      },

      /** Fills `searchIndex` in chunks, newest first, until `signal` is aborted. */
      indexAnalyses(signal) {
        return forEachInChunks(get().analyses, searchIndex.indexAnalysis, {
          signal,
        });
      },

      /**
       * Inserts or replaces a record, in memory at once, but never an unreadable
       * one. Resolves whether storage took the write.
       */
      async saveAnalysis(analysis) {
        if (get().unreadableIds.includes(analysis.id)) {
          return false;
        }
        const analyses = copyAnalysesWithout(analysis.id);
        const index = findPartitionIndex(
          analyses,
          other => compareNewestFirst(other, analysis) < 0,
        );
        analyses.splice(index, 0, analysis);
        analysisById.set(analysis.id, analysis);
        // Queued before `set`, because a subscriber may save a newer version.
        const write = writeValue(
          getAnalysisKey(analysis.id),
          JSON.stringify(analysis),
        );
        set({analyses});
        return write;
      },

      /** Removes the record only, in memory at once. Resolves whether storage took the write. */
      removeAnalysis(analysisId) {
        const analyses = copyAnalysesWithout(analysisId);
        analysisById.delete(analysisId);
        removedIds.add(analysisId);
        set({analyses});
        return writeValue(getAnalysisKey(analysisId), null);
      },

      /**
       * Removes every record in one batch, including those that are unreadable,
       * not yet loaded or not yet written. Resolves whether storage took the write.
       */
      removeAllAnalyses() {
        areAllRemoved = true;
        analysisById.clear();
        set({analyses: [], unreadableIds: [], loadStatus: 'loaded'});
        return writeValue(ANALYSIS_KEY_PATTERN, null);
      },
    };
  });
}
