import {classifyUnreferencedPdfs} from '../domain/pdfFiles';

/**
 * Restores the pending scans and deletes orphan copies of imported PDFs. The
 * history must be loaded: before that, every PDF appears to have no record.
 */
export async function reconcilePdfs({services, stores, launchTime}) {
  const {fileSystem} = services;
  const pdfFiles = await fileSystem.listPdfs();
  const {analyses, unreadableIds} = stores.analysisStore.getState();
  const {pendingScans, orphanPaths} = classifyUnreferencedPdfs(pdfFiles, {
    analyses,
    unreadableIds,
    launchTime,
  });
  pendingScans.forEach(stores.pendingScanStore.getState().addPendingScan);
  await Promise.all(orphanPaths.map(pdfPath => fileSystem.deletePdf(pdfPath)));
}
