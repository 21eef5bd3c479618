/** A step fails by rejecting or, as the stores do, by resolving false. */
async function runStep(step) {
  try {
    return (await step()) !== false;
  } catch {
    return false;
  }
}

/** Runs every deletion, also after a failed one. Resolves whether all succeeded. */
export async function deleteAllData({services, stores}) {
  const {fileSystem, notifications} = services;
  const {analysisStore, pendingScanStore, settingsStore} = stores;
  const steps = [
    // First, so that no reminder is scheduled again from a remaining record.
    () => analysisStore.getState().removeAllAnalyses(),
    () => pendingScanStore.getState().clearPendingScans(),
    () => notifications.cancelAllNotifications(),
    () => fileSystem.deleteAllPdfs(),
    () => fileSystem.purgeTemporaryFiles(),
    () => settingsStore.getState().resetSettings(),
  ];

  const stepResults = [];
  for (const step of steps) {
    stepResults.push(await runStep(step));
  }
  return stepResults.every(Boolean);
}
