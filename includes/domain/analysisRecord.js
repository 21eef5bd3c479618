import {computeInitialDueDate} from './deadlines/initialDueDate';

export const SCHEMA_VERSION = 1;

/** `deadlines[index]` of a record tracks `details.deadlines[index]` of its reply. */
function buildDeadlines({analysisId, details, fullText, leadDays}) {
  if (details.category !== 'document') {
    return [];
  }
  return details.deadlines.map((rule, index) => ({
    id: `${analysisId}-${index}`,
    analysisId,
    label: rule.label,
    dueDate: computeInitialDueDate(rule, details, fullText),
    receiptDate: null,
    isDateEdited: false,
    leadDays,
    notificationId: null,
    notificationTime: null,
    state: 'detected',
  }));
}

/** Builds the stored form of an analysis. It holds no image. */
export function buildAnalysisRecord({
  id,
  now,
  input,
  reply,
  language,
  leadDays,
}) {
  const {title, summary, details} = reply;
  const fullText = input.pages
    .map(page => page.text)
    .join('\n\n')
    .trim();
  return {
    schemaVersion: SCHEMA_VERSION,
    id,
    createdAt: now.toISOString(),
    category: details.category,
    title,
    summary,
    bodyJson: JSON.stringify(reply),
    language,
    sourceType: input.sourceType,
    pdfPath: input.pdfPath,
    fullText,
    pageCount: input.pageCount,
    analyzedPageCount: input.pages.length,
    isTextTruncated: input.isTextTruncated,
    deadlines: buildDeadlines({analysisId: id, details, fullText, leadDays}),
  };
}

export function parseReply(analysis) {
  return JSON.parse(analysis.bodyJson);
}
