let lastTask = Promise.resolve();

/**
 * Runs reminder tasks one at a time. Closing the permission dialog is a foreground
 * event, whose reconciliation would otherwise cancel the reminder being saved.
 */
export function enqueueReminderTask(task) {
  const result = lastTask.then(task);
  // The caller handles a rejection through `result`.
  lastTask = result.catch(() => {});
  return result;
}
