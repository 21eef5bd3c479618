import {cancelReminders} from '../notification/updateDeadlines';

/**
 * Deletes a record, then its notifications and its PDF. Resolves `deleted`,
 * `pdfKept`, or `recordKept` when storage refused and nothing was removed.
 */
export async function deleteAnalysis(
  {analysisStore, fileSystem, notifications},
  analysis,
) {
  const {removeAnalysis, saveAnalysis} = analysisStore.getState();
  if (!(await removeAnalysis(analysis.id))) {
    // Replaces the queued removal, whose retry would leave the PDF without a record.
    await saveAnalysis(analysis);
    return 'recordKept';
  }
  await cancelReminders(notifications, analysis);
  if (analysis.pdfPath) {
    try {
      await fileSystem.deletePdf(analysis.pdfPath);
    } catch {
      return 'pdfKept';
    }
  }
  return 'deleted';
}
