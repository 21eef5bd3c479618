export const PDF_DIRECTORY = 'pdfs';
export const MAX_PDF_PAGE_COUNT = 30;
export const MAX_FILE_MEGABYTES = 20;

// A PDF is named after the id of its analysis, and a scan also after its page
// count. A scan without a record is therefore recoverable from its file alone.
const PDF_NAME_PATTERN = /\/([\da-z]+)(?:-scan-(\d+))?\.pdf$/;

export function buildImportPath(analysisId) {
  return `${PDF_DIRECTORY}/${analysisId}.pdf`;
}

export function buildScanPath(analysisId, pageCount) {
  return `${PDF_DIRECTORY}/${analysisId}-scan-${pageCount}.pdf`;
}

/**
 * Splits the `pdfFiles` that belong to no record into scans, which are pending,
 * and copies of imported PDFs, which are orphans. A copy written since
 * `launchTime` is no orphan: its record is about to be saved.
 */
export function classifyUnreferencedPdfs(
  pdfFiles,
  {analyses, unreadableIds, launchTime},
) {
  const referencedPaths = new Set(analyses.map(({pdfPath}) => pdfPath));
  const pendingScans = [];
  const orphanPaths = [];
  for (const {pdfPath, modifiedAt} of pdfFiles) {
    const [, analysisId, pageCount] = pdfPath.match(PDF_NAME_PATTERN) ?? [];
    const hasRecord =
      referencedPaths.has(pdfPath) || unreadableIds.includes(analysisId);
    if (!analysisId || hasRecord) {
      continue;
    }
    if (pageCount) {
      pendingScans.push({
        analysisId,
        pdfPath,
        pageCount: Number(pageCount),
        createdAt: modifiedAt,
      });
    } else if (modifiedAt < launchTime) {
      orphanPaths.push(pdfPath);
    }
  }
  return {pendingScans, orphanPaths};
}
