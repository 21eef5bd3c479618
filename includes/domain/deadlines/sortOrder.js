function getSortKey({dueDate}) {
  return dueDate ? Date.parse(dueDate) : Number.MAX_SAFE_INTEGER;
}

/** Earliest first; deadlines without a date come last. */
export function sortByDueDate(deadlines) {
  return [...deadlines].sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );
}
