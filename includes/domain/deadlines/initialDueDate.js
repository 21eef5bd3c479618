/** Returns the due date (`YYYY-MM-DD` or null) that a new record stores for `rule`. */
export function computeInitialDueDate(rule) {
  return rule.calculationBasis === 'due_date' ? rule.referenceDate : null;
}
