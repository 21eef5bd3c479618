/** Reconciles reminders with the OS and opens the Result of a tapped notification. */
export function useReminderLifecycle() {}
