/**
 * Merges `changes` into the current record, so that a deleted one is never written
 * back. Resolves whether storage took the write.
 */
export async function saveDeadlineChanges(analysisStore, deadline, changes) {
  const {analyses, saveAnalysis} = analysisStore.getState();
  const analysis = analyses.find(({id}) => id === deadline.analysisId);
  if (!analysis) {
    return false;
  }
  return saveAnalysis({
    ...analysis,
    deadlines: analysis.deadlines.map(stored =>
      stored.id === deadline.id ? {...stored, ...changes} : stored,
    ),
  });
}
