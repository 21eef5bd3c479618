import {createStore} from 'zustand';

/**
 * The finished scans that have no record. Their PDFs are the persistent state,
 * so a failed storage write cannot lose one: each launch rebuilds the list.
 */
export function createPendingScanStore(fileSystem) {
  return createStore((set, get) => {
    function listOtherScans(analysisId) {
      return get().pendingScans.filter(scan => scan.analysisId !== analysisId);
    }

    return {
      /** `[{analysisId, pdfPath, pageCount, createdAt}]`, newest first. */
      pendingScans: [],

      addPendingScan(scan) {
        const pendingScans = [scan, ...listOtherScans(scan.analysisId)];
        pendingScans.sort(
          (first, second) => second.createdAt - first.createdAt,
        );
        set({pendingScans});
      },

      /** Keeps the PDF, which now belongs to a record. */
      removePendingScan(analysisId) {
        set({pendingScans: listOtherScans(analysisId)});
      },

      /** Resolves whether the PDF was deleted; otherwise the scan stays pending. */
      async discardPendingScan({analysisId, pdfPath}) {
        try {
          await fileSystem.deletePdf(pdfPath);
        } catch {
          return false;
        }
        get().removePendingScan(analysisId);
        return true;
      },

      /** Discards every pending scan. Resolves whether all PDFs were deleted. */
      async clearPendingScans() {
        const {pendingScans, discardPendingScan} = get();
        const results = await Promise.all(pendingScans.map(discardPendingScan));
        return results.every(Boolean);
      },
    };
  });
}
